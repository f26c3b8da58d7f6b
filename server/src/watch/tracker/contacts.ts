import type { ReportedEvent } from "@vanwarden/contract";
import { type ContactRule, contactRules } from "./contact-rules";
import type { DatedRecord } from "./date-records";
import { periodAt } from "./periods";
import { readingAt } from "./reading-at";
import { type Sample, type Span, trimSpans, withSamples } from "./spans";
import type { TrackerMemory } from "./tracker-memory";
import type { TrackerStep } from "./tracker-step";

/** With `toldMs`, its events were raised before, under that later time. */
export type ContactChange = {
  atMs: number;
  events: ReportedEvent[];
  isAlarm: boolean;
  toldMs?: number;
};

function isAlarmAt(tracker: TrackerMemory, rule: ContactRule, atMs: number): boolean {
  const period = periodAt(tracker, atMs);
  return Boolean(rule.alarm) && period.mode !== "disarmed" && !rule.isExempt?.(period);
}

/** That a contact is off from the start is no news. */
function isNews({ on, untold, toldMs }: Span, index: number): boolean {
  return untold ? on || index > 0 : toldMs !== undefined;
}

function fitIn(tracker: TrackerMemory, rule: ContactRule, samples: Sample[]): Span[] {
  const { key, lapsesAfterMs } = rule;
  const isUnbroken = (fromMs: number, toMs: number) =>
    !lapsesAfterMs ||
    (toMs - fromMs <= lapsesAfterMs && periodAt(tracker, toMs).modeSinceMs <= fromMs);

  return withSamples(tracker.spans[key] ?? [], samples, {
    before: ({ on, toMs }, atMs) => !on || isUnbroken(toMs, atMs),
    // Its events can move to an earlier time only if they would have been the same there.
    after: ({ on, fromMs }, atMs) =>
      !on ||
      (isUnbroken(atMs, fromMs) &&
        isAlarmAt(tracker, rule, atMs) === isAlarmAt(tracker, rule, fromMs)),
  });
}

/** Each span is judged by the mode in which it began, and raises its events once. */
function followContact(step: TrackerStep, rule: ContactRule, samples: Sample[]): ContactChange[] {
  const { tracker, reading } = step;
  const { key, zoneId } = rule;
  const spans = fitIn(tracker, rule, samples);
  if (tracker.spans[key] && !spans.some(isNews)) {
    tracker.spans = { ...tracker.spans, [key]: spans };
    return [];
  }

  const changes: ContactChange[] = [];
  const told = spans.map((each, index): Span => {
    if (!isNews(each, index)) return each;
    const { untold, toldMs, ...span } = each;
    const isAlarm = span.on && isAlarmAt(tracker, rule, span.fromMs);
    const codes = isAlarm ? rule.alarm : rule[span.on ? "on" : "off"];
    const events = [codes ?? []].flat().map((code) => ({ code, zoneId }));
    if (events.length > 0) changes.push({ atMs: span.fromMs, events, isAlarm, toldMs });
    return isAlarm ? { ...span, alarmed: true } : span;
  });
  tracker.spans = { ...tracker.spans, [key]: trimSpans(told, samples) };
  Object.assign(reading, readingAt(step));
  return changes;
}

function hasOnlyLevels({ signals }: DatedRecord): boolean {
  return Object.values(signals).every((value) => typeof value === "number");
}

/** What these records add to the past of the zones and other contacts, oldest first. */
export function followContacts(step: TrackerStep, records: DatedRecord[]): ContactChange[] {
  if (records.every(hasOnlyLevels)) return [];
  const changes: ContactChange[] = [];
  for (const rule of contactRules(step.config)) {
    const samples: Sample[] = [];
    for (const { measurement, signals } of records) {
      const on = rule.read(signals);
      if (on !== undefined) samples.push({ atMs: measurement.atMs, on });
    }
    if (samples.length > 0) changes.push(...followContact(step, rule, samples));
  }
  return changes.sort((a, b) => a.atMs - b.atMs);
}
