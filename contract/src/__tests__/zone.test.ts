import { expect, test } from "vitest";
import { zoneName } from "../zone";

test.each([
  ["side_door", "", "Side door", "Aufbautür"],
  ["side_door", "Side door", "Side door", "Aufbautür"],
  ["side_door", " SIDE DOOR ", "Side door", "Aufbautür"],
  ["side_door", "Aufbautür", "Side door", "Aufbautür"],
  ["window", "Window 2", "Window 2", "Fenster 2"],
  ["window", "Kitchen window", "Kitchen window", "Kitchen window"],
  ["additional", "Trunk", "Trunk", "Trunk"],
  ["additional", "7", "7", "7"],
])("a %s labelled '%s' is called '%s', and '%s' in German", (kind, label, en, de) => {
  expect([zoneName({ kind, label }, "en"), zoneName({ kind, label }, "de")]).toEqual([en, de]);
});
