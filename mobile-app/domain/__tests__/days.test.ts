import { afterAll, beforeEach, expect, test, vi } from "vitest";
import { toTimeRange } from "../days";
import { matchesFilter, withEvent } from "../event-pages";
import { momentsAt } from "../typed-moment";

const waitAMinute = () => void vi.setSystemTime(Date.now() + 60_000);

beforeEach(() => {
  vi.stubEnv("TZ", "Europe/Berlin");
  waitAMinute();
  return () => vi.unstubAllGlobals();
});
afterAll(() => void vi.useRealTimers());

/** As on Hermes: Intl follows the phone to its new zone, and Date stays in the one it started in. */
function travelTo(timeZone) {
  const { DateTimeFormat } = Intl;
  vi.stubGlobal("Intl", {
    DateTimeFormat: class extends DateTimeFormat {
      constructor(locale, options) {
        super(locale, { timeZone, ...options });
      }
    },
  });
  waitAMinute();
}

test("the day that the clocks go back has 25 hours, with its events in their true order", () => {
  const noon = new Date(2026, 9, 25, 12).getTime();
  const filter = toTimeRange({ first: noon, last: noon });
  expect(filter).toEqual({ from: "2026-10-24T22:00:00.000Z", to: "2026-10-25T23:00:00.000Z" });

  const events = ["01:30", "23:00", "22:30", "00:30"].map((id) => ({
    id,
    occurredAt: `2026-10-25T${id}:00.000Z`,
  }));
  const [{ items }] = events
    .filter((event) => matchesFilter(event, filter))
    .reduce(withEvent, [{ items: [], nextCursor: null }]);
  expect(items.map(({ id }) => id)).toEqual(["22:30", "01:30", "00:30"]);
});

test("a time that the clocks repeat is two moments, and one that they skip is none", () => {
  const at = (day) =>
    momentsAt(day, [2, 30, 0]).map((ms) => new Date(ms).toISOString().slice(11, 16));
  expect([at([2026, 9, 25]), at([2026, 2, 29]), at([2026, 0, 1])]).toEqual([
    ["00:30", "01:30"],
    [],
    ["01:30"],
  ]);
});

test("days and typed times follow the phone into another time zone", () => {
  const at = Date.parse("2026-07-01T22:30Z");
  expect(toTimeRange({ first: at, last: at }).from).toBe("2026-07-01T22:00:00.000Z");

  travelTo("Europe/Lisbon");
  expect(toTimeRange({ first: at, last: at }).from).toBe("2026-06-30T23:00:00.000Z");
  expect(momentsAt([2026, 6, 1], [23, 30, 0])).toEqual([at]);
});

test("a day whose midnight the clocks skip starts at one", () => {
  travelTo("Atlantic/Azores");
  const at = Date.parse("2026-03-29T12:00Z");
  expect(toTimeRange({ first: at, last: at })).toEqual({
    from: "2026-03-29T01:00:00.000Z",
    to: "2026-03-30T00:00:00.000Z",
  });
});
