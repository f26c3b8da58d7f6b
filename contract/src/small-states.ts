import type { VehicleState } from "./state";
import { toInstant } from "./time";

/** The numbers that differ from report to report, in the order in which a small state has them. */
export const MEASURED_FIELDS = [
  "lat",
  "lon",
  "accuracyM",
  "kmh",
  "engineTempC",
  "interiorTempC",
  "outsideTempC",
  "batteryV",
  "gsmLevel",
  "gpsSats",
  "gasPpm",
] as const satisfies (keyof VehicleState)[];

/** `key` is a hash of all other fields, so it never fits a state in which one of them differs. */
export type SmallState = [
  key: string,
  revision: number,
  reportedMs: number,
  fixMs: number | null,
  ...measured: (number | null)[],
];

/** How states come to a socket that has asked with `smallStates: true` beside its token. */
export type SmallStateMessages = {
  "state:update": (state: VehicleState, key?: string) => void;
  "state:small": (states: SmallState[]) => void;
};

export function toSmallState(state: VehicleState, key: string): SmallState {
  const { revision, reportedAt, fixAt } = state;
  const measured = MEASURED_FIELDS.map((field) => state[field]);
  return [key, revision, Date.parse(reportedAt), fixAt ? Date.parse(fixAt) : null, ...measured];
}

export function toWholeState(small: SmallState, base: VehicleState): VehicleState {
  const [, revision, reportedMs, fixMs, ...measured] = small;
  const fixAt = fixMs === null ? null : toInstant(fixMs);
  const state = { ...base, revision, reportedAt: toInstant(reportedMs), fixAt };
  const numbers: Record<(typeof MEASURED_FIELDS)[number], unknown> = state;
  for (const [index, field] of MEASURED_FIELDS.entries()) numbers[field] = measured[index];
  return state;
}

/** Listeners that hand on whole states. They build on what the socket has said, never on a fetched answer. */
export function createStateListeners(
  onState: (state: VehicleState) => void,
  onMissed: () => void,
): SmallStateMessages {
  const bases = new Map<string, VehicleState>();
  const keys = new Map<string, string>();

  return {
    "state:update"(state, key) {
      if (key) {
        bases.delete(keys.get(state.vehicleId) ?? key);
        keys.set(state.vehicleId, key);
        bases.set(key, state);
      }
      onState(state);
    },
    "state:small"(states) {
      for (const small of states) {
        const base = bases.get(small[0]);
        if (!base) return onMissed();
        onState(toWholeState(small, base));
      }
    },
  };
}
