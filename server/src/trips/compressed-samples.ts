import { brotliCompressSync, brotliDecompressSync, constants } from "node:zlib";
import { flagsOf, toSample } from "./binary-fixes";
import { STEPS_PER_DEGREE } from "./rules/coarsen";
import type { Sample } from "./rules/fix-cleaner";

// For the interval since the last sample, latitude, longitude, speed and flags.
const STEPS_PER_UNIT = [1, STEPS_PER_DEGREE, STEPS_PER_DEGREE, 10, 1];
// A change that says: take the next of the listed values.
const LISTED = -(2 ** 15);
const COUNT_BYTES = 4;
const QUICK = { params: { [constants.BROTLI_PARAM_QUALITY]: 5 } };

/** All low bytes of a column come before its high ones, which are then nearly all alike. */
const offsetsOf = (column: number, row: number, count: number) =>
  [2 * column * count + row, (2 * column + 1) * count + row] as const;

/** Drift jumps about a middle, which a running mean guesses better than the last value does. */
const nextGuess = (guess: number, steps: number, isListed: boolean) =>
  isListed ? steps : guess + Math.round((steps - guess) / 4);

function valuesOf(sample: Sample, before: Sample | undefined) {
  const fix = "lat" in sample ? [sample.lat, sample.lon, sample.kmh] : [null, null, null];
  return [sample.t - (before?.t ?? 0), ...fix, flagsOf(sample)];
}

/**
 * Loses nothing. Each value is stored as its distance from a guess, in whole steps.
 * One that lies too far off, or between two steps, is listed as it is.
 */
export function compressSamples(samples: Sample[]): Buffer {
  const rows = samples.map((sample, row) => valuesOf(sample, samples[row - 1]));
  const changes = Buffer.alloc(2 * STEPS_PER_UNIT.length * rows.length);
  const listed: (number | null)[] = [];
  for (const [column, perUnit] of STEPS_PER_UNIT.entries()) {
    let guess = 0;
    for (const [row, values] of rows.entries()) {
      const value = values[column] ?? null;
      const steps = value === null ? guess : Math.round(value * perUnit);
      const fits = steps / perUnit === value && Math.abs(steps - guess) < 2 ** 14;
      if (!fits) listed.push(value);
      // Centred, so that a small change has the same high byte whatever its sign.
      const change = (fits ? steps - guess : LISTED) + 128;
      const [low, high] = offsetsOf(column, row, rows.length);
      [changes[low], changes[high]] = [change, change >> 8];
      guess = nextGuess(guess, steps, !fits);
    }
  }
  const count = Buffer.alloc(COUNT_BYTES);
  count.writeUInt32BE(rows.length);
  return brotliCompressSync(
    Buffer.concat([count, changes, Buffer.from(JSON.stringify(listed))]),
    QUICK,
  );
}

export function decompressSamples(compressed: Buffer): Sample[] {
  const bytes = brotliDecompressSync(compressed);
  const [count, changes] = [bytes.readUInt32BE(), bytes.subarray(COUNT_BYTES)];
  const listed: (number | null)[] = JSON.parse(
    changes.toString("utf8", 2 * STEPS_PER_UNIT.length * count),
  ).reverse();

  const columns = STEPS_PER_UNIT.map((perUnit, column) => {
    let guess = 0;
    return Array.from({ length: count }, (_, row) => {
      const [low, high] = offsetsOf(column, row, count);
      const change = (changes.readInt8(high) << 8) + changes.readUInt8(low) - 128;
      const value = change === LISTED ? listed.pop() : (guess + change) / perUnit;
      if (typeof value === "number")
        guess = nextGuess(guess, Math.round(value * perUnit), change === LISTED);
      return value;
    });
  });
  let t = 0;
  return Array.from({ length: count }, (_, row) => {
    const read = (column: number) => columns[column]?.[row] ?? Number.NaN;
    t += read(0);
    return toSample({ t, lat: read(1), lon: read(2), kmh: read(3) }, read(4));
  });
}
