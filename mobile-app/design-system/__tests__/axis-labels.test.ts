import { expect, test } from "vitest";
import { axisLabels } from "../molecules/chart-geometry";

test("a narrow axis gives up its middle label rather than overlap dates that show their year", () => {
  const anchorsFor = (text) => axisLabels(() => text, 32).map(({ anchor }) => anchor);
  expect(anchorsFor("24. Dez.")).toEqual(["start", "middle", "end"]);
  expect(anchorsFor("24. Dez. 2026")).toEqual(["start", "end"]);
});
