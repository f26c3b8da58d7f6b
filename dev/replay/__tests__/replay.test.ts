import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { expect, test } from "vitest";
import { range, stepsFrom } from "../../../test/support/reports";
import { scratchFolder } from "../../../test/support/scratch";
import { setUpWorld } from "../../../test/support/world";
import { readDrive } from "../read-drive";
import { replay } from "../replay";

const world = setUpWorld();
const rows = range(0, 10)
  .map(stepsFrom(Date.UTC(2005, 0)))
  .map(({ at, fix }) => `${at.replace(".000", "")},${fix.lat},11,67,9`);
const CLEAN = ["t,lat,lon,kmh,sats", ...rows, "2005-01-01T00:11:00Z,48.11,11,,0"].join("\n");

async function read(text) {
  const file = join(await scratchFolder(), "drive.csv");
  await writeFile(file, text);
  return readDrive(file);
}

test("an old recording becomes a trip, and the stored position is its last fix", async () => {
  const { trips, state } = await replay(await read(CLEAN), world.url, world.databaseUrl);
  expect(trips).toMatchObject([{ distanceKm: expect.closeTo(11.12, 1), maxKmh: 67 }]);
  expect(state).toMatchObject({ lat: 48.1, lon: 11 });
});

test("a file saved by a German spreadsheet reads the same", async () => {
  const saved =
    `\uFEFFMy drive\n\n${CLEAN.toUpperCase().replaceAll(",", " ; ").replaceAll(".", ",")}\n;;;;\n`.replaceAll(
      "\n",
      "\r\n",
    );
  expect(await read(saved)).toEqual(await read(CLEAN));
});

test("a value that can't be read is named with its line", async () => {
  await expect(read("t,lat,lon\n\n01/02/2024 10:00,48,11")).rejects.toThrow(
    'Line 3: t is "01/02/2024 10:00"',
  );
});
