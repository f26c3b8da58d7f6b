import { MINUTE_MS, toInstant } from "@vanwarden/contract";
import geographiclib from "geographiclib-geodesic";
import { seededRandom } from "../../dev/tools/random";
import { driveAt, reading } from "./reports";

function offset({ lat, lon }, bearing, metres) {
  if (metres === 0) return { lat, lon };
  const { lat2, lon2 } = geographiclib.Geodesic.WGS84.Direct(lat, lon, bearing, metres);
  return { lat: lat2, lon: lon2 };
}

/**
 * Writes what a unit reports along one straight road: a fix every `everyS` with the ignition on, and
 * at most every 2 minutes with it off; the ignition at each change and every 2 minutes.
 *
 * A leg's options: `on`, `fixes: false`, `silent`, `frozen`, `reports` (a wrong speed), `asideM`,
 * `everyS`.
 */
export function itinerary(unit = {}) {
  const { everyS = 5, noiseM = 0, speeds = true, ignition = true, bearing = 0 } = unit;
  const { origin = { lat: 48, lon: 11 }, startMs = Date.UTC(2026, 5) } = unit;
  const random = seededRandom(JSON.stringify(unit));
  const road = geographiclib.Geodesic.WGS84.Line(origin.lat, origin.lon, bearing);
  const samples = [];
  let [now, metres, isOn, reportedMs, stateMs] = [startMs, 0, null, -Infinity, -Infinity];
  let lastFix;
  let lastLeg;

  function fixOf({ kmh, reports = Math.abs(kmh), asideM = 0, frozen }) {
    if (frozen) return lastFix;
    const { lat2: lat, lon2: lon } = road.Position(metres);
    const beside = offset({ lat, lon }, bearing + 90, asideM);
    const position = noiseM ? offset(beside, random(0, 360), random(0, noiseM)) : beside;
    lastFix = { lat: position.lat, lon: position.lon, kmh: speeds ? reports : null };
    return lastFix;
  }

  function report(leg) {
    const hasState = leg.on !== isOn || now - stateMs >= 2 * MINUTE_MS;
    if (hasState) stateMs = now;
    [isOn, reportedMs] = [leg.on, now];
    const sample = Object.assign({ t: now }, leg.fixes && fixOf(leg));
    if (ignition && hasState) sample.ignition = isOn;
    if (!leg.silent && (leg.fixes || "ignition" in sample)) samples.push(sample);
  }

  function go(minutes, options) {
    const leg = { fixes: true, ...options };
    const everyMs = leg.everyS * 1000 || Math.max(everyS * 1000, leg.on ? 0 : 2 * MINUTE_MS);
    for (const untilMs = now + Math.round(minutes * 60) * 1000; now < untilMs;) {
      if (leg.on !== isOn || now - reportedMs >= everyMs) report(leg);
      const stepMs = Math.min(untilMs, reportedMs + everyMs) - now;
      now += stepMs;
      metres += (leg.kmh * stepMs) / 3600;
    }
    lastLeg = leg;
    return plan;
  }

  const plan = {
    /** A negative speed leads back. */
    drive: (km, kmh, options) => go((km / Math.abs(kmh)) * 60, { kmh, on: true, ...options }),
    carry: (km, kmh, options) => plan.drive(km, kmh, { on: false, ...options }),
    park: (minutes, options) => go(minutes, { kmh: 0, on: false, ...options }),
    idle: (minutes, options) => plan.park(minutes, { on: true, ...options }),
    at: (minutes) => startMs + Math.round(minutes * MINUTE_MS),
    samples() {
      if (reportedMs < now) report(lastLeg);
      return samples;
    },
    reports: () =>
      plan.samples().map(({ t, ignition, ...fix }) => ({
        at: toInstant(t),
        fix: "lat" in fix ? { ...fix, accuracyM: 5 } : undefined,
        state: ignition === undefined ? undefined : reading({ ignition }),
      })),
  };
  return plan;
}

/** Drives of `[kmh, startMs, minutes]`, north and south in turn, each from where the one before ended. */
export function drivesInARow(drives) {
  const reports = [];
  for (const [index, [kmh, ...timing]] of drives.entries()) {
    const drive = driveAt(index % 2 ? -kmh : kmh, ...timing, reports.at(-1)?.fix.lat);
    reports.push(...drive.map(({ at, fix }) => ({ at, fix: { ...fix, kmh } })));
  }
  return reports;
}

/** Kinds of unit that every rule must hold for. */
export const UNITS = {
  "every 5 s": {},
  "every second": { everyS: 1 },
  "every 30 s": { everyS: 30 },
  "every 5 minutes": { everyS: 300 },
  "with noise, to the south-west": { noiseM: 6, bearing: 230 },
  "without speeds": { speeds: false },
  "every 30 s with noise and no speeds": { everyS: 30, noiseM: 10, speeds: false },
  "every 5 minutes without speeds": { everyS: 300, speeds: false },
  "east across 180°": { origin: { lat: -16.8, lon: 179.97 }, bearing: 90 },
};
