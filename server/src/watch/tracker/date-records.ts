import { compileReportParts } from "@vanwarden/contract";
import { admit, type Measurement, OLDEST_BACKLOG_MS, OLDEST_LIVE_MS } from "../admission";
import type { Signals, TrackerRecord } from "./tracker-record";
import type { TrackerStep } from "./tracker-step";

export type DatedRecord = { measurement: Measurement; signals: Signals };

const { fixSchema, stateSchema } = compileReportParts();

const ageOf = ({ claimedMs, arrivedMs }: TrackerRecord) => arrivedMs - (claimedMs ?? arrivedMs);

/** After a restart, a tracker counts from some year long past until it has learnt the time. */
const isClockUnset = (record: TrackerRecord) => ageOf(record) > OLDEST_BACKLOG_MS;

/** Trackers don't mark their backlog, so its age tells. */
export function isLate(record: TrackerRecord): boolean {
  return ageOf(record) > OLDEST_LIVE_MS && !isClockUnset(record);
}

/** Its own time, or its arrival if that can't be right. */
export function timeOf(record: TrackerRecord): number {
  return record.arrivedMs - (isClockUnset(record) ? 0 : Math.max(0, ageOf(record)));
}

/** The values that trips and trends keep, checked like those of a native unit. */
function stateOf({ ignition, batteryV, engineTempC, interiorTempC, outsideTempC }: Signals) {
  if ((ignition ?? batteryV ?? engineTempC ?? interiorTempC ?? outsideTempC ?? null) === null)
    return;
  return stateSchema.parse({
    ignition,
    batteryV,
    engineTempC: engineTempC ?? null,
    interiorTempC: interiorTempC ?? null,
    outsideTempC: outsideTempC ?? null,
    gsmLevel: 0,
    gpsSats: 0,
    heaterEndsAt: null,
    gasPpm: null,
  });
}

/**
 * The records that count, oldest first. One from an unset clock counts as of its arrival, so that
 * its alarm is not lost, unless the clock is right by now: then it is old.
 */
export function dateRecords(
  { watch, tracker, now }: TrackerStep,
  records: TrackerRecord[],
  handoverMs: number | null,
): DatedRecord[] {
  if (!records.every(isClockUnset)) tracker.clockRightMs = now;
  const isClockRight = Math.abs(now - (tracker.clockRightMs ?? 0)) <= OLDEST_LIVE_MS;

  return records
    .filter((record) => !(isClockRight && isClockUnset(record)))
    .filter((record) => timeOf(record) >= (handoverMs ?? 0))
    .sort((a, b) => timeOf(a) - timeOf(b) || ageOf(b) - ageOf(a))
    .flatMap((record) => {
      const { arrivedMs, signals } = record;
      const observation = {
        arrivedMs,
        claimedMs: timeOf(record),
        isBacklog: isLate(record),
        // Without the time it has no fix, and repeats an old position.
        fix: isClockUnset(record) ? undefined : fixSchema.parse(record.fix),
        state: stateOf(signals),
      };
      const measurement = admit(watch.memory, { epoch: 0, observation }, handoverMs);
      const mayBeLastOwners = isClockUnset(record) && watch.memory.inherited;
      return measurement && !mayBeLastOwners ? { measurement, signals } : [];
    });
}
