import { MINUTE_MS, toInstant } from "@vanwarden/contract";
import { parkedReading } from "../../dev/unit/motor-home";

export const reading = (changes = {}) => ({ ...parkedReading(), ...changes });

export const zonesWith = (id, changes) =>
  parkedReading().zones.map((zone) => (zone.id === id ? { ...zone, ...changes } : zone));

export const fixAt = (lat, lon = 11, kmh = 0) => ({ lat, lon, kmh, accuracyM: 5 });

export const range = (first, last) => Array.from({ length: last - first + 1 }, (_, n) => first + n);

/** Step `n` of a drive due north at 67 km/h: one a minute, and 1.112 km apart. */
export const stepsFrom = (startMs) => (n) => ({
  at: toInstant(startMs + n * MINUTE_MS),
  fix: fixAt(48 + 0.01 * n, 11, 67),
});

/** A drive due north with a fix each minute. */
export const driveAt = (kmh, startMs, minutes, fromLat = 48) =>
  range(0, minutes).map((n) => ({
    at: toInstant(startMs + n * MINUTE_MS),
    fix: fixAt(fromLat + (n * kmh) / 60 / 111.2, 11, kmh),
  }));

export const doorAlarm = () => ({
  state: reading({
    armMode: "armed",
    alarm: true,
    zones: zonesWith("door_fl", { state: "triggered" }),
  }),
  events: [{ code: 101, zoneId: "door_fl" }],
});

export const withCodes = (...codes) => ({
  state: reading(),
  events: codes.map((code) => ({ code })),
});
