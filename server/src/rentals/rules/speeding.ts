import { MINUTE_MS, SECOND_MS } from "@vanwarden/contract";
import { impliedKmh, type Point } from "../../geo/fix";

const SHORTEST_SPELL_MS = 30 * SECOND_MS;
// Hovering around the limit counts once.
const SAME_SPELL_WITHIN_MS = 2 * MINUTE_MS;

export type Speeding = { times: number; ms: number };

/** Speeds count as they are shown, in whole km/h. Across a silence, only the distance proves one. */
function isTooFast(from: Point, to: Point, limitKmh: number): boolean {
  const isSparse = to.t - from.t > MINUTE_MS;
  const kmh = Math.min(from.kmh, to.kmh, isSparse ? impliedKmh(from, to) : Infinity);
  return Math.round(kmh) > limitKmh;
}

export function findSpeeding(track: Point[], limitKmh: number): Speeding {
  const runs: { fromMs: number; toMs: number }[] = [];
  for (const [index, to] of track.entries()) {
    const from = track[index - 1];
    if (!from || !isTooFast(from, to, limitKmh)) continue;
    const begun = runs.at(-1)?.toMs === from.t ? runs.pop() : undefined;
    runs.push({ fromMs: begun?.fromMs ?? from.t, toMs: to.t });
  }
  const spells = runs.filter(({ fromMs, toMs }) => toMs - fromMs >= SHORTEST_SPELL_MS);
  return {
    times: spells.filter(
      ({ fromMs }, index) => fromMs - (spells[index - 1]?.toMs ?? -Infinity) > SAME_SPELL_WITHIN_MS,
    ).length,
    ms: spells.reduce((sum, { fromMs, toMs }) => sum + toMs - fromMs, 0),
  };
}
