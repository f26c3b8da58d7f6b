import { DEFAULT_ALERT_CHOICES, EVENT_CATALOGUE } from "@vanwarden/contract";
import { expect, test } from "vitest";
import { eventCodesOf } from "@/domain/event-codes";
import { createFixtures } from "../../../test/fake-server/fixtures";
import { exceptionRows } from "../settings/exception-view";
import { copy } from "./english";

const native = createFixtures().addVehicle;
const bare = { ...native, heaterType: "none", hasGasSensor: false };
const phone = {
  ...bare,
  additionalZones: [],
  state: { zones: [] },
  capabilities: {
    guardedBy: "server",
    staysConnected: false,
    hasSiren: false,
    measures: [],
    settings: [],
  },
};

test("a vehicle offers only the event types that it can have", () => {
  const among = (vehicle) =>
    [101, 102, 120, 150, 151, 401, 501, 601].filter((code) => eventCodesOf(vehicle).includes(code));
  const capabilities = { ...phone.capabilities, staysConnected: true, measures: ["ignition"] };
  expect(eventCodesOf(native)).toHaveLength(Object.keys(EVENT_CATALOGUE).length);
  expect(among(bare)).toEqual([101, 102, 120, 150, 151, 401]);
  expect(among({ ...phone, capabilities, state: { zones: [{ kind: "trunk" }] } })).toEqual([
    102, 150, 151, 401,
  ]);
  expect(among(phone)).toEqual([150]);
});

test("exceptions come first, and a search takes words in any order and a category's name", () => {
  const choices = { ...DEFAULT_ALERT_CHOICES, notifyExceptions: { 309: "push" } };
  const rows = (typed) => exceptionRows(copy, [101, 301, 309, 401], choices, typed);
  expect(rows(" LOW  battery")).toEqual(["Your exceptions", 309, "Service · Silent", 301]);
  expect(rows("engine")).toEqual(["Engine · Off", 401]);
  expect(rows("nothing")).toEqual([]);
});
