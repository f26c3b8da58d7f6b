import { MINUTE_MS, toInstant } from "@vanwarden/contract";
import { expect, test } from "vitest";
import { liveSpeed, needsLookUp, placeOf, standsAt } from "../whereabouts";

const place = { town: "Annecy" };
const movedBy = (metres, kmh) => ({
  lookedUp: { lat: 45.9, lon: 6.1, place },
  state: { lat: 45.9 + metres / 111_200, lon: 6.1, kmh, fixAt: toInstant(0) },
});

test.each([
  [20, 0, place, false],
  [200, 0, place, true],
  [200, 80, place, false],
  [700, 80, place, true],
  [1200, 80, undefined, true],
])("%i m from its last look-up at %i km/h, a vehicle is in %j", (metres, kmh, named, isDue) => {
  expect(placeOf(movedBy(metres, kmh))).toBe(named);
  expect(needsLookUp(movedBy(metres, kmh), 0)).toBe(isDue);
});

test("a vehicle that has lost its position has no place, and asks for none", () => {
  const vehicle = { ...movedBy(0, 0), state: { lat: null, lon: null } };
  expect([placeOf(vehicle), needsLookUp(vehicle, 0)]).toEqual([undefined, false]);
});

test("a speed is live only while its fix is fresh and the phone is in touch", () => {
  const status = { ...movedBy(0, 80), staleness: null, now: 0 };
  expect(liveSpeed(status)).toBe(80);
  expect(liveSpeed({ ...status, now: MINUTE_MS })).toBeNull();
  expect(liveSpeed({ ...status, staleness: "unconfirmed" })).toBeNull();
});

test("a vehicle stands at a spot despite its fix's drift, and never at an unknown one", () => {
  const spot = { lat: 45.9, lon: 6.1 };
  expect([20, 200].map((metres) => standsAt(movedBy(metres, 0), spot))).toEqual([true, false]);
  expect(standsAt(movedBy(0, 0), null)).toBe(false);
});
