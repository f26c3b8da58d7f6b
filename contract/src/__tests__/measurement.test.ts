import { expect, test } from "vitest";
import { addressOf, conversionsOf, METRIC, measured } from "../measurement";

const IMPERIAL = { distanceIn: "miles", temperatureIn: "fahrenheit" };

test.each([
  ["km", 42.195, 26.2, "mi"],
  ["kmh", 113, 70, "mph"],
  ["metres", 500, 547, "yd"],
  ["celsius", 21, 70, "°F"],
  ["celsius", -17.9, 0, "°F"],
  ["celsius", -40, -40, "°F"],
])("%s %d reads %d %s", (kind, metric, value, symbol) => {
  expect(measured(kind, metric, IMPERIAL)).toEqual({ value, symbol });
});

test("miles leave the temperature in °C", () => {
  expect(measured("celsius", 21.44, { distanceIn: "miles" })).toEqual({
    value: 21.4,
    symbol: "°C",
  });
});

test("a whole number comes back as it was typed", () => {
  for (const { toMetric, fromMetric } of Object.values(conversionsOf(IMPERIAL)))
    for (let typed = 1; typed <= 200; typed++) expect(fromMetric(toMetric(typed))).toBe(typed);
});

test("only the distance in an address is converted", () => {
  const place = { town: "Km 12", en: "8 km N of Km 12, Peru", de: "1 km N von Km 12, Peru" };
  expect(addressOf(place, "en", IMPERIAL)).toBe("5 mi N of Km 12, Peru");
  expect(addressOf(place, "de", IMPERIAL)).toBe("1 mi N von Km 12, Peru");
  expect(addressOf(place, "en", METRIC)).toBe(place.en);
});
