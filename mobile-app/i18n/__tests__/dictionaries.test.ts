import { expect, test } from "vitest";
import { createFormats, withUnit } from "../formats";
import { DICTIONARIES } from "../translator";

const placeholders = (entry) =>
  typeof entry === "string"
    ? entry.match(/{{\w+}}/g)?.sort()
    : Object.fromEntries(Object.entries(entry).map(([key, inner]) => [key, placeholders(inner)]));

test("German fills in the same values as English", () => {
  expect(placeholders(DICTIONARIES.de)).toEqual(placeholders(DICTIONARIES.en));
});

test("numbers and times follow the phone's locale and its 24-hour setting", () => {
  const evening = new Date(2027, 0, 7, 21, 5).getTime();
  expect(withUnit(createFormats("de", "de-DE", null, "UTC").km(1234.56))).toBe("1.234,6\u00a0km");
  expect(createFormats("en", "en-US", null, "UTC").time(evening)).toMatch(/^9:05\sPM$/);
  expect(createFormats("en", "en-US", true, "UTC").time(evening)).toBe("21:05");
  expect(createFormats("en", "en-GB", null, "UTC").celsius(-0.04).value).toBe("0");
});
