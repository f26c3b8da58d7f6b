import { expect, test } from "vitest";
import { z } from "zod";
import released from "../../../test/release/formats/phone-1.json";
import { withMissingFields } from "../missing-fields";
import { parseAnswers, serializeAnswers } from "../saved-answers";

const BUILD = "2";
const keysOf = ({ clientState }) => clientState.queries.map(({ queryKey }) => queryKey);
const savedByRelease = () => JSON.parse(released["server-data"]);

test("every answer that 1.0.0 saved is kept", () => {
  expect(parseAnswers(released["server-data"], BUILD)).toMatchObject(savedByRelease());
});

test("an answer that no longer fits, or is of an unknown kind, is dropped without the others", () => {
  const saved = savedByRelease();
  const [fleet, profile, unfit, ...others] = saved.clientState.queries;
  unfit.state.data = "valet";
  profile.queryKey = ["weather"];
  expect(keysOf(parseAnswers(JSON.stringify(saved), BUILD))).toEqual(
    [fleet, ...others].map(({ queryKey }) => queryKey),
  );
});

test("a list that no longer fits takes the vehicles' histories along, as access may have ended", () => {
  const saved = savedByRelease();
  Object.values(saved.clientState.queries[0].state.data.vehicles)[0].state.armMode = "valet";
  expect(keysOf(parseAnswers(JSON.stringify(saved), BUILD))).toEqual([["profile"]]);
});

test("what this very app saved is read back without a check", () => {
  const saved = parseAnswers(released["server-data"], BUILD);
  saved.clientState.queries[1].state.data.fromANewerServer = true;
  expect(parseAnswers(serializeAnswers(saved, BUILD), BUILD)).toEqual(saved);
});

test("a fleet's zones are saved once, and each vehicle gets its own back", () => {
  const saved = parseAnswers(released["server-data"], BUILD);
  const [{ state }] = saved.clientState.queries;
  const [van] = Object.values(state.data.vehicles);
  const zones = van.state.zones.map((zone) => ({ ...zone, state: "unknown" }));
  const vehicles = {
    a: { ...van, id: "a" },
    b: structuredClone({ ...van, id: "b" }),
    c: { ...van, id: "c", state: { ...van.state, zones } },
    d: { ...van, id: "d", state: null },
  };
  state.data = { vehicles, heardAt: 1 };

  const text = serializeAnswers(saved, BUILD);
  expect(JSON.parse(text).clientState.queries[0].state.data.parts).toHaveLength(4);
  expect(parseAnswers(text, BUILD)).toEqual(saved);
});

test("new fields read as null or empty at any depth, and no other value is made up", () => {
  const part = z.object({ faults: z.array(z.int()), note: z.string().nullable(), on: z.boolean() });
  const schema = z.record(z.string(), z.object({ parts: z.array(part.nullable()) }));
  expect(withMissingFields(schema, { van: { parts: [{}, null] } })).toEqual({
    van: { parts: [{ faults: [], note: null }, null] },
  });
});
