import { DAY_MS, HOUR_MS, toInstant } from "@vanwarden/contract";
import { expect, test } from "vitest";
import { rentalFixtures } from "../../../test/fake-server/rental-fixtures";
import { toMomentText } from "../dates/moment-text";
import { readEntries } from "../rentals/rental-entries";
import { rentalMark } from "../rentals/rental-view";
import { statementText } from "../rentals/statement-view";
import { copy } from "./english";

const now = Date.UTC(2027, 5, 10, 12, 0, 37);
const rental = rentalFixtures("van", toInstant(now - DAY_MS), toInstant(now)).readRental;
const typed = (ms) => toMomentText(copy, ms);

const handOver = (edits, neighbours = []) =>
  readEntries(copy, { kind: "handOver", neighbours }, { reference: "B-1", ...edits }, now);

test.each(["1500", " 1.500 ", "1,500", "1 500 km", "1'500", "1500,0"])(
  "%j is 1,500 included kilometres",
  (includedKm) => expect(handOver({ includedKm }).change.includedKm).toBe(1500),
);

test("each wrong entry has its problem beside it", () => {
  const { problems } = handOver({
    reference: " ",
    includedKm: "plenty",
    dueAt: typed(now - HOUR_MS),
    returnedAt: typed(now + HOUR_MS),
  });
  expect(problems).toEqual({
    reference: expect.stringContaining("Enter a reference"),
    includedKm: expect.stringContaining("Enter a distance"),
    dueAt: { day: "This must lie after the hand-over." },
    returnedAt: { day: "This can't lie in the future." },
  });
});

test("no time of a past rental is guessed", () => {
  const task = { kind: "enterPast", neighbours: [] };
  const { problems } = readEntries(copy, task, { reference: "B-1" }, now);
  expect(Object.keys(problems)).toEqual(["startAt", "dueAt", "returnedAt"]);
});

test("a hand-over typed in the minute of the last return begins at that return", () => {
  expect(handOver({ startAt: typed(now) }, [rental]).change.startAt).toBe(rental.returnedAt);
  expect(handOver({ startAt: typed(now) }).change.startAt).toBe(toInstant(now - 37_000));
});

test("a correction sends only what was edited, and an emptied distance is unlimited", () => {
  const task = { kind: "correct", rental, neighbours: [] };
  expect(readEntries(copy, task, { includedKm: "" }, now).change).toEqual({ includedKm: null });
});

test("the mark turns amber at the due time", () => {
  const open = { ...rental, returnedAt: null };
  const marks = [-2 * DAY_MS, -1, 0].map((ms) => rentalMark(copy, open, now + ms));
  expect(marks).toMatchObject([
    { tone: "quiet", label: expect.stringMatching(/^Rented from /) },
    { tone: "quiet", label: expect.stringMatching(/^Rented until /) },
    { tone: "caution", label: expect.stringMatching(/^Overdue since /) },
  ]);
});

test("a shared statement carries its reservations", () => {
  const gaps = [{ from: rental.startAt, to: rental.dueAt }];
  const statement = { ...rental.statement, status: "awaiting_unit", gaps };
  const text = statementText(copy, { ...rental, statement }, { name: "Adria 3", plate: null });
  expect(text).toMatch(/^Statement: B-1042\nAdria 3\n/);
  expect(text).toMatch(/Driven: 42\.0\skm\nIncluded: 30\.0\skm\nExcess: 12\.0\skm/);
  expect(text).toMatch(/Over 130\skm\/h \(default\): Never\nCountries: France\nAlarms: None/);
  expect(text).toMatch(/not yet reported up to the return.*\n\nThe record has gaps/);

  const estimated = { ...rental, statement: { ...statement, status: "estimated" } };
  expect(statementText(copy, estimated, { name: "Adria 3" })).toMatch(
    /\(default\): Not known\n.*\n\nEstimated\. .*erased/s,
  );
});
