import { connect } from "node:net";
import { setTimeout as sleep } from "node:timers/promises";
import { DAY_MS, HOUR_MS } from "@vanwarden/contract";
import { beforeAll, expect, test } from "vitest";
import {
  encodeFrame,
  encodeHandshake,
  encodeRecords,
  KEEP_ALIVE,
} from "../../dev/tracker/teltonika-frames";
import { packSeenRecords } from "../../server/src/state/seen-records";
import { recordingLog } from "../support/log";
import { range } from "../support/reports";
import { openTeltonikaLink, randomImei, teltonikaVehicle } from "../support/trackers";
import { setUpWorld } from "../support/world";

const { log, lines } = recordingLog();
const world = setUpWorld({ log });
const wiring = {
  zones: [{ io: 2, kind: "side_door" }],
  temperatures: { interior: 72 },
  outputs: { siren: 1, heater: 2 },
};
const PARKED = { 2: 0, 21: 4, 66: 12_600, 72: -35, 179: 0, 180: 0, 239: 0 };
const frameOf = (io, codec = "8E") =>
  encodeRecords([{ atMs: world.clock.now(), lat: 48.1, lon: -8.6, sats: 9, io }], codec);

async function parkedVehicle(installation = {}) {
  const vehicle = await teltonikaVehicle(world, { wiring, ...installation });
  await vehicle.link.report({ io: PARKED });
  return vehicle;
}

test.each(["8", "8E", "16"])(
  "a frame of Codec %s that comes byte by byte sets the state",
  async (codec) => {
    const { link, state } = await teltonikaVehicle(world, { wiring });
    const bytes = Buffer.concat([KEEP_ALIVE, frameOf({ ...PARKED, 2: 1 }, codec)]);
    for (const byte of bytes.subarray(0, -1)) await sleep(1, link.socket.write(Buffer.of(byte)));
    expect(await link.send(bytes.subarray(-1))).toBe(1);
    expect(await state()).toMatchObject({
      lat: 48.1,
      lon: -8.6,
      batteryV: 12.6,
      interiorTempC: -3.5,
      zones: [{ kind: "side_door", state: "open" }],
    });
  },
);

test("a frame is acknowledged only after its commit", async () => {
  const { link, card } = await parkedVehicle();
  const [acknowledged] = await world.db.transaction(async (tx) => {
    await tx.query("SELECT FROM units WHERE serial = $1 FOR UPDATE", [card.serial]);
    const answer = link.report({});
    expect(await Promise.race([answer, sleep(300, "not yet")])).toBe("not yet");
    return [answer];
  });
  expect(await acknowledged).toBe(1);
});

test("a resent record is stored once, and an older one never overwrites newer state", async () => {
  const { link, imei, state, codes } = await teltonikaVehicle(world, { wiring });
  const crash = { atMs: world.clock.now() - 3000, io: { 247: 1, 66: 12_100 } };
  await link.report({ io: { 66: 12_900 } }, crash);
  const before = await codes();

  const again = await openTeltonikaLink(world, imei);
  await link.closed;
  expect(await again.report({ atMs: crash.atMs + 1000, io: { 66: 12_200 } }, crash)).toBe(2);
  expect([before.length, await codes(), (await state()).batteryV]).toEqual([1, before, 12.9]);
});

test("a record that is resent weeks later is still known", async () => {
  const { link, imei, codes } = await teltonikaVehicle(world, { wiring });
  const crash = { atMs: world.clock.now() - 20 * DAY_MS, io: { 247: 1 } };
  await link.report(crash);
  await packSeenRecords(world);
  const again = await openTeltonikaLink(world, imei);
  expect(await again.report(crash)).toBe(1);
  expect(await codes()).toHaveLength(1);
  await again.report({ ...crash, atMs: crash.atMs + 600_000 });
  expect(await codes()).toHaveLength(2);
});

test.each([
  ["a wrong checksum", () => frameOf(PARKED).fill(7, 20, 24)],
  ["a huge length", () => Buffer.from("00000000ffffffff", "hex")],
  ["text", () => Buffer.from("GET / HTTP/1.1\r\n\r\n")],
])("%s closes only its own link", async (_, bytes) => {
  const [broken, other] = await Promise.all([parkedVehicle(), parkedVehicle()]);
  expect(await broken.link.send(bytes())).toBeNull();
  expect(await other.link.report({})).toBe(1);
  expect(await (await openTeltonikaLink(world, broken.imei)).report({})).toBe(1);
});

test("odd records are acknowledged, and cost their neighbours nothing", async () => {
  const { link, state } = await parkedVehicle();
  const odd = [
    { atMs: 0 },
    { atMs: -1 },
    { lat: 214.7 },
    { kmh: 65_535 },
    { io: { 21: 255, 66: 65_535, 72: 2e9 } },
  ];
  expect(await link.report(...odd, { io: { 2: 1 } })).toBe(6);
  expect(await link.send(encodeFrame(Buffer.of(8, 2, 1, 2, 3, 2)))).toBe(2);
  link.socket.write(encodeFrame(Buffer.of(13, 1, 1)));
  expect(await link.report({})).toBe(1);
  expect(await state()).toMatchObject({ lat: 48, batteryV: 12.6, zones: [{ state: "open" }] });
});

test("a command is not sent into the middle of a frame, and its reply is not acknowledged", async () => {
  const { link, command, statusOf } = await parkedVehicle();
  const frame = frameOf(PARKED);
  link.socket.write(frame.subarray(0, 20));
  const started = (await command("heater_start", { minutes: 30 })).body;
  await sleep(300);
  expect(link.commands).toEqual([]);

  expect(await link.send(frame.subarray(20))).toBe(1);
  await expect
    .poll(() => link.commands)
    .toEqual([expect.stringMatching(/^setdigout \?1\? \? 1\d{3} \?$/)]);
  link.reply("DOUT1:IGNORED DOUT2:1 Timeout:1800s DOUT3:IGNORED");
  await expect.poll(() => statusOf(started)).toBe("done");
  expect(await link.report({}, { kmh: 1 })).toBe(2);
});

test("a stranger, or the right IMEI from elsewhere, is refused and does not replace the tracker", async () => {
  const { imei, card, link } = await parkedVehicle();
  // Every system has this one loopback address, so the range is moved instead of the caller.
  await world.db.query("UPDATE trackers SET allowed_from = '{10.0.0.7/32}' WHERE serial = $1", [
    card.serial,
  ]);
  for (const claimed of [imei, imei, randomImei(), "123", "35000000000000\0"]) {
    const other = await openTeltonikaLink(world, claimed);
    await other.closed;
    expect(other.isAccepted).toBe(false);
  }
  expect(await link.report({})).toBe(1);
  expect(lines.filter((line) => line.includes(imei))).toEqual([
    expect.stringContaining("127.0.0.1"),
  ]);
});

test("a flood is read no faster than it is stored, while another tracker is served", async () => {
  const [flooding, other] = await Promise.all([parkedVehicle(), parkedVehicle()]);
  const backlog = encodeRecords(
    range(1, 30).map((n) => ({ atMs: world.clock.now() - HOUR_MS + n })),
  );
  for (const _ of range(1, 40_000)) flooding.link.socket.write(backlog);
  await sleep(500);
  expect(await other.link.report({ cause: 2, io: { 2: 1 } })).toBe(1);
  expect(flooding.link.socket.writableLength).toBeGreaterThan(0);
});

// It takes ten seconds, so it runs beside the other tests.
let unsentOfSlowHandshake;
beforeAll(() => {
  const socket = connect(world.teltonikaPort, "127.0.0.1")
    .resume()
    .on("error", () => {});
  const bytes = [...encodeHandshake(randomImei())];
  const trickle = setInterval(() => socket.write(Buffer.of(bytes.shift())), 1500);
  socket.on("close", () => clearInterval(trickle));
  unsentOfSlowHandshake = new Promise((resolve) => socket.on("close", () => resolve(bytes.length)));
});

test("a handshake that trickles in is cut off", async () => {
  expect(await unsentOfSlowHandshake).toBeGreaterThan(0);
});
