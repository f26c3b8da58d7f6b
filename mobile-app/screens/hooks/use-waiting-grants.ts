import type { Grant } from "@vanwarden/contract";
import { useClockValue } from "@/composition/use-clock";
import { useFleetSnapshot } from "@/composition/use-fleet";
import { useOwnGrants } from "@/composition/use-grants";
import { covers } from "@/domain/access";

export type WaitingGrant = Grant & { hasBegun: boolean };

/** The accepted invitations that have put no vehicle on the list yet. */
export function useWaitingGrants(): WaitingGrant[] {
  const grants = useOwnGrants().data ?? [];
  const fleet = useFleetSnapshot();
  const starts = grants.map(({ from }) => Date.parse(from));
  const nextStart = useClockValue((now) => Math.min(...starts.filter((start) => start > now)));
  const coversNone = (grant: Grant) =>
    !grant.vehicleId && !Object.values(fleet).some((vehicle) => covers(grant, vehicle));
  return grants
    .map((grant) => ({ ...grant, hasBegun: Date.parse(grant.from) < nextStart }))
    .filter((grant) => !grant.hasBegun || coversNone(grant));
}
