import { readFile } from "node:fs/promises";
import pg from "pg";
import { expect, onTestFinished, test } from "vitest";
import { throwAwayDatabase } from "../../dev/tools/databases";
import { migrate } from "../../server/src/platform/database/migrate";
import released from "./formats/1.json";

test("stored events get their source, and commands their sender", async () => {
  const database = await throwAwayDatabase();
  const client = new pg.Client(database.url);
  await client.connect();
  onTestFinished(() => client.end().then(database.drop));
  await client.query(await readFile(new URL("formats/1.sql", import.meta.url), "utf8"));
  await client.query("RESET search_path");

  // The released command is the offline vehicle's.
  const { offline, driving } = released.vehicles;
  const add = (code, vehicle, commandId = null) =>
    client.query(
      `INSERT INTO events (id, vehicle_id, occurred_at, code, category, command_id, snapshot)
       VALUES (gen_random_uuid(), $1, $2, $3, 'security', $4, '{}')`,
      [vehicle.id, released.dumpedAt, code, commandId],
    );
  await add(151, offline);
  await add(201, offline, released.commandId);
  await add(202, driving, released.commandId);
  await add(204, offline, released.commandId);

  await migrate(database.url);
  const { rows } = await client.query({
    text: "SELECT code, source, email FROM events LEFT JOIN users ON users.id = by_id ORDER BY code",
    rowMode: "array",
  });
  expect(rows).toEqual([
    [101, "unit", null],
    [151, "server", null],
    [201, "command", released.email],
    [202, "unit", null],
    [204, "fob", null],
  ]);
});
