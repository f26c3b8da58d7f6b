import type { VehicleState } from "@vanwarden/contract";
import { useNow } from "@/composition/use-clock";
import { useCopy } from "@/composition/use-copy";
import { Notice } from "@/design-system";
import { describeAge } from "@/i18n/phrases";
import { useDoubt } from "./use-doubt";
import { DOUBT_ICON } from "./vehicle-view";

export function SilenceNotice({ state }: { state: VehicleState | null }) {
  const copy = useCopy();
  const now = useNow();
  const doubt = useDoubt(state);
  if (doubt === null || doubt === "unconfirmed") return null;
  const detail = state
    ? copy.t("status.seen", { age: describeAge(copy, state.reportedAt, now) })
    : copy.t("status.newDetail");
  return (
    <Notice tone="quiet" icon={DOUBT_ICON} title={copy.t(`status.${doubt}`)} detail={detail} />
  );
}
