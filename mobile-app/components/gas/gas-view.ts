import type { Copy } from "@/i18n/copy";
import { alarmStatus, describeSeen, doubtfulStatus, type Sighting } from "../dashboard/status-view";
import type { Status } from "../shell/status-band";

export function gasStatus(copy: Copy, sighting: Sighting): Status {
  const { state, doubt } = sighting;
  if (state?.gasAlarm) return alarmStatus(copy, state, sighting);
  if (!state || doubt) return doubtfulStatus(copy, sighting, copy.t("gas.wasClear"));

  const detail = describeSeen(copy, sighting);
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
