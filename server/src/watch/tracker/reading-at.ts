import type { Reading, ZoneState } from "@vanwarden/contract";
import { zoneKey } from "./contact-rules";
import { periodAt } from "./periods";
import { spanAt } from "./spans";
import type { TrackerStep } from "./tracker-step";

/** The mode and the contacts as they were at that time, by default the present. */
export function readingAt(
  { tracker, config }: TrackerStep,
  atMs = Number.POSITIVE_INFINITY,
): Pick<Reading, "armMode" | "ignition" | "gasAlarm" | "zones"> {
  const { mode, modeSinceMs, bypassed } = periodAt(tracker, atMs);
  const isOn = (key: string) => spanAt(tracker.spans[key], atMs)?.on ?? false;

  function stateOf(zoneId: string): ZoneState {
    const span = spanAt(tracker.spans[zoneKey(zoneId)], atMs);
    if (!span) return "unknown";
    if (!span.on) return "closed";
    return span.alarmed && mode !== "disarmed" && span.fromMs >= modeSinceMs ? "triggered" : "open";
  }

  return {
    armMode: mode,
    ignition: isOn("ignition"),
    gasAlarm: isOn("gas"),
    zones: config.zones.map(({ id, kind, label }) => {
      return { id, kind, label, state: stateOf(id), guarded: !bypassed.includes(id) };
    }),
  };
}
