import { OFFLINE_AFTER_MS, WATCH_CODES } from "@vanwarden/contract";
import { fromUnit } from "../event-batch";
import { checkBattery } from "../limits/battery";
import { checkInterior } from "../limits/interior";
import type { LimitCheck } from "../limits/limit-check";
import { checkTravel } from "../limits/travel";
import { detectMove } from "../movement";
import { muteEvents } from "../muting";
import { followPosition, lastKnownFix } from "../position";
import { renewContact } from "../silence";
import type { AccurateFix } from "../watch-state";
import { type ContactChange, followContacts } from "./contacts";
import type { DatedRecord } from "./date-records";
import { followHeaterOutput } from "./heater";
import { followLevels } from "./levels";
import { anchorWhereItStood } from "./modes";
import { periodAt } from "./periods";
import { readingAt } from "./reading-at";
import { soundSiren, soundSirenForGas } from "./siren";
import type { TrackerStep } from "./tracker-step";

/** The rules that go record by record. Returns the record's fix, if that is a good one. */
function applyRecord(step: TrackerStep, record: DatedRecord): AccurateFix | null {
  const { watch, reading, tracker } = step;
  const { memory } = watch;
  const { atMs, isBacklog, state } = record.measurement;
  const { heater, siren } = record.signals.outputsOn ?? {};
  const isNewest = atMs >= (watch.reportedMs ?? 0);
  if (isNewest) watch.reportedMs = atMs;
  if (!isBacklog) memory.contactLost = false;

  const from = memory.lastFix;
  const { travelled, goodFix } = followPosition(memory, record.measurement);
  followLevels(step, record);
  if (heater !== undefined) followHeaterOutput(step, heater, atMs);
  if (siren && isNewest) tracker.sirenMayBeOn = true;

  if (travelled.length > 0) anchorWhereItStood(memory);
  if (detectMove(memory, reading.armMode, travelled)) {
    step.raise([{ code: WATCH_CODES.moved }], { atMs });
    soundSiren(step, atMs);
  }

  const check: LimitCheck = { memory, limits: step.limits, events: [] };
  const { ignition = reading.ignition && !isBacklog, interiorTempC } = record.signals;
  checkTravel(check, step.atlas, { from, travelled, goodFix, ignition });
  if (isNewest && !isBacklog) checkBattery(check, reading.batteryV, atMs);
  // A parked tracker may send only every few minutes, so that most of its readings come late.
  if (isNewest && step.now - atMs <= OFFLINE_AFTER_MS)
    checkInterior(check, interiorTempC && state?.interiorTempC, atMs);
  if (check.events.length > 0)
    step.raise(check.events, { atMs, fix: goodFix ?? lastKnownFix(memory, atMs) });
  return goodFix;
}

/** An alarm from before the last change of mode is told, but it is over. */
function announce(step: TrackerStep, change: ContactChange, fixes: AccurateFix[]) {
  const { watch, reading, tracker } = step;
  const { atMs } = change;
  const events = muteEvents(watch.memory, change.events.map(fromUnit), atMs);
  const isAlarm = change.isAlarm && events.some(({ detail }) => !detail?.muted);
  const isOfPresentMode = atMs >= periodAt(tracker).modeSinceMs;
  if (isAlarm && isOfPresentMode) {
    reading.alarm = true;
    soundSiren(step, atMs);
  }

  const isPresent = isOfPresentMode && atMs === watch.reportedMs;
  step.raise(events, {
    atMs,
    fix: fixes.findLast(({ t }) => t <= atMs) ?? lastKnownFix(watch.memory, atMs),
    pastReading: isPresent ? undefined : { ...reading, ...readingAt(step, atMs), alarm: isAlarm },
  });
}

/** Runs every rule over records that came together, which are sorted by time. */
export function applyRecords(step: TrackerStep, records: DatedRecord[]): void {
  const { watch, reading, tracker, config, now } = step;
  const fixBefore = watch.memory.lastFix;
  const fixes = [fixBefore, ...records.map((record) => applyRecord(step, record))].filter(
    (fix) => fix !== null,
  );
  fixes.sort((a, b) => a.t - b.t);

  const spansBefore = tracker.spans;
  const changes = followContacts(step, records);
  if (tracker.spans !== spansBefore) Object.assign(reading, readingAt(step));
  for (const change of changes) announce(step, change, fixes);
  soundSirenForGas(step);

  if (config.staysConnected) step.raise(renewContact(watch, step));
  else watch.memory.heardMs = now;
}
