import { expect, test } from "vitest";
import { SEND_WITHIN_MS } from "../push-sender";
import { createSendWindow } from "../send-window";

function settleOn(timeFor, { window = createSendWindow(), sentAny = true } = {}) {
  for (let round = 0; round < 10; round++)
    window.adjust({ inFlight: window.size(), tookMs: timeFor(window.size()), sentAny });
  return window;
}

test.each([
  ["sends 40 a second", (count) => count * 25, 40],
  ["sends 2 a second", (count) => count * 500, 8],
  ["answers at once", () => 2, 100],
  ["takes three seconds for any number", () => 3000, 100],
])("the window fits a relay that %s", (_, timeFor, size) => {
  expect(settleOn(timeFor).size()).toBe(size);
});

test("it narrows while the relay hangs, and widens again", () => {
  const window = settleOn(() => SEND_WITHIN_MS, { sentAny: false });
  expect(window.size()).toBe(6);
  expect(settleOn(() => 2, { window }).size()).toBe(100);
});

test("quick refusals don't widen it", () => {
  expect(settleOn(() => 2, { sentAny: false }).size()).toBe(createSendWindow().size());
});
