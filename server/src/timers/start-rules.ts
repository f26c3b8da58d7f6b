import {
  type Command,
  type Coordinates,
  categoryOfCode,
  causeKindOf,
  findRefusal,
  isOffline,
  isOpenCommand,
  MINUTE_MS,
  type SkipReason,
  TIMER_LIMITS,
  TRACKER_CODES,
  type VehicleState,
} from "@vanwarden/contract";
import type { Situation } from "../commands/situation";
import { apartM } from "../geo/distance";
import { openCauses } from "../watch/alarm-record";

export const LATEST_START_MS = 5 * MINUTE_MS;
/** How long a start waits for a command or a run of the heater to end. */
const LONGEST_WAIT_MS = 2 * MINUTE_MS;
const UNITS_RETURN_WITHIN_MS = MINUTE_MS;

/** With its time, by which an erasure finds it. */
export function spotOf(state: VehicleState | null) {
  const { lat = null, lon = null, fixAt } = state ?? {};
  return lat === null || lon === null ? null : { lat, lon, fixAt };
}

/** A stop for low voltage is over once the battery is above its cutoff again. */
function isHeaterFault(code: number): boolean {
  return categoryOfCode(code) === "heater" && code !== TRACKER_CODES.heater.low;
}

/** What stands in the way of a timer that was switched on at `spot`, and won't pass by itself. */
export function findObstacle(
  spot: Coordinates | null,
  situation: Situation,
  now: number,
): SkipReason | null {
  const { reading, openAlarm = { causes: [] } } = situation;
  const refusal = findRefusal({ type: "heater_start", params: {} }, situation)?.code;
  // An old voltage or gas reading is no reason, but a ferry explains the silence.
  const isMeasured = !refusal || refusal === "battery_low" || refusal === "gas_alarm";
  if (isMeasured && isOffline(reading, now)) return "offline";
  if (refusal && refusal !== "zones_open") return refusal;
  // The sensor may be quiet again, but nobody has looked for the leak yet.
  if (openCauses(openAlarm).some(({ code }) => causeKindOf(code) === "gas")) return "gas_alarm";
  if (reading?.faults?.some(isHeaterFault)) return "fault";

  const here = spotOf(reading);
  if (!here || !spot) return "no_position";
  return apartM(spot, here) > TIMER_LIMITS.movedM ? "moved" : null;
}

type DueStart = {
  dueMs: number;
  spot: Coordinates | null;
  situation: Situation;
  /** Those that are open, or were sent since the start became due. */
  commands: Pick<Command, "type" | "status" | "fromTimer">[];
  serverStartedMs: number;
};

export function judgeStart(start: DueStart, now: number): "start" | "wait" | SkipReason {
  const { dueMs, spot, situation, commands, serverStartedMs } = start;
  if (now >= dueMs + LATEST_START_MS) return "missed";

  // Without a link the start would be queued, and the unit might come back in a garage.
  const obstacle = findObstacle(spot, situation, now) ?? (situation.isConnected ? null : "offline");
  // A vehicle is not offline for the time that there was no server.
  const mayReturn = Math.abs(now - serverStartedMs) < UNITS_RETURN_WITHIN_MS;
  if (obstacle) return obstacle === "offline" && mayReturn ? "wait" : obstacle;

  if (commands.some(({ type, fromTimer }) => type.startsWith("heater") && !fromTimer))
    return "displaced";
  const waitsUntil = dueMs + LONGEST_WAIT_MS;
  if (commands.some(isOpenCommand)) return now < waitsUntil ? "wait" : "displaced";

  const { heaterOn, heaterEndsAt } = situation.reading ?? {};
  if (!heaterOn) return "start";
  // So that one timer can follow on from another.
  return heaterEndsAt && Math.max(now, Date.parse(heaterEndsAt)) < waitsUntil ? "wait" : "running";
}

const TOLD_REFUSALS = ["battery_low", "gas_alarm", "on_ferry", "in_workshop"] as const;

/** What came of a start's command, which has ended. Null when the heater came on. */
export function judgeOutcome(
  { status, error, dispatchedAt }: Pick<Command, "status" | "error" | "dispatchedAt">,
  reading: VehicleState | null,
): SkipReason | null {
  if (status === "done" || reading?.heaterOn) return null;
  const refusal = TOLD_REFUSALS.find((code) => code === error);
  if (refusal) return refusal;
  if (!dispatchedAt) return status === "timeout" ? "offline" : "displaced";
  if (status === "timeout") return error === "abandoned" ? "displaced" : "unconfirmed";
  return "refused";
}
