import type { Fix } from "../../geo/fix";
import { temporaryModeAt } from "../temporary/spells";
import { type Atlas, checkCountry } from "./countries";
import type { LimitCheck } from "./limit-check";
import { checkSpeed } from "./speed";

type Way = { from: Fix | null; travelled: Fix[]; ignition: boolean | undefined };

/** The limits that go by good fixes. */
export function checkTravel(check: LimitCheck, atlas: Atlas | null, way: Way): void {
  if (!check.limits) return;
  way.travelled.forEach((fix, index) => {
    // Ferry also serves for a car train, but must not hide a guest's speeding.
    const isCarried = !way.ignition && temporaryModeAt(check.memory, fix.t) === "ferry";
    checkSpeed(check, way.travelled[index - 1] ?? way.from, isCarried ? { ...fix, kmh: 0 } : fix);
    if (atlas) checkCountry(check, atlas, fix);
  });
}
