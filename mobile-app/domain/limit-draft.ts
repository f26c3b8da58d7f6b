import {
  type Capabilities,
  changedLimits,
  DEFAULT_LIMITS,
  LIMIT_NAMES,
  type Limits,
  takesLimit,
} from "@vanwarden/contract";
import { pick } from "./edits";

/** What a limit starts at when it is switched on. */
export const SUGGESTED_LIMITS: Limits = {
  ...DEFAULT_LIMITS,
  interiorAboveC: 35,
  interiorBelowC: 5,
  speedAboveKmh: 120,
  silentForMin: 24 * 60,
  countries: [],
};

const PRESETS: { name: "pet" | "frost" | "lithium"; limits: Partial<Limits> }[] = [
  // A unit that is out of coverage can't tell of heat either.
  { name: "pet", limits: { interiorAboveC: 28, interiorBelowC: 8, silentForMin: 15 } },
  // A boiler's frost valve dumps its water at about 3 °C.
  { name: "frost", limits: { interiorBelowC: 4 } },
  // LiFePO4 holds its voltage until a fifth is left, and would be flat at the default.
  { name: "lithium", limits: { batteryBelowV: 12.8 } },
];

/** The presets that this unit can serve. `change` switches one on, or off again. */
export function presetsFor(capabilities: Capabilities, values: Limits) {
  return PRESETS.flatMap(({ name, limits }) => {
    const names = LIMIT_NAMES.filter((each) => each in limits);
    if (!names.every((each) => takesLimit(capabilities, each))) return [];
    const isOn = Object.keys(changedLimits(values, limits)).length === 0;
    return { name, isOn, change: isOn ? pick(DEFAULT_LIMITS, names) : limits };
  });
}

/** One that was set before its probe was unwired stays, so that it can be switched off. */
export function offeredLimits(capabilities: Capabilities, saved: Limits) {
  return LIMIT_NAMES.filter(
    (name) =>
      takesLimit(capabilities, name) ||
      (saved[name] !== null && saved[name] !== DEFAULT_LIMITS[name]),
  );
}
