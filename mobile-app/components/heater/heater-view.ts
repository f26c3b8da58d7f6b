import type { Capabilities, VehicleEvent, VehicleState } from "@vanwarden/contract";
import { isTracker } from "@/domain/abilities";
import type { VehicleStatus } from "@/domain/vehicle-status";
import type { Copy, CopyKey } from "@/i18n/copy";
import { staleHeadline } from "../status/headlines";
import type { Headline } from "../status/status-band";

const ADVICE: Record<number, CopyKey> = {
  520: "heater.advice.fuel",
  521: "heater.advice.fuel",
  522: "heater.advice.airflow",
  523: "heater.advice.charge",
  524: "heater.advice.charger",
  525: "heater.advice.workshop",
  526: "heater.advice.workshop",
  527: "heater.advice.workshop",
  528: "heater.advice.workshop",
  529: "heater.advice.locked",
  530: "heater.advice.workshop",
  531: "heater.advice.gas",
};

/** A start, a full run or an unlocking shows that the fault before it is over. */
const RECOVERY_CODES = [501, 503, 504, 505, 506];

/** `events` are the heater's, newest first. */
export function latestFault(events: VehicleEvent[]) {
  const index = events.findIndex(({ code }) => code in ADVICE);
  const event = events[index];
  const advice = event && ADVICE[event.code];
  if (!advice) return null;
  return {
    event,
    advice,
    isOver: events.slice(0, index).some(({ code }) => RECOVERY_CODES.includes(code)),
  };
}

export function heatingLeftMs({ heaterEndsAt }: VehicleState, now: number): number | null {
  return heaterEndsAt ? Math.max(0, Date.parse(heaterEndsAt) - now) : null;
}

function countdown(ms: number): string {
  return new Date(ms).toISOString().slice(12, 19).replace(/^0:/, "");
}

/** A tracker knows that its output is on, but not that the heater burns. */
export function heaterWords(capabilities: Capabilities): Record<"isOn" | "wasOn", CopyKey> {
  return isTracker(capabilities)
    ? { isOn: "tracker.heaterOn", wasOn: "common.wasOn" }
    : { isOn: "heater.heating", wasOn: "heater.wasOn" };
}

export function heaterHeadline(
  copy: Copy,
  status: VehicleStatus,
  heaterName: string,
  nextStart?: string,
): Headline {
  const { t, formats } = copy;
  const { state, staleness, now } = status;
  const { isOn, wasOn } = heaterWords(status.capabilities);
  if (!state || state.positionOnly || staleness)
    return staleHeadline(copy, status, t(state?.heaterOn ? wasOn : "heater.wasOff"));
  if (!state.heaterOn)
    return {
      tone: "plain",
      icon: "fire-off",
      title: t("common.off"),
      detail: nextStart ?? heaterName,
    };

  const detail = state.heaterEndsAt
    ? t("heater.left", {
        left: countdown(heatingLeftMs(state, now) ?? 0),
        time: formats.time(state.heaterEndsAt),
      })
    : heaterName;
  return { tone: "caution", icon: "fire", title: t(isOn), detail };
}
