import type { VehicleStatus } from "@/domain/vehicle-status";
import type { Copy } from "@/i18n/copy";
import { alarmHeadline, describeSeen, staleHeadline } from "../status/headlines";
import type { Headline } from "../status/status-band";

export function gasHeadline(copy: Copy, status: VehicleStatus): Headline {
  const { state, staleness } = status;
  if (state?.gasAlarm) return alarmHeadline(copy, state, status);
  if (!state || staleness) return staleHeadline(copy, status, copy.t("gas.wasClear"));

  const detail = describeSeen(copy, status);
  // A sensor that gives no reading is no all-clear.
  if (state.gasPpm === null)
    return {
      tone: "caution",
      icon: "smoke-detector-alert",
      title: copy.t("gas.noReading"),
      detail,
    };
  return { tone: "safe", icon: "check-circle", title: copy.t("gas.clear"), detail };
}

export function describeValve({ t }: Copy, isOpen: boolean): string {
  return t(isOpen ? "gas.open" : "gas.closed");
}
