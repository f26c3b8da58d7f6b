import { HOUR_MS, MINUTE_MS } from "@vanwarden/contract";
import { expect, test } from "vitest";
import { addUp } from "../figures";

test("of many gaps, the longest and the one that still lasts are listed, and the rest are summed", () => {
  const minutes = [31, 50, 32, 41, 42, 43, 44, 45, 46, 47, 48, 49, 30];
  const gaps = minutes.map((length, hour) => ({
    fromMs: hour * HOUR_MS,
    toMs: hour * HOUR_MS + length * MINUTE_MS,
  }));
  const figures = addUp([], { gaps, parkedIn: [], limitKmh: null, reportedMs: 12 * HOUR_MS });
  expect(figures.gaps).toEqual([gaps[1], ...gaps.slice(3)]);
  expect(figures.shorterGaps).toEqual({ times: 2, minutes: 63 });
});
