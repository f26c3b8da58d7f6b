import { expect, onTestFinished, test, vi } from "vitest";
import { canWait, createPositionTurns } from "../position-turns";

const position = { type: "report", seq: 1, fix: { lat: 48, lon: 11, accuracyM: 6, kmh: 80 } };

test("only a mere position can wait, and not one in a quick row", () => {
  expect(canWait(JSON.stringify(position), 5000)).toBe(true);
  expect(canWait(JSON.stringify(position), 3)).toBe(false);
  const others = [
    { ...position, events: [{ code: 601 }] },
    { ...position, state: { armMode: "disarmed" } },
    { ...position, backlog: true },
    ...["hello", "receipt", "result", "settings_result"].map((type) => ({ type })),
  ];
  expect(others.filter((frame) => canWait(JSON.stringify(frame), 5000))).toEqual([]);
});

test("the first position goes at once, and those that follow go together", () => {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  const inTurn = createPositionTurns();
  const stored = [];
  const arrive = (name) => inTurn(() => stored.push(name));

  ["a", "b", "c"].forEach(arrive);
  expect(stored).toEqual(["a"]);
  vi.advanceTimersToNextTimer();
  arrive("d");
  expect(stored).toEqual(["a", "b", "c"]);
  vi.runAllTimers();
  arrive("e");
  expect(stored).toEqual(["a", "b", "c", "d", "e"]);
});
