import type { VehicleState } from "@vanwarden/contract";
import { useNow } from "@/composition/use-clock";
import { Notice } from "@/design-system";
import { describeAge } from "@/i18n/phrases";
import { useCopy } from "@/i18n/use-copy";
import { useStaleness } from "@/screens/hooks/use-staleness";
import { STALE_ICON } from "./vehicle-view";

export function UnitOfflineNotice({ state }: { state: VehicleState | null }) {
  const copy = useCopy();
  const now = useNow();
  const staleness = useStaleness(state);
  if (staleness === null || staleness === "unconfirmed") return null;
  const detail = state
    ? copy.t("status.seen", { age: describeAge(copy, state.reportedAt, now) })
    : copy.t("status.newDetail");
  return (
    <Notice tone="quiet" icon={STALE_ICON} title={copy.t(`status.${staleness}`)} detail={detail} />
  );
}
