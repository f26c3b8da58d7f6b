import { expect, test } from "vitest";
import { categoryOfCode, EVENT_CATALOGUE, EVENT_CATEGORIES, eventTitle, LANGUAGES } from "..";

const codes = Object.keys(EVENT_CATALOGUE).map(Number);

test("more than 100 event types cover every category", () => {
  expect(codes.length).toBeGreaterThan(100);
  expect(new Set(codes.map(categoryOfCode))).toEqual(new Set(EVENT_CATEGORIES));
});

test.each(LANGUAGES)("every type has its own title in %s", (language) => {
  expect(new Set(codes.map((code) => eventTitle(code, language))).size).toBe(codes.length);
});

test("an unknown code reads 'Service event #code'", () => {
  expect(eventTitle(4711, "en")).toBe("Service event #4711");
});
