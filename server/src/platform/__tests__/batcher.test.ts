import { setImmediate } from "node:timers/promises";
import { expect, test } from "vitest";
import { createBatcher } from "../database/batcher";

function stalledBatcher() {
  const commits = [];
  const submit = createBatcher({
    commit: (items) => new Promise((resolve) => commits.push({ items, end: () => resolve(items) })),
    isUrgent: (item) => item.startsWith("alarm"),
    maxWeight: 10,
    lanes: 1,
  });
  return { commits, submit };
}

test("an urgent item goes at once and alone, while every other lane is stalled", async () => {
  const { commits, submit } = stalledBatcher();
  submit(["first"]);
  await setImmediate();
  submit(["second"]);
  const alarm = submit(["alarm"]);
  expect(commits.map(({ items }) => items)).toEqual([["first"], ["alarm"]]);

  commits[1].end();
  expect(await alarm).toEqual(["alarm"]);
  await setImmediate();
  expect(commits).toHaveLength(2);
});

test("urgent items that keep coming starve no others", async () => {
  const { commits, submit } = stalledBatcher();
  for (const item of ["alarm 1", "position", "alarm 2"]) submit([item]);
  await setImmediate();
  expect(commits.map(({ items }) => items)).toEqual([["alarm 1"], ["alarm 2", "position"]]);
});
