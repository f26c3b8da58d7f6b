import { expect, test } from "vitest";
import { createLog } from "../../platform/process/log";
import { createFindPlace } from "../find-place";
import { loadGazetteer } from "../gazetteer";

const log = createLog("silent");
const annecy = () => ({ name: "Annecy", lat: 45.9, lon: 6.12, country: "FR", radiusKm: 1.8 });
const findPlace = createFindPlace(await loadGazetteer(), log);

test("an address gives the way from the nearest town, in both languages", () => {
  expect(createFindPlace(annecy, log)({ lat: 45.913, lon: 6.138 })).toEqual({
    town: "Annecy",
    country: "FR",
    en: "2 km NE of Annecy, France",
    de: "2 km NO von Annecy, Frankreich",
  });
});

test.each([
  [50.9413, 6.9583, "Köln, Germany"],
  [53.5527, 10.0067, "Hamburg, Germany"],
  [48.1851, 16.3767, "Vienna, Austria"],
  [48.8584, 2.2945, "Paris, France"],
  [52.5163, 13.3777, "Berlin, Germany"],
  [52.3989, 13.0657, "Potsdam, Germany"],
  [48.2603, 11.4342, "Dachau, Germany"],
])("a city names its districts, but not its neighbours: %d, %d is %s", (lat, lon, address) => {
  expect(findPlace({ lat, lon }).en).toBe(address);
});

test.each([
  [48.8597, -113.436, /of (North |South )?Browning, United States$/],
  [48.5725, 7.812, /^Kehl, Germany$/],
  [32.545, -117.03, /United States$/],
  [35.2923, -2.9381, /^Melilla, Spain$/],
  [65.848, 24.146, /^Tornio, Finland$/],
])("by a border, the town lies in the country that is named: %d, %d", (lat, lon, address) => {
  expect(findPlace({ lat, lon }).en).toMatch(address);
});

test("the bundled gazetteer knows towns in any script, and nothing in mid-ocean", () => {
  expect(findPlace({ lat: 69.649, lon: 18.955 }).en).toBe("Tromsø, Norway");
  expect(findPlace({ lat: -45, lon: -130 })).toBeNull();
});

test("a look-up that fails gives no address instead of an error", () => {
  const broken = () => {
    throw new Error("Broken index");
  };
  expect(createFindPlace(broken, log)({ lat: 48, lon: 11 })).toBeNull();
});
