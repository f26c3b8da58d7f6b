import { NATIVE_CAPABILITIES, toInstant } from "@vanwarden/contract";
import { expect, test } from "vitest";
import { frameOf } from "../../domain/map-frame";
import { fillSlots } from "../../domain/marker-slots";
import { closerFrame, clustersIn, MAX_CLUSTERS } from "../fleet/clusters";
import { markerKind } from "../fleet/marker-view";

const PHONE = { width: 358, height: 520 };
const spots = (length, at) => Array.from({ length }, (_, n) => at(n));
const counts = (clusters) => clusters.map(({ members }) => members.length).sort();
const overview = (pins, size = PHONE) => clustersIn(pins, frameOf({ pins }), size);

test("a yard is zoomed to once, and then listed", () => {
  const pins = [...spots(30, (n) => ({ lat: 48 + n / 1e5, lon: 11 })), { lat: 60, lon: 5 }];
  const clusters = overview(pins);
  expect(counts(clusters)).toEqual([1, 30]);

  const yard = clusters.find(({ members }) => members.length > 1);
  const close = closerFrame(yard, frameOf({ pins }), PHONE);
  expect(counts(clustersIn(pins, close, PHONE))).toEqual([30]);
  expect(closerFrame(yard, close, PHONE)).toBeNull();
});

test.each([PHONE, { width: 288, height: 200 }, { width: 1300, height: 1300 }])(
  "2,000 vehicles are all counted, by a bounded number of markers, in %j",
  (size) => {
    const pins = spots(2000, (n) => ({ lat: 36 + (n % 50) * 0.7, lon: -9 + Math.floor(n / 50) }));
    const clusters = overview(pins, size);
    expect(clusters.length).toBeLessThanOrEqual(MAX_CLUSTERS);
    expect(new Set(clusters.flatMap(({ members }) => members)).size).toBe(2000);
  },
);

test("vehicles on both sides of the 180th meridian are in view", () => {
  expect(counts(overview([179, -179].map((lon) => ({ lat: -17, lon }))))).toEqual([1, 1]);
});

test("a marker keeps its slot, and one that turns urgent moves to the top", () => {
  const [a, b, c] = ["a", "b", "c"].map((id) => ({ id, urgent: false }));
  const slots = fillSlots([null, null, null, null], [a, b]);
  expect(fillSlots(slots, [c, b])).toEqual([c, b, null, null]);
  const alarmed = { ...a, urgent: true };
  expect(fillSlots(slots, [alarmed, b])).toEqual([null, b, null, alarmed]);
});

test("a unit that has told no mode is not marked as disarmed", () => {
  const state = { armMode: "disarmed", positionOnly: true, reportedAt: toInstant(0) };
  expect(markerKind({ state, capabilities: NATIVE_CAPABILITIES }, 0, true)).toBe("positionOnly");
});
