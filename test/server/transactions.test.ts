import { afterAll, beforeAll, expect, test } from "vitest";
import { throwAwayDatabase } from "../../dev/tools/databases";
import { openDatabase } from "../../server/src/platform/database/database";
import { givenRows } from "../../server/src/platform/database/given-rows";

let database;
let db;
beforeAll(async () => {
  database = await throwAwayDatabase();
  db = openDatabase(database.url, 1);
  await db.query("CREATE TABLE numbers (n integer PRIMARY KEY)");
});
afterAll(() => db.close().then(database.drop));

const INSERT = "INSERT INTO numbers VALUES ($1)";

test.each(["execute", "query"])(
  "a failed statement that nobody waited for undoes its transaction, and is the cause given (%s next)",
  async (next) => {
    const attempt = db.transaction(async (tx) => {
      await tx.execute(INSERT, [1]);
      await tx.execute(INSERT, [1]);
      await tx[next](INSERT, [2]);
    });
    await expect(attempt).rejects.toThrow("duplicate key");
    expect(await db.query("TABLE numbers")).toEqual([]);
  },
);

test.each([[[null]], [[null, null]], [[{ text: 'a "line"\n\\n,{}' }, null, 0]]])(
  "given rows arrive as they were: %j",
  async (values) => {
    const given = givenRows({
      n: ["integer", ({ n }) => n],
      value: ["json", ({ value }) => (value === null ? null : JSON.stringify(value))],
    });
    const rows = values.map((value, n) => ({ n, value }));
    expect(await db.query(`SELECT * FROM ${given.table}`, given.parameters(rows))).toEqual(rows);
  },
);
