import { expect, test } from "vitest";
import { checkServerAddress } from "../server-address";
import { parseAmount } from "../typed-amount";
import { parseDay, parseTimeOfDay } from "../typed-moment";

test.each(["2027-01-07", "7.1.2027", " 07. 01. 27 ", "7/1/2027"])(
  "%j is 7 January 2027",
  (text) => {
    expect(parseDay(text, false)).toEqual([2027, 0, 7]);
  },
);

test("slashes follow the locale's order, and dots never put the month first", () => {
  expect([parseDay("7/1/2027", true), parseDay("7.1.2027", true)]).toEqual([
    [2027, 6, 1],
    [2027, 0, 7],
  ]);
});

test.each(["", "31.2.2027", "7.13.2027", "0.1.2027", "7.1.202", "Tuesday"])(
  "%j is no day",
  (text) => {
    expect(parseDay(text, false)).toBeNull();
  },
);

test.each([
  ["14:05", [14, 5, 0]],
  ["1405", [14, 5, 0]],
  ["905", [9, 5, 0]],
  ["14.05 Uhr", [14, 5, 0]],
  ["14h05", [14, 5, 0]],
  ["14", [14, 0, 0]],
  ["2:05:30 PM", [14, 5, 30]],
  ["12:10 a.m.", [0, 10, 0]],
  ["24:00", null],
  ["14:5", null],
  ["14:05 pm", null],
  ["", null],
])("the time %j is %j", (text, time) => {
  expect(parseTimeOfDay(text)).toEqual(time);
});

test.each([
  ["100", 100],
  [" 12,5 ", 12.5],
  ["100 km/h", 100],
  [" ", undefined],
  ["1.000", null],
  ["fast", null],
])("the amount %j is %j", (text, amount) => {
  expect(parseAmount(text, { distanceIn: "km" })).toBe(amount);
});

test.each([
  ["50", "miles", 80.4672],
  ["50 km/h", "miles", 50],
  ["50 MPH", "km", 80.4672],
])("the amount %j, from someone who reads %s, is %d in metric", (text, distanceIn, amount) => {
  expect(parseAmount(text, { distanceIn })).toBeCloseTo(amount);
});

test("a release takes only an HTTPS server address", () => {
  expect(checkServerAddress(" https://van.example/ ", true)).toBe("https://van.example");
  expect(checkServerAddress("http://localhost:8081", false)).toBe("http://localhost:8081");
  for (const address of ["http://van.example", undefined])
    expect(() => checkServerAddress(address, true)).toThrow("HTTPS");
});
