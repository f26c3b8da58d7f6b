import type { VehicleState } from "@vanwarden/contract";
import type { VehicleStatus } from "@/domain/vehicle-status";
import type { Copy, CopyKey } from "@/i18n/copy";
import { alarmHeadline, describeSeen, staleHeadline } from "../status/headlines";
import type { Headline } from "../status/status-band";

const FAULT_ADVICE: Record<number, CopyKey> = {
  630: "gas.advice.stuckOpen",
  631: "gas.advice.stuckClosed",
  632: "gas.advice.sensor",
  633: "gas.advice.sensor",
  634: "gas.advice.sensor",
};

/** The faults of sensor and valve that have not cleared. */
export function gasFaults(state: VehicleState | null): { code: number; advice: CopyKey }[] {
  return (state?.faults ?? []).flatMap((code) => {
    const advice = FAULT_ADVICE[code];
    return advice ? { code, advice } : [];
  });
}

export function gasHeadline(copy: Copy, status: VehicleStatus): Headline {
  const { t } = copy;
  const { state, staleness } = status;
  const hasFault = gasFaults(state).length > 0;
  if (state?.gasAlarm) return alarmHeadline(copy, status);
  if (!state || state.positionOnly || staleness)
    return staleHeadline(copy, status, t(hasFault ? "gas.hadFault" : "gas.wasClear"));

  const detail = describeSeen(copy, status);
  // A sensor that gives no reading is no all-clear.
  const lacksReading = status.capabilities.measures.includes("gasPpm") && state.gasPpm === null;
  if (hasFault || lacksReading)
    return {
      tone: "caution",
      icon: "smoke-detector-alert",
      title: t(hasFault ? "gas.fault" : "gas.noReading"),
      detail,
    };
  return { tone: "safe", icon: "check-circle", title: t("gas.clear"), detail };
}

export function describeValve({ t }: Copy, isOpen: boolean): string {
  return t(isOpen ? "gas.open" : "gas.closed");
}
