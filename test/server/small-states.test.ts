import { randomUUID } from "node:crypto";
import {
  createStateListeners,
  MEASURED_FIELDS,
  toInstant,
  vehicleStateSchema,
} from "@vanwarden/contract";
import fc from "fast-check";
import { expect, test } from "vitest";
import { mergeListing, stateReceived } from "../../mobile-app/domain/fleet";
import { sendStates, withKey } from "../../server/src/live/send-states";
import { createFixtures } from "../fake-server/fixtures";

const { addVehicle: VEHICLE, readState: STATE } = createFixtures();
const IDS = [randomUUID(), randomUUID()];
const AT = "2027-01-07T10:00:00.000Z";

const orAbsent = (...values) => fc.constantFrom(undefined, ...values);
const orNull = (...values) => fc.constantFrom(null, ...values);
const each = (fields, values) => Object.fromEntries(fields.map((field) => [field, values]));

const MEASURED = {
  ...each(MEASURED_FIELDS, fc.option(fc.double({ min: -180, max: 180, noNaN: true }))),
  fixAt: fc.option(fc.nat().map(toInstant)),
};
const OTHERS = {
  ...each(
    ["alarm", "panic", "ignition", "heaterOn", "gasAlarm", "moved", "contactLost"],
    fc.boolean(),
  ),
  ...each(["positionOnly", "positionErased"], orAbsent(true)),
  armMode: fc.constantFrom("armed", "disarmed"),
  heaterEndsAt: orNull(AT),
  gasValveOpen: orNull(true, false),
  zones: fc.constantFrom(
    [],
    STATE.zones,
    STATE.zones.with(0, { ...STATE.zones[0], state: "open" }),
  ),
  alarmCause: orNull({ eventId: IDS[0], code: 601, zoneId: null, occurredAt: AT }),
  faults: orAbsent([630], [630, 520]),
  exceeded: orAbsent(["countries"]),
  temporaryMode: orAbsent({ kind: "ferry", until: AT }),
};

const changeOf = (fields) =>
  fc.record({
    id: fc.constantFrom(...IDS),
    change: fc.oneof(
      ...Object.entries(fields).map(([name, value]) => fc.record({ [name]: value })),
    ),
  });
const step = (name, weight, input = fc.constant()) => ({
  weight,
  arbitrary: fc.tuple(fc.constant(name), input),
});
const STEPS = [
  step("change", 6, changeOf(MEASURED)),
  step("change", 2, changeOf(OTHERS)),
  step("send", 5),
  step("receive", 5),
  ...["fetch", "answer", "reconnect"].map((name) => step(name, 1)),
];

const overWire = (value) => JSON.parse(JSON.stringify(value));

/** The server's sender and the app's listeners and merges, with each delivery in the test's hands. */
function connect() {
  const stored = Object.fromEntries(
    IDS.map((vehicleId) => [vehicleId, [{ ...STATE, vehicleId, revision: 0 }]]),
  );
  const newest = () => IDS.map((id) => stored[id].at(-1));
  const listing = () =>
    overWire(newest().map((state) => ({ ...VEHICLE, id: state.vehicleId, state })));
  const [wire, answers, sentKeys] = [[], [], new Map()];
  const socket = { emit: (...message) => wire.push(overWire(message)) };
  let vehicles = mergeListing({}, listing());

  const listeners = createStateListeners(
    (state) => {
      expect(state).toStrictEqual(overWire(stored[state.vehicleId][state.revision]));
      stateReceived(state)(vehicles);
    },
    () => {
      link.misses += 1;
      link.reconnect();
    },
  );
  const link = {
    misses: 0,
    change({ id, change }) {
      const revision = stored[id].length;
      const reportedAt = toInstant(Date.parse(STATE.reportedAt) + revision);
      stored[id].push({ ...stored[id].at(-1), ...change, revision, reportedAt });
    },
    send: () => sendStates(socket, sentKeys, newest().map(withKey)),
    receive() {
      for (const [name, ...values] of wire.splice(0, 1)) listeners[name](...values);
    },
    lose: () => wire.shift(),
    reorder: () => wire.reverse(),
    fetch: () => answers.push(listing()),
    answer() {
      if (answers.length > 0) vehicles = mergeListing(vehicles, answers.pop());
    },
    reconnect() {
      wire.length = 0;
      sentKeys.clear();
      link.fetch();
    },
    expectToCatchUp() {
      link.send();
      while (wire.length > 0) link.receive();
      while (answers.length > 0) link.answer();
      expect(IDS.map((id) => vehicles[id].state)).toStrictEqual(overWire(newest()));
    },
  };
  return link;
}

function checkRuns(steps, check) {
  fc.assert(
    fc.property(fc.array(fc.oneof(...steps), { maxLength: 60, size: "max" }), (run) => {
      const link = connect();
      for (const [name, input] of run) link[name](input);
      link.expectToCatchUp();
      check(link);
    }),
    { seed: 19, numRuns: 200 },
  );
}

test("every field of a state is varied here", () => {
  const varied = [
    ...Object.keys({ ...MEASURED, ...OTHERS }),
    "vehicleId",
    "revision",
    "reportedAt",
  ];
  expect(varied.sort()).toEqual(Object.keys(vehicleStateSchema.shape).sort());
});

test("the app gets only states that were stored, and ends on the newest, however it refetches and reconnects", () => {
  checkRuns(STEPS, ({ misses }) => expect(misses).toBe(0));
});

test("that holds when messages are lost or reordered too, since it then reconnects", () => {
  let misses = 0;
  checkRuns([...STEPS, step("lose", 1), step("reorder", 1)], (link) => {
    misses += link.misses;
  });
  expect(misses).toBeGreaterThan(0);
});
