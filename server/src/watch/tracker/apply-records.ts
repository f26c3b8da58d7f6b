import { OFFLINE_AFTER_MS, WATCH_CODES } from "@vanwarden/contract";
import { fromUnit } from "../event-batch";
import { checkBattery } from "../limits/battery";
import { checkInterior } from "../limits/interior";
import type { LimitCheck } from "../limits/limit-check";
import { checkTravel } from "../limits/travel";
import { detectMove } from "../movement";
import { muteEvents } from "../muting";
import { followPosition, lastKnownFix } from "../position";
import { type RedatedBatch, toRedatedBatch } from "../redated-events";
import { renewContact } from "../silence";
import type { AccurateFix } from "../watch-state";
import { type ContactChange, followContacts } from "./contacts";
import type { DatedRecord } from "./date-records";
import { followHeaterOutput } from "./heater";
import { detectLateMove, followEndedGuard } from "./late-movement";
import { followLevels } from "./levels";
import { anchorWhereItStood } from "./modes";
import { periodAt } from "./periods";
import { readingAt } from "./reading-at";
import { followSirenOutput, soundSiren, soundSirenForGas } from "./siren";
import type { TrackerStep } from "./tracker-step";

/** The rules that go record by record. Returns the record's fix, if that is a good one. */
function applyRecord(step: TrackerStep, record: DatedRecord): AccurateFix | null {
  const { watch, reading } = step;
  const { memory } = watch;
  const { atMs, isBacklog, state } = record.measurement;
  const { heater, siren } = record.signals.outputsOn ?? {};
  const isNewest = atMs >= (watch.reportedMs ?? 0);
  followLevels(step, record);
  if (isNewest) watch.reportedMs = atMs;
  if (!isBacklog) memory.contactLost = false;

  const from = memory.lastFix;
  const { travelled, goodFix } = followPosition(memory, record.measurement);
  if (heater !== undefined) followHeaterOutput(step, heater, atMs);
  if (siren !== undefined && isNewest) followSirenOutput(step, siren, atMs);

  if (travelled.length > 0) anchorWhereItStood(memory);
  const isBehind = goodFix && from && goodFix.t < from.t;
  if (isBehind ? detectLateMove(step, goodFix) : detectMove(memory, reading.armMode, travelled)) {
    step.raise([{ code: WATCH_CODES.moved }], { atMs, fix: goodFix });
    soundSiren(step, atMs);
  }
  followEndedGuard(step, atMs, goodFix);

  const check: LimitCheck = { memory, limits: step.limits, events: [] };
  const { ignition = reading.ignition && !isBacklog, interiorTempC } = record.signals;
  checkTravel(check, step.atlas, { from, travelled, goodFix, ignition });
  // A parked tracker may send only every few minutes, so that most of its readings come late.
  if (isNewest && step.now - atMs <= OFFLINE_AFTER_MS) {
    checkBattery(check, reading.batteryV, atMs);
    checkInterior(check, interiorTempC && state?.interiorTempC, atMs);
  }
  if (check.events.length > 0)
    step.raise(check.events, { atMs, fix: goodFix ?? lastKnownFix(memory, atMs) });
  return goodFix;
}

/** An alarm from before the last change of mode is told, but it is over. */
function raiseOrRedate(step: TrackerStep, change: ContactChange, fixes: AccurateFix[]) {
  const { watch, reading, tracker } = step;
  const { atMs, toldMs } = change;
  const events = muteEvents(watch.memory, change.events.map(fromUnit), atMs);
  const isAlarm = change.isAlarm && events.some(({ detail }) => !detail?.muted);
  const fix = fixes.findLast(({ t }) => t <= atMs) ?? lastKnownFix(watch.memory, atMs);
  const pastReading = { ...reading, ...readingAt(step, atMs), alarm: isAlarm };
  if (toldMs !== undefined) return [toRedatedBatch({ events, atMs, fix, pastReading }, toldMs)];

  const isOfPresentMode = atMs >= periodAt(tracker).modeSinceMs;
  if (isAlarm && isOfPresentMode) {
    reading.alarm = true;
    soundSiren(step, atMs);
  }
  const isPresent = isOfPresentMode && atMs === watch.reportedMs;
  step.raise(events, { atMs, fix, pastReading: isPresent ? undefined : pastReading });
  return [];
}

/** Runs every rule over records that came together, which are sorted by time. */
export function applyRecords(step: TrackerStep, records: DatedRecord[]): RedatedBatch[] {
  const { watch, config, now } = step;
  const fixBefore = watch.memory.lastFix;
  const fixes = [fixBefore, ...records.map((record) => applyRecord(step, record))].filter(
    (fix) => fix !== null,
  );
  fixes.sort((a, b) => a.t - b.t);

  const changes = followContacts(step, records);
  const redated = changes.flatMap((change) => raiseOrRedate(step, change, fixes));
  soundSirenForGas(step);

  if (config.staysConnected) step.raise(renewContact(watch, step));
  else watch.memory.heardMs = now;
  return redated;
}
