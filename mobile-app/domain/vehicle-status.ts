import { isOffline, MINUTE_MS, type VehicleState } from "@vanwarden/contract";

/** Why a state can't be taken for the present. */
export type Staleness = "new" | "unconfirmed" | "offline" | "contactLost";

/** A vehicle's last state, and how far it can be trusted at `now`. */
export type VehicleStatus = {
  state: VehicleState | null;
  staleness: Staleness | null;
  now: number;
};

export function stalenessOf(
  state: VehicleState | null,
  now: number,
  phoneIsLive: boolean,
): Staleness | null {
  if (!state) return "new";
  if (!phoneIsLive) return "unconfirmed";
  if (isOffline(state, now)) return "offline";
  return state.contactLost ? "contactLost" : null;
}

/** False where it is only this phone that is cut off. */
export function isUnitSilent(
  staleness: Staleness | null,
): staleness is Exclude<Staleness, "unconfirmed"> {
  return staleness !== null && staleness !== "unconfirmed";
}

export function isDriving({ kmh, fixAt }: VehicleState, now: number): boolean {
  return Number(kmh) >= 5 && fixAt !== null && now - Date.parse(fixAt) < MINUTE_MS;
}

export function positionOf({ lat, lon }: { lat: number | null; lon: number | null }) {
  return lat === null || lon === null ? null : { lat, lon };
}

/** Null for a unit that has sent only positions: the rest of its state is placeholders. */
export function sensedState(state: VehicleState | null): VehicleState | null {
  return state?.positionOnly ? null : state;
}
