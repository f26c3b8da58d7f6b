import { expect, test } from "vitest";
import { nextStart } from "../next-start";

const DAILY = {
  weekdays: [1, 2, 3, 4, 5, 6, 7],
  timeZone: "Europe/Berlin",
  until: "2028-01-01T00:00Z",
};

function startsAfter(after, schedule, count) {
  let ms = Date.parse(`${after}Z`);
  return Array.from({ length: count }, () => {
    ms &&= nextStart({ ...DAILY, ...schedule }, ms);
    return ms && new Date(ms).toISOString().slice(5, 16);
  });
}

test.each([
  [
    "Monday is 1 and Sunday 7",
    "2027-01-08T12:00",
    { time: "07:00", weekdays: [1, 7] },
    ["01-10T06:00", "01-11T06:00", "01-17T06:00"],
  ],
  [
    "one weekday comes again in a week",
    "2027-01-08T06:00",
    { time: "07:00", weekdays: [5] },
    ["01-15T06:00"],
  ],
  [
    "the weekday is the zone's",
    "2027-01-08T00:00",
    { time: "06:30", weekdays: [1], timeZone: "Pacific/Auckland" },
    ["01-10T17:30"],
  ],
  [
    "a zone may lie on the half hour, west of Greenwich",
    "2027-01-08T00:00",
    { time: "23:00", timeZone: "America/St_Johns" },
    ["01-08T02:30"],
  ],
  [
    "the time follows the clocks",
    "2027-03-27T00:00",
    { time: "07:00" },
    ["03-27T06:00", "03-28T05:00"],
  ],
  [
    "a skipped time starts an hour later",
    "2027-03-27T12:00",
    { time: "02:30" },
    ["03-28T01:30", "03-29T00:30"],
  ],
  [
    "a doubled time starts the first time only",
    "2027-10-30T12:00",
    { time: "02:30" },
    ["10-31T00:30", "11-01T01:30"],
  ],
  [
    "a time skipped before midnight starts after it",
    "2027-03-28T01:10",
    { time: "23:30", timeZone: "America/Nuuk" },
    ["03-28T01:30"],
  ],
  [
    "the end may be a start",
    "2027-01-08T12:00",
    { time: "07:00", until: "2027-01-09T06:00Z" },
    ["01-09T06:00", null],
  ],
])("%s", (_, after, schedule, starts) => {
  expect(startsAfter(after, schedule, starts.length)).toEqual(starts);
});
