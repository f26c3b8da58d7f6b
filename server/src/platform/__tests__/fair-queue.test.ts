import { setImmediate } from "node:timers/promises";
import { expect, test } from "vitest";
import { createFairQueue } from "../fair-queue";

test("parties take turns, however much one has asked for", async () => {
  const inTurn = createFairQueue(1);
  const order = [];
  await Promise.all(
    [..."aaaabbc"].map((party) => inTurn(party, () => setImmediate(order.push(party)))),
  );
  expect(order.join("")).toBe("abcabaa");
});

test("a party with 1,000 waiting is refused more, and nobody else is", async () => {
  const inTurn = createFairQueue(2);
  const never = () => new Promise(() => {});
  for (let n = 0; n <= 1000; n++) void inTurn("flood", never);
  await expect(inTurn("flood", never)).rejects.toMatchObject({ failure: { code: "rate_limited" } });
  expect(await inTurn("other", async () => "served")).toBe("served");
});
