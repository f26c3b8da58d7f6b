import { toInstant } from "@vanwarden/contract";
import { expect, test } from "vitest";
import { frameOf } from "@/domain/map-frame";
import { parseAmount } from "@/domain/typed-amount";
import { toSpeedChart, withLookup } from "../trips/speed-chart";

const point = (minutes, lat = 48 + minutes / 100) => ({
  t: toInstant(minutes * 60_000),
  lat,
  lon: 11,
  kmh: 80,
});
const gapsIn = (points) =>
  toSpeedChart(points).flatMap(({ x, followsGap }) => (followsGap ? x / 60_000 : []));

test.each([
  ["four minutes without a fix are a gap", [0, 1, 2, 6, 7, 8], [6]],
  ["a tracker's usual five minutes are none", [0, 5, 10, 15, 25, 30], [25]],
  ["a crossing with only its two ends is one", [0, 180], [180]],
])("in the speed chart, %s", (_, minutes, gaps) => {
  expect(gapsIn(minutes.map((each) => point(each)))).toEqual(gaps);
});

test("a halt is no gap in the speed chart", () => {
  expect(gapsIn([point(0), point(1), point(12, point(1).lat), point(13), point(14)])).toEqual([]);
});

test("a look-up adds its own point to a track, unless it found nothing or lies outside", () => {
  const track = [point(1), point(3)];
  const speedsWith = (minutes, found) =>
    withLookup(track, { at: point(minutes).t, found }).map(({ kmh }) => kmh);
  const found = { lat: 48, lon: 11, kmh: 113 };
  expect(speedsWith(2, found)).toEqual([80, 113, 80]);
  expect(speedsWith(3, found)).toEqual([80, 113]);
  expect(speedsWith(0, found)).toEqual([80, 80]);
  expect(speedsWith(2, { lat: null, lon: null, kmh: null })).toEqual([80, 80]);
});

test.each([
  [[179.98, -179.99, -179.96], -179.99, 0.081],
  [[-0.03, 0.03], 0, 0.081],
  [[11], 11, 0.006],
])("the map frames the longitudes %j around %f", (longitudes, lon, lonSpan) => {
  expect(frameOf({ pins: longitudes.map((each) => ({ lat: -16.8, lon: each })) })).toMatchObject({
    lon: expect.closeTo(lon, 6),
    lonSpan: expect.closeTo(lonSpan, 6),
  });
});

test("a filter may repeat its own sign, but not the opposite one", () => {
  expect(
    [">100", "> 100 km/h", ">=10", "≥ 10,5", "100+", "<100", ">"].map((text) =>
      parseAmount(text, { distanceIn: "km" }),
    ),
  ).toEqual([100, 100, 10, 10.5, 100, null, null]);
});
