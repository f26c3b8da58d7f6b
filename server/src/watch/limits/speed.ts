import { MINUTE_MS, SECOND_MS } from "@vanwarden/contract";
import { type Fix, impliedKmh, MAX_KMH } from "../../geo/fix";
import { sideOf } from "./episode";
import { followLimit, type LimitCheck } from "./limit-check";

const MARGIN = 0.1;
export const LONGEST_GAP_MS = 90 * SECOND_MS;
const MEASURED = {
  beyond: { count: 2, ms: 30 * SECOND_MS },
  clear: { count: 2, ms: 2 * MINUTE_MS },
};
// The way out to one stray fix and back makes two high speeds.
const DERIVED = { ...MEASURED, beyond: { ...MEASURED.beyond, count: 3 } };

export function checkSpeed(check: LimitCheck, before: Fix | null, fix: Fix): void {
  const limit = check.limits?.speedAboveKmh;
  if (!limit) return;
  const follow = (kmh: number, atMs: number) =>
    followLimit(check, "speedAboveKmh", fix.kmh === null ? DERIVED : MEASURED, {
      side: sideOf(kmh - limit, limit * MARGIN),
      atMs,
      detail: { value: Math.round(kmh), limit },
    });

  const averageKmh = before ? impliedKmh(before, fix) : 0;
  // Two fast moments far apart are no 30 seconds of speed, unless the distance between them says so.
  if (before && fix.t - before.t > LONGEST_GAP_MS && averageKmh <= limit) {
    follow(averageKmh, before.t);
    follow(averageKmh, fix.t);
  }
  const kmh = fix.kmh ?? averageKmh;
  if (kmh <= MAX_KMH) follow(kmh, fix.t);
}
