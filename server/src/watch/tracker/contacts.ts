import type { ReportedEvent } from "@vanwarden/contract";
import { type ContactRule, contactRules } from "./contact-rules";
import type { DatedRecord } from "./date-records";
import { periodAt } from "./periods";
import { type Sample, trimSpans, withSample } from "./spans";
import type { TrackerMemory } from "./tracker-memory";
import type { TrackerStep } from "./tracker-step";

export type ContactChange = { atMs: number; events: ReportedEvent[]; isAlarm: boolean };

/** Each span is judged by the mode in which it began, and raises its alarm at most once. */
function followContact(tracker: TrackerMemory, rule: ContactRule, samples: Sample[]) {
  const { key, zoneId, lapsesAfterMs } = rule;
  const isUnbroken = (fromMs: number, toMs: number) =>
    !lapsesAfterMs ||
    (toMs - fromMs <= lapsesAfterMs && periodAt(tracker, toMs).modeSinceMs <= fromMs);

  const changes: ContactChange[] = [];
  const spans = samples
    .reduce((all, sample) => withSample(all, sample, isUnbroken), tracker.spans[key] ?? [])
    .map((span, index) => {
      const { on, fromMs, judgedMs, alarmed } = span;
      // That a contact is off from the start is no news.
      if (judgedMs === fromMs || alarmed || (index === 0 && !on)) return span;

      const period = periodAt(tracker, fromMs);
      const alarm = on && period.mode !== "disarmed" && !rule.isExempt?.(period) && rule.alarm;
      const code = judgedMs === undefined && (on ? rule.on : rule.off);
      const events = (alarm || (code ? [code] : [])).map((code) => ({ code, zoneId }));
      if (events.length > 0) changes.push({ atMs: fromMs, events, isAlarm: Boolean(alarm) });
      return { ...span, judgedMs: fromMs, alarmed: alarm ? true : undefined };
    });
  tracker.spans = { ...tracker.spans, [key]: trimSpans(spans, samples[0]?.atMs ?? 0) };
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
    if (samples.length > 0) changes.push(...followContact(step.tracker, rule, samples));
  }
  return changes.sort((a, b) => a.atMs - b.atMs);
}
