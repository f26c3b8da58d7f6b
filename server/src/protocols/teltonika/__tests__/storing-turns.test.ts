import { setImmediate } from "node:timers/promises";
import { expect, test } from "vitest";
import { createStoringTurns } from "../storing-turns";
import { wiringSchema } from "../wiring";

test("neither a short frame nor a door in a long one waits for others' backlog", async () => {
  const inTurn = createStoringTurns();
  const wiring = wiringSchema.parse({ zones: [{ io: 2, kind: "side_door" }] });
  const arrivedMs = Date.UTC(2027, 0);
  const begun = [];
  const store = (name, length, record) =>
    inTurn({ records: Array(length).fill(record), wiring, arrivedMs }, () =>
      setImmediate(void begun.push(name)),
    );

  await Promise.all([
    ...Array.from({ length: 100 }, () => store("backlog", 20, { atMs: 0, cause: 0 })),
    store("old door", 20, { atMs: 0, cause: 2 }),
    store("door", 20, { atMs: arrivedMs, cause: 2 }),
    store("short", 1, { atMs: arrivedMs, cause: 0 }),
  ]);
  expect(begun.slice(16, 20)).toEqual(["short", "door", "old door", "backlog"]);
});
