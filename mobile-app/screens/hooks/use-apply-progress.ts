import { concernsUnit } from "@vanwarden/contract";
import { progressOf } from "@/components/apply/progress-view";
import { useConnection } from "@/composition/connection";
import { useApplyRun } from "@/composition/use-apply-run";
import { useNow } from "@/composition/use-clock";
import { useFleetSnapshot } from "@/composition/use-fleet";
import type { ApplyJob } from "@/domain/apply-plan";
import { settingsPhaseOf } from "@/domain/settings-phase";
import { isUnitSilent, stalenessOf } from "@/domain/vehicle-status";
import { useCopy } from "@/i18n/use-copy";

/** Looks at the units' answers once a second, however many come. */
export function useApplyProgress() {
  const copy = useCopy();
  const { jobs, settingsOf, start } = useApplyRun();
  const isLive = useConnection() === "live";
  const vehicles = useFleetSnapshot();
  const now = useNow(jobs.length > 0 ? 1000 : undefined);

  function phaseOf({ id, plan }: ApplyJob) {
    const [vehicle, settings] = [vehicles[id], settingsOf(id)];
    if (!concernsUnit(plan.settings)) return "confirmed";
    if (!vehicle || !settings) return "unconfirmed";
    const unitIsOffline = isUnitSilent(stalenessOf(vehicle, now, isLive));
    return settingsPhaseOf(settings, { isLive, unitIsOffline }, now);
  }

  return {
    start,
    ...progressOf(
      copy,
      jobs.map((job) => ({ ...job, phase: phaseOf(job) })),
    ),
  };
}
