import { expect, test } from "vitest";
import { arrangeFleet } from "../fleet/fleet-view";

const FLEET = [
  ["Schwarzwälder", "TÜ-AB 12"],
  ["Gruene Moewe", null],
  ["Søren", null],
  ["Laika Ecovip", null],
].map(([name, plate]) => ({ id: name, name, plate, alarm: false, offline: false }));

test.each([
  ["Schwarzwaelder", ["Schwarzwälder"]],
  ["Schwarzwalder", ["Schwarzwälder"]],
  ["SCHWARZWA\u0308LDER", ["Schwarzwälder"]],
  ["tue ab", ["Schwarzwälder"]],
  ["Grüne Möwe", ["Gruene Moewe"]],
  ["soeren", ["Søren"]],
  ["Sören", ["Søren"]],
  ["ecovip", ["Laika Ecovip"]],
  ["Schwarzwelder", []],
])("searching for %s finds %j", (typed, found) => {
  expect(arrangeFleet(FLEET, typed).all).toEqual(found);
});
