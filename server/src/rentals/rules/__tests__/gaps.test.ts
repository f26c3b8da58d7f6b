import { MINUTE_MS } from "@vanwarden/contract";
import { expect, test } from "vitest";
import { itinerary } from "../../../../../test/support/itinerary";
import { feed, newTripFinder, UNSETTLED } from "../../../trips/rules/trip-finder";
import { findGaps } from "../gaps";

const [silent, covered] = [{ silent: true }, { fixes: false }];

/** Resumes from a checkpoint at `atMs`. */
function gapsOf(plan, search, atMs = -1) {
  const finder = newTripFinder();
  feed(
    finder,
    plan.samples().filter(({ t }) => t <= atMs),
  );
  const defaults = {
    fromMs: plan.at(0),
    toMs: UNSETTLED,
    gaps: [],
    erased: [],
    staysConnected: true,
  };
  const gaps = findGaps({ finder, atMs }, { ...defaults, ...search });
  gaps.take(plan.samples().filter(({ t }) => t > atMs));
  return gaps.conclude();
}

const minutesOf = (plan, search) =>
  gapsOf(plan, search).map((gap) =>
    Object.values(gap).map((ms) => Math.round((ms - plan.at(0)) / MINUTE_MS)),
  );

const eventful = () =>
  itinerary()
    .park(10)
    .park(20, silent)
    .drive(10, 60)
    .drive(8, 60, silent)
    .drive(8, -60, silent)
    .drive(4, 60)
    .park(100, covered)
    .idle(40, covered)
    .park(11)
    .park(49, silent)
    .park(10);

test("a gap is 30 minutes of silence, or 10 of engine without a position", () => {
  expect(minutesOf(eventful())).toEqual([
    [40, 56],
    [160, 200],
    [210, 260],
  ]);
});

test("only the part within a rental counts", () => {
  const plan = eventful();
  expect(minutesOf(plan, { fromMs: plan.at(50), toMs: plan.at(215) })).toEqual([[160, 200]]);
  expect(minutesOf(plan, { fromMs: plan.at(220), toMs: plan.at(400) })).toEqual([
    [220, 260],
    [270, 400],
  ]);
});

test("they come out the same from any checkpoint", () => {
  const plan = eventful();
  const gaps = gapsOf(plan);
  for (const { t } of plan.samples()) expect(gapsOf(plan, { gaps }, t)).toEqual(gaps);
});

test("a phone's silence is a gap only if it ends elsewhere, or lasts over a day", () => {
  const plan = itinerary({ ignition: false }).drive(10, 60).park(1).park(599, silent).drive(10, 60);
  plan
    .park(1)
    .park(59, silent)
    .drive(5, 60, silent)
    .drive(15, 60)
    .park(1)
    .park(1499, silent)
    .drive(1, 60);
  expect(minutesOf(plan, { staysConnected: false })).toEqual([
    [620, 685],
    [700, 2200],
  ]);
});

test("a running rental that is erased during a silence keeps that gap", () => {
  const plan = itinerary().park(10);
  const erasesUntilMs = plan.at(100);
  expect(gapsOf(plan)).toEqual([]);
  const gaps = gapsOf(plan, { erasesUntilMs });

  const left = itinerary().park(110, silent).park(10);
  const erased = [{ fromMs: plan.at(0), toMs: erasesUntilMs }];
  expect(minutesOf(left, { gaps, erased, erasesUntilMs })).toEqual([[10, 100]]);
});
