import { expect, test } from "vitest";
import { readPosition } from "../read-position";
import { readRequest } from "../read-request";

const T = Date.UTC(2027, 0, 7, 10);
const read = (query, body = "") => readPosition(readRequest(query, body).positions[0], T + 5);

test.each([
  T / 1000,
  T,
  `${T / 1000}.0`,
  "2027-01-07T10:00:00Z",
  "2027-01-07T10:00:00.000z",
  "2027-01-07T11:00:00+01:00",
  "2027-01-07T11:00:00%2B0100",
  "2027-01-07T06:30:00-03:30",
  "2027-01-07%2010:00:00",
])("the timestamp %s is read", (timestamp) => {
  expect(read(`timestamp=${timestamp}`).claimedMs).toBe(T);
});

test.each([
  ["lat=48.1&lon=-11.5&speed=10&accuracy=7", { kmh: 18.5, accuracyM: 7 }],
  ["location=48.1,%20-11.5&hdop=1.2&speed=", { kmh: null, accuracyM: 6 }],
  ["lat=48,1&lon=-11,5&speed=-1&accuracy=0.0&valid=true", { kmh: null, accuracyM: 10 }],
])("%s is a fix", (query, rest) => {
  expect(read(query).fix).toEqual({ lat: 48.1, lon: -11.5, ...rest });
});

test.each([
  "",
  "lat=48",
  "lat=&lon=",
  "lat=NaN&lon=null",
  "lat=48&lon=11&valid=false",
  "lat=48&lon=11&valid=0",
])("'%s' is only a sign of life", (query) => {
  expect(read(query)).toEqual({ claimedMs: null, arrivedMs: T + 5, signals: {} });
});

test("JSON has its speed in metres a second, and -1 for none", () => {
  const json = (speed) =>
    JSON.stringify({ location: { coords: { latitude: 48, longitude: 11, speed } } });
  expect([read("", json(25)).fix.kmh, read("", json(-1)).fix.kmh]).toEqual([90, null]);
});

test("a placeholder that the sender did not fill in is named", () => {
  expect(() => read("lat={0}&lon=11")).toThrow("lat: must be a number of degrees");
  expect(() => read("timestamp=07.01.2027")).toThrow("timestamp: must be Unix time");
});
