import { DAY_MS, limitsSchema, MINUTE_MS } from "@vanwarden/contract";
import { describe, expect, test } from "vitest";
import { atlas } from "../../geo/atlas";
import { PHONE, trackedVan } from "./tracked-van";
import { watchedVan } from "./watched-van";

const [MUNICH, INNSBRUCK, VERONA] = [
  [48.14, 11.58],
  [47.26, 11.39],
  [45.44, 10.99],
];

function allowedIn(countries, van = watchedVan()) {
  van.atlas = atlas;
  van.setLimits({ countries });
  function visit([lat, lon, kmh = 30], fixes = 3, accuracyM = 5) {
    van.now += 2 * DAY_MS;
    return Array.from({ length: fixes }, () => {
      const fix = { lat, lon, kmh, accuracyM };
      return van.tracker ? van.send({ fix }).events[0] : van.report({ fix }, MINUTE_MS).events;
    }).flatMap((batch) => batch?.events.map(({ detail }) => detail.country) ?? []);
  }
  return { van, visit };
}

test.each([
  ["native unit", watchedVan],
  ["tracker", trackedVan],
  ["phone", () => trackedVan(PHONE)],
])(
  "a %s that leaves alerts after three good fixes, and again only after it was back",
  (_, newVan) => {
    const { van, visit } = allowedIn(["DE"], newVan());
    expect(
      [visit(INNSBRUCK, 2), visit(MUNICH, 1), visit(INNSBRUCK, 5, 500), visit(INNSBRUCK, 2)].flat(),
    ).toEqual([]);
    expect(visit(INNSBRUCK, 1)).toEqual(["AT"]);
    expect([visit(VERONA), visit(MUNICH, 1), visit(INNSBRUCK)].flat()).toEqual([]);
    expect(van.shown().exceeded).toEqual(["countries"]);
    expect(visit(MUNICH)).toEqual([]);
    expect(van.shown().exceeded).toBeUndefined();
    expect(visit(VERONA)).toEqual(["IT"]);
  },
);

test.each([
  ["the Rhine's French bank at Kehl", "DE", 48.574, 7.795],
  ["the Dutch side of the street in Herzogenrath", "DE", 50.856, 6.07],
  ["the Rossfeld road, along the Austrian ridge", "DE", 47.624, 13.093],
  ["the Swiss road to the exclave of Büsingen", "DE", 47.695, 8.66],
  ["the French road to the exclave of Llívia", "ES", 42.45, 1.955],
  ["Llívia itself", "FR", 42.464, 1.98],
  ["Campione d'Italia", "CH", 45.968, 8.971],
  ["Baarle-Hertog", "NL", 51.44, 4.93],
  ["the Vatican", "IT", 41.903, 12.453],
  ["Monaco", "FR", 43.738, 7.424],
  ["Nuijamaa, which the borders put into Russia", "FI", 60.96, 28.551],
  ["Tenerife", "ES", 28.3, -16.6],
  ["Åland", "FI", 60.2, 19.94],
  ["Corsica", "FR", 42.3, 9.15],
  ["the Kiel to Oslo ferry in the Great Belt", "DE NO", 55.45, 10.9],
  ["that ferry in the Kattegat", "DE NO", 56.8, 11.9],
  ["the Ancona to Patras ferry off Croatia", "IT GR", 42.5, 16.2],
  ["that ferry between Corfu and Albania", "IT GR", 39.85, 19.95],
  ["the Travemünde to Helsinki ferry off Latvia", "DE FI", 57, 19.8],
  ["the Barcelona to Rome ferry off Corsica", "ES IT", 41.32, 9.2],
  ["the Bay of Biscay", "ES IE", 45.5, -5],
])("%s never alerts with %s allowed", (_, countries, lat, lon) => {
  const { visit } = allowedIn(countries.split(" "));
  expect([visit([lat, lon]), visit([lat, lon, 0])].flat()).toEqual([]);
});

test.each([
  ["Salzburg", "DE", "AT", 47.8, 13.05],
  ["Vaduz's mountains", "DE", "LI", 47.12, 9.57],
  ["Andorra", "FR ES", "AD", 42.54, 1.58],
  ["Pristina", "RS", "XK", 42.66, 21.16],
  ["the fells of Finnmark", "SE FI", "NO", 69.6, 24],
  ["a car park on Split's seafront", "IT", "HR", 43.507, 16.44, 0],
  ["Tangier", "ES", "MA", 35.75, -5.83],
  ["Tenerife", "PT", "ES", 28.3, -16.6],
  ["Copenhagen", "FO", "DK", 55.68, 12.5],
])("%s alerts with %s allowed, as %s", (_, countries, country, ...point) => {
  expect(allowedIn(countries.split(" ")).visit(point)).toEqual([country]);
});

test("country codes are taken as people type them", () => {
  const parse = (codes) => limitsSchema.shape.countries.safeParse(codes).data;
  expect(parse([" de", "At", "DE", "uk"])).toEqual(["DE", "AT", "GB"]);
  expect([["D"], ["DEU"], ["EU"], ["XX"]].map(parse)).toEqual(Array(4).fill(undefined));
});

describe.each([
  ["native unit", watchedVan, [1, 2, 3, 4, 5, 6, 7]],
  ["tracker that sends the newest first", trackedVan, [7, 6, 5, 4, 3, 2, 1]],
])("backlog from abroad, behind a newer fix of a %s,", (_, newVan, minutes) => {
  function backlogOf(van) {
    const [[lat, lon], startMs] = [INNSBRUCK, van.now - DAY_MS];
    van.news();
    for (const minute of minutes) {
      const past = {
        fix: { lat, lon, kmh: 0, accuracyM: 5 },
        agoMs: van.now - startMs - minute * MINUTE_MS,
      };
      if (van.tracker) van.send(past);
      else van.report({ ...past, isBacklog: true });
    }
    return van.news();
  }

  test("alerts once, and leaves a vehicle that is back unmarked", () => {
    const { van, visit } = allowedIn(["DE"], newVan());
    visit(MUNICH);
    expect([backlogOf(van), van.shown().exceeded, van.state.memory.lateRuns]).toEqual([
      [366],
      undefined,
      undefined,
    ]);
  });

  test("is one episode with the live fixes that follow", () => {
    const { van, visit } = allowedIn(["DE"], newVan());
    expect([visit(VERONA, 1), backlogOf(van), visit(VERONA)]).toEqual([[], [366], []]);
  });

  test("does not repeat an episode that is over", () => {
    const { van, visit } = allowedIn(["DE"], newVan());
    expect([visit(VERONA), visit(MUNICH), backlogOf(van)]).toEqual([["IT"], [], []]);
  });
});
