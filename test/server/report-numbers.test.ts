import { DAY_MS, HOUR_MS } from "@vanwarden/contract";
import { expect, test } from "vitest";
import { recordingLog } from "../support/log";
import { withCodes } from "../support/reports";
import { setUpWorld } from "../support/world";

const { log, lines } = recordingLog("warn");
const world = setUpWorld({ log });
const { instantIn } = world.clock;
const logOf = ({ card }) =>
  lines
    .map((line) => JSON.parse(line))
    .filter(({ serial }) => serial === card.serial)
    .map(({ msg }) => msg);

async function reconnect({ link, card }) {
  await link.drop();
  world.clock.advance(1000);
  return world.link(card);
}

test.each([1, 5000])(
  "a counter that restarts after %s loses no alarm, and counts on",
  async (last) => {
    const vehicle = await world.vehicle();
    await vehicle.link.report({ seq: last });
    const link = await reconnect(vehicle);
    const alarm = { ...withCodes(101), seq: 1, at: instantIn(0) };
    await link.report(alarm);
    await link.backlog([{ ...withCodes(102), at: instantIn(-HOUR_MS) }]);
    await link.report(alarm);

    expect(await vehicle.codes()).toEqual([101, 102]);
    expect((await reconnect({ ...vehicle, link })).welcome.lastSeq).toBe(2);
  },
);

test("a counter that wraps loses nothing, not even backlog, and each side of the wrap is acknowledged", async () => {
  const vehicle = await world.vehicle();
  const { link } = vehicle;
  link.post({ ...withCodes(101), seq: 2 ** 32 - 1 });
  link.post({ ...withCodes(102), seq: 0, backlog: true, at: instantIn(-HOUR_MS) });
  await expect.poll(() => link.received("ack").map(({ seq }) => seq)).toEqual([2 ** 32 - 1, 0]);
  expect(await vehicle.codes()).toEqual([101, 102]);
});

test("reports that come again after a reconnect are stored once, also from a clock that is ahead", async () => {
  const vehicle = await world.vehicle();
  const reports = [2, 3].map((seq) => ({
    ...withCodes(99 + seq),
    seq,
    at: instantIn(HOUR_MS + seq),
  }));
  for (const report of reports) await vehicle.link.report(report);
  const link = await reconnect(vehicle);
  for (const report of reports) await link.report(report);
  expect(await vehicle.codes()).toEqual([102, 101]);
  expect(logOf(vehicle)).toEqual([]);
});

test("one report from the future doesn't hide a later restart", async () => {
  const vehicle = await world.vehicle();
  await vehicle.link.report({ seq: 50, at: instantIn(400 * DAY_MS) });
  await vehicle.link.report({ ...withCodes(601), seq: 1 });
  expect(await vehicle.codes()).toEqual([601]);
});

test("a power cut that resets the clock with the counter loses no alarm", async () => {
  const vehicle = await world.vehicle();
  await vehicle.link.report({ seq: 5000 });
  const link = await reconnect(vehicle);
  await link.report({ ...withCodes(101), seq: 1, at: "2000-01-01T00:00:00Z" });
  expect(await vehicle.codes()).toEqual([101]);
});

test.each([
  ["beside one from the future", [2, 1], [3, HOUR_MS]],
  ["from both sides of a wrap", [2 ** 32 - 1, 1], [0, 2]],
])("reports that come again %s are stored once", async (_, ...sent) => {
  const vehicle = await world.vehicle();
  const reports = sent.map(([seq, ms], n) => ({ ...withCodes(101 + n), seq, at: instantIn(ms) }));
  for (const report of reports) await vehicle.link.report(report);
  const link = await reconnect(vehicle);
  for (const report of reports) await link.report(report);
  expect(await vehicle.codes()).toEqual([102, 101]);
});

test("two units on one key are logged, once", async () => {
  const vehicle = await world.vehicle();
  const second = await world.link(vehicle.card);
  await world.link(vehicle.card);
  await second.closed;
  await expect
    .poll(() => logOf(vehicle))
    .toEqual(["A unit had two live connections. Two units may share one key."]);
});
