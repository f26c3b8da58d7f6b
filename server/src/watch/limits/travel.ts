import type { Fix } from "../../geo/fix";
import { temporaryModeAt } from "../temporary/mode-at";
import { type Atlas, checkCountry } from "./countries";
import { checkLateFix, noteEndedEpisodes } from "./late-fixes";
import type { LimitCheck } from "./limit-check";
import { checkSpeed } from "./speed";

/** `from` was the newest fix before this report. */
type Way = { from: Fix | null; travelled: Fix[]; goodFix: Fix | null; ignition: boolean };

/** The limits that go by good fixes. */
export function checkTravel(check: LimitCheck, atlas: Atlas | null, way: Way): void {
  const { memory, limits } = check;
  if (!limits) return;
  const { from, travelled, goodFix, ignition } = way;
  // Ferry also serves for a car train, but must not hide a guest's speeding.
  const asDriven = (fix: Fix) =>
    !ignition && temporaryModeAt(memory, fix.t) === "ferry" ? { ...fix, kmh: 0 } : fix;

  const before = memory.episodes;
  travelled.forEach((fix, index) => {
    checkSpeed(check, travelled[index - 1] ?? from, asDriven(fix));
    checkCountry(check, atlas, fix);
  });
  noteEndedEpisodes(memory, before);

  if (!goodFix || !from || goodFix.t >= from.t) return;
  checkLateFix(check, goodFix, (past, name) =>
    name === "countries"
      ? checkCountry(past, atlas, goodFix)
      : checkSpeed(past, null, asDriven(goodFix)),
  );
}
