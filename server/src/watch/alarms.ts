import { type AlarmCause, causeKindOf, type Reading } from "@vanwarden/contract";
import type { AlarmKind, WatchMemory } from "./watch-state";

/** What makes `alarm` true, the most dangerous first. */
export function activeAlarms(reading: Reading, memory: WatchMemory): AlarmKind[] {
  const kinds: AlarmKind[] = [];
  if (reading.gasAlarm) kinds.push("gas");
  if (reading.panic) kinds.push("panic");
  if (memory.guard?.moved) kinds.push("moved");
  if (reading.alarm) kinds.push("intrusion");
  if (memory.contactLost && reading.armMode === "active_security") kinds.push("contact");
  return kinds;
}

function kindCausedBy(code: number, reading: Reading): AlarmKind | null {
  const kind = causeKindOf(code);
  if (kind !== "panic" && kind !== "emergency") return kind;
  return reading.panic ? "panic" : "intrusion";
}

/** Keeps the latest event behind each alarm that is still on, so that the app can link to it. */
export function updateCauses(memory: WatchMemory, reading: Reading, events: AlarmCause[]): void {
  const causes: Partial<Record<AlarmKind, AlarmCause>> = {};
  for (const kind of activeAlarms(reading, memory)) {
    causes[kind] = events
      .filter((event) => kindCausedBy(event.code, reading) === kind)
      .reduce((a, b) => (a && a.occurredAt > b.occurredAt ? a : b), memory.causes[kind]);
  }
  memory.causes = causes;
}
