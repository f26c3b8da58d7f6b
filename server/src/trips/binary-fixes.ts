import type { Point } from "../geo/fix";
import type { Sample } from "./rules/fix-cleaner";

// Four big-endian doubles a fix: time, latitude, longitude, and speed or -1.
const FIX_BYTES = 32;
// A sample is a fix, whose latitude may be NaN, and 16 bits of flags: two for an index into each of these.
const IGNITION = [false, true, undefined, null];
const BOUNDARY = [undefined, "cut", "erased"] as const;
const SAMPLE_BYTES = FIX_BYTES + 2;

/** Has PostgreSQL encode rows of `fixes`, which spares printing and parsing each number. */
export const ENCODED_SAMPLES_SQL = `coalesce(string_agg(
  float8send(at_ms) || float8send(coalesce(lat, 'NaN')) || float8send(coalesce(lon, 'NaN'))
    || float8send(coalesce(kmh, -1))
    || int2send((coalesce(ignition::int, 2 + predates_ignition::int)
      + CASE boundary WHEN 'cut' THEN 4 WHEN 'erased' THEN 8 ELSE 0 END)::int2),
  '' ORDER BY at_ms), '')`;

export function encodePoints(points: Point[]): Buffer {
  const bytes = Buffer.allocUnsafe(points.length * FIX_BYTES);
  let offset = 0;
  for (const { t, lat, lon, kmh } of points) {
    for (const value of [t, lat, lon, kmh]) offset = bytes.writeDoubleBE(value, offset);
  }
  return bytes;
}

function decode<Item>(bytes: Buffer, size: number, read: (view: DataView, at: number) => Item) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const items: Item[] = [];
  for (let at = 0; at < bytes.length; at += size) items.push(read(view, at));
  return items;
}

function readPoint(view: DataView, at: number): Point {
  return {
    t: view.getFloat64(at),
    lat: view.getFloat64(at + 8),
    lon: view.getFloat64(at + 16),
    kmh: view.getFloat64(at + 24),
  };
}

export function decodePoints(bytes: Buffer): Point[] {
  return decode(bytes, FIX_BYTES, readPoint);
}

export function flagsOf({ ignition, boundary }: Sample): number {
  return IGNITION.indexOf(ignition) | (BOUNDARY.indexOf(boundary) << 2);
}

export function toSample({ t, lat, lon, kmh }: Point, flags: number): Sample {
  const [ignition, boundary] = [IGNITION[flags & 3], BOUNDARY[flags >> 2]];
  return Number.isNaN(lat)
    ? { t, ignition, boundary }
    : { t, lat, lon, kmh: kmh >= 0 ? kmh : null, ignition, boundary };
}

export function decodeSamples(bytes: Buffer): Sample[] {
  return decode(bytes, SAMPLE_BYTES, (view, at) =>
    toSample(readPoint(view, at), view.getInt16(at + FIX_BYTES)),
  );
}
