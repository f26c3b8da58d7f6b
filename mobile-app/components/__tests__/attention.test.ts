import { DAY_MS, HOUR_MS, NATIVE_CAPABILITIES, toInstant } from "@vanwarden/contract";
import { expect, test } from "vitest";
import { cardView } from "../fleet/card-view";
import { arrangeFleet, summarizeAttention, toEntry } from "../fleet/fleet-view";
import { copy } from "./english";

const now = Date.UTC(2027, 0, 8, 8);
const ago = (ms) => toInstant(now - ms);
const PHONE = { ...NATIVE_CAPABILITIES, guardedBy: "server", staysConnected: false };
const FERRY = { kind: "ferry", until: ago(-HOUR_MS) };

const van = (id, state = {}, more = {}) => ({
  id,
  name: id,
  role: "owner",
  capabilities: NATIVE_CAPABILITIES,
  openAlarm: null,
  state: {
    armMode: "armed",
    alarm: false,
    batteryV: 12.6,
    zones: [],
    lat: null,
    reportedAt: ago(0),
    ...state,
  },
  ...more,
});

test("alarms come first, then each reason by its urgency, then the names", () => {
  const inOrder = [
    van("z", { alarm: true }),
    van("y", {}, { stolen: { expiresAt: ago(-DAY_MS) } }),
    van("x", { exceeded: ["interiorAboveC"] }),
    van("w", { reportedAt: ago(HOUR_MS) }),
    van("v 9", { batteryV: 11.5 }),
    van("v 10", { exceeded: ["batteryBelowV"] }),
    van("u", {}, { rental: { startAt: ago(DAY_MS), dueAt: ago(HOUR_MS) } }),
    van("t", { faults: [630] }),
    van("s", {}, { settingsRefused: true }),
    van("a"),
  ];
  const entries = inOrder.toReversed().map((vehicle) => toEntry(vehicle, now));
  expect(arrangeFleet(entries, "").all).toEqual(inOrder.map(({ id }) => id));
  expect(summarizeAttention(copy, entries, true).label).toBe("8 need attention");
});

test.each([
  ["silent on a ferry", van("a", { reportedAt: ago(HOUR_MS), temporaryMode: FERRY })],
  ["a parked phone", van("a", { reportedAt: ago(HOUR_MS) }, { capabilities: PHONE })],
  ["rented until later", van("a", {}, { rental: { startAt: ago(DAY_MS), dueAt: ago(-HOUR_MS) } })],
  ["a guest's, with refused settings", van("a", {}, { settingsRefused: true, role: "guest" })],
])("a vehicle that is %s needs nobody", (_, vehicle) => {
  const entries = [toEntry(vehicle, now)];
  expect(summarizeAttention(copy, entries, true).label).toBe("Nothing needs attention");
  expect(summarizeAttention(copy, entries, false).label).toBe("Not live");
});

test("silence shows once on a card, and not while it is the phone that is cut off", () => {
  const amber = (vehicle, staleness) => {
    const { status, notes } = cardView(copy, vehicle, { ...vehicle, staleness, now }, false);
    return [status, ...notes].flatMap(({ tone, label }) => (tone === "caution" ? label : []));
  };
  const old = { reportedAt: ago(2 * DAY_MS), exceeded: ["speedAboveKmh", "silentForMin"] };
  expect(amber(van("a", old), "offline")).toEqual(["Offline · was armed"]);
  expect(amber(van("a", old, { capabilities: PHONE }), null)).toEqual(["Silent for too long"]);
  expect(amber(van("a", old), "unconfirmed")).toEqual([]);
});
