import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { expect, test } from "vitest";
import { range, stepsFrom } from "../../../test/support/reports";
import { scratchFolder } from "../../../test/support/scratch";
import { setUpWorld } from "../../../test/support/world";
import { encodeHandshake, encodeRecords, KEEP_ALIVE } from "../../tracker/teltonika-frames";
import { readTraffic } from "../read-traffic";
import { replayTraffic } from "../replay-traffic";

const world = setUpWorld();
const handshake = encodeHandshake("350000000000014");
const frames = range(0, 10)
  .map(stepsFrom(Date.UTC(2015, 0)))
  .map(({ at, fix }) => encodeRecords([{ ...fix, atMs: Date.parse(at), kmh: 67, sats: 9 }]));
const CLEAN = [handshake, ...frames.slice(0, 6), KEEP_ALIVE, handshake, ...frames.slice(5)]
  .map((bytes) => `2015-01-01T00:20:00+00:00 ${bytes.toString("hex")}`)
  .join("\n");

async function read(content) {
  const file = join(await scratchFolder(), "drive.teltonika");
  await writeFile(file, content);
  return readTraffic(file);
}

test("old traffic with a reconnect and a repeat becomes one trip", async () => {
  const { trips, state } = await replayTraffic(await read(CLEAN), world, world.databaseUrl);
  expect(trips).toMatchObject([{ distanceKm: expect.closeTo(11.12, 1), maxKmh: 67 }]);
  expect(state).toMatchObject({ lat: 48.1, lon: 11 });
});

test("a file saved on Windows reads the same", async () => {
  const saved = `\uFEFF# My drive\n\n${CLEAN.toUpperCase()}\n`.replaceAll("\n", " \r\n");
  expect(await read(Buffer.from(saved, "utf16le"))).toEqual(await read(CLEAN));
});

test("a damaged line is named", async () => {
  await expect(read(`${CLEAN}0`)).rejects.toThrow("Line 15 must be a time and whole bytes in hex.");
  await expect(read(CLEAN.replace("8e01", "8e02"))).rejects.toThrow(
    "Line 2 has a broken frame: its checksum is wrong.",
  );
});
