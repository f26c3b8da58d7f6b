import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { parse } from "csv-parse/sync";
import { expect, test } from "vitest";
import { addVehicle } from "../support/accounts";
import { runAdmin } from "../support/admin";
import { scratchFolder } from "../support/scratch";
import { openTeltonikaLink } from "../support/trackers";
import { setUpWorld } from "../support/world";

const world = setUpWorld();
const admin = (...args) => runAdmin(world, ...args);
const IMEI = "350000000000006";
const DOOR = { io: 2, kind: "side_door" };

async function wiringOption(wiring) {
  const file = join(await scratchFolder(), "van.json");
  await writeFile(file, JSON.stringify(wiring));
  return `--wiring=${file}`;
}

test("a Teltonika is registered, checked before it has an owner, and changed while connected", async () => {
  const add = ["add-tracker", "--protocol=teltonika", `--imei=${IMEI}`];
  const csv = await admin(...add, await wiringOption({ zones: [DOOR], gasAlarm: { io: 3 } }));
  const [card] = parse(csv, { columns: true });
  expect(csv).toMatch(/^serial,pin,key\n\d{10},\d{4},$/);
  await expect(admin(...add)).rejects.toThrow(`already registered, with the serial ${card.serial}`);

  const link = await openTeltonikaLink(world, IMEI);
  await link.report({ lat: 48.123, io: { 2: 1, 9: 131, 205: 8767 } });
  const shown = await admin("show-unit", card.serial);
  expect(shown).toMatch(/Protocol: teltonika\n.*\d s ago\n/s);
  expect(shown).toMatch(/\n2 +1 +Side door: open\n3 +- +Gas contact: never sent\n9 +131$/);

  const vehicle = await addVehicle(await world.account(), card);
  await admin(
    "set-tracker",
    card.serial,
    await wiringOption({ zones: [{ ...DOOR, openWhen: 0 }] }),
  );
  await link.report({ io: { 2: 1 } });
  expect((await vehicle.state()).zones).toMatchObject([{ state: "closed" }]);

  expect(await admin("set-tracker", card.serial, "--from=10.64.0.0/16")).toContain("Side door");
  await link.closed;
  expect((await openTeltonikaLink(world, IMEI)).isAccepted).toBe(false);
});

test("an OsmAnd tracker gets a key, which works until it is reset", async () => {
  const [{ serial, key }] = parse(await admin("add-tracker", "--protocol=osmand"), {
    columns: true,
  });
  const statusWith = async (id) => (await fetch(`${world.url}/osmand?id=${id}`)).status;
  expect(await statusWith(key)).toBe(200);
  const newKey = await admin("reset-key", serial);
  expect([await statusWith(key), await statusWith(newKey)]).toEqual([401, 200]);
});
