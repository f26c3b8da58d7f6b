import type { Fix } from "../geo/fix";

// Four big-endian doubles a fix: time, latitude, longitude, and speed or -1.
const FIX_BYTES = 32;

/** Has PostgreSQL pack rows of `fixes` the same way, which spares printing and parsing each number. */
export const PACKED_FIXES_SQL = `coalesce(string_agg(
  float8send(at_ms) || float8send(lat) || float8send(lon) || float8send(coalesce(kmh, -1)),
  '' ORDER BY at_ms), '')`;

export function packFixes(fixes: Fix[]): Buffer {
  const packed = Buffer.allocUnsafe(fixes.length * FIX_BYTES);
  let offset = 0;
  for (const { t, lat, lon, kmh } of fixes) {
    for (const value of [t, lat, lon, kmh ?? -1]) offset = packed.writeDoubleBE(value, offset);
  }
  return packed;
}

export function unpackFixes(packed: Buffer): Fix[] {
  const view = new DataView(packed.buffer, packed.byteOffset, packed.length);
  const fixes: Fix[] = [];
  for (let offset = 0; offset < packed.length; offset += FIX_BYTES) {
    const kmh = view.getFloat64(offset + 24);
    fixes.push({
      t: view.getFloat64(offset),
      lat: view.getFloat64(offset + 8),
      lon: view.getFloat64(offset + 16),
      kmh: kmh < 0 ? null : kmh,
    });
  }
  return fixes;
}
