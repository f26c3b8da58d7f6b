import { brotliCompressSync, brotliDecompressSync, constants } from "node:zlib";
import { flagsOf, toSample } from "./packed-fixes";
import type { Sample } from "./rules/fix-cleaner";

/** The values that occur, and a character for each row that says which. */
type Column = [values: (number | null)[], rows: string];

// The first character that JSON never escapes.
const FIRST_CHARACTER = "#".charCodeAt(0);
const QUICK = { params: { [constants.BROTLI_PARAM_QUALITY]: 5 } };

function toColumn(values: (number | null)[]): Column {
  const distinct = [...new Set(values)];
  const characters = new Map(
    distinct.map((value, index) => [value, String.fromCharCode(FIRST_CHARACTER + index)]),
  );
  return [distinct, values.map((value) => characters.get(value)).join("")];
}

/** Loses nothing. A standing vehicle repeats few values, so each sample takes two or three bytes. */
export function compressSamples(samples: Sample[]): Buffer {
  const ofFixes = (field: "lat" | "lon" | "kmh") =>
    toColumn(samples.map((sample) => ("lat" in sample ? sample[field] : null)));
  const columns = {
    afterMs: toColumn(samples.map(({ t }, index) => t - (samples[index - 1]?.t ?? 0))),
    lat: ofFixes("lat"),
    lon: ofFixes("lon"),
    kmh: ofFixes("kmh"),
    flags: toColumn(samples.map(flagsOf)),
  };
  return brotliCompressSync(JSON.stringify(columns), QUICK);
}

export function decompressSamples(compressed: Buffer): Sample[] {
  const columns: Record<"afterMs" | "lat" | "lon" | "kmh" | "flags", Column> = JSON.parse(
    brotliDecompressSync(compressed).toString(),
  );
  let t = 0;
  return Array.from(columns.afterMs[1], (_, row) => {
    const read = ([values, rows]: Column) =>
      values[rows.charCodeAt(row) - FIRST_CHARACTER] ?? Number.NaN;
    t += read(columns.afterMs);
    const fix = { t, lat: read(columns.lat), lon: read(columns.lon), kmh: read(columns.kmh) };
    return toSample(fix, read(columns.flags));
  });
}
