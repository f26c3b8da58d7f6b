import { expect, test } from "vitest";
import { createLog } from "../../process/log";
import { createFindPlace } from "../find-place";
import { loadGazetteer } from "../gazetteer";

const log = createLog("silent");
const annecy = () => ({ name: "Annecy", lat: 45.9, lon: 6.12 });

test("an address gives the way from the nearest town, in both languages", () => {
  expect(createFindPlace(annecy, log)({ lat: 45.913, lon: 6.138 })).toEqual({
    town: "Annecy",
    en: "2 km NE of Annecy, France",
    de: "2 km NO von Annecy, Frankreich",
  });
});

test("the country is the vehicle's, even when the nearest town lies across a border", () => {
  expect(createFindPlace(annecy, log)({ lat: 46.2, lon: 6.14 }).en).toBe(
    "33 km N of Annecy, Switzerland",
  );
});

test("the bundled gazetteer knows towns in any script, and nothing in mid-ocean", async () => {
  const findPlace = createFindPlace(await loadGazetteer(), log);
  expect(findPlace({ lat: 69.649, lon: 18.955 }).en).toBe("Tromsø, Norway");
  expect(findPlace({ lat: -45, lon: -130 })).toBeNull();
});

test("a look-up that fails gives no address instead of an error", () => {
  const broken = () => {
    throw new Error("Broken index");
  };
  expect(createFindPlace(broken, log)({ lat: 48, lon: 11 })).toBeNull();
});
