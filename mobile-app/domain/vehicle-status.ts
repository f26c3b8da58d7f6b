import {
  type AlarmCause,
  DAY_MS,
  isOffline,
  MINUTE_MS,
  type Vehicle,
  type VehicleState,
} from "@vanwarden/contract";

/** Why a state can't be taken for the present. */
export type Staleness = "new" | "unconfirmed" | "offline" | "contactLost";

export type ReportingVehicle = Pick<Vehicle, "state" | "capabilities">;

/** A vehicle's last state, and how far it can be trusted at `now`. */
export type VehicleStatus = ReportingVehicle &
  Pick<Vehicle, "openAlarm"> & {
    staleness: Staleness | null;
    now: number;
  };

/** A tracker that only reports when it moves is not offline for standing still. */
export function countsAsOffline({ state, capabilities }: ReportingVehicle, now: number): boolean {
  return state === null || (capabilities.staysConnected && isOffline(state, now));
}

/** Its silence raises no alarm, so after a day the owner should check that it still works. */
export function isLongQuiet({ state, staleness, now }: VehicleStatus): boolean {
  return state !== null && !staleness && now - Date.parse(state.reportedAt) > DAY_MS;
}

export function stalenessOf(
  vehicle: ReportingVehicle,
  now: number,
  phoneIsLive: boolean,
): Staleness | null {
  const { state } = vehicle;
  if (!state) return "new";
  if (!phoneIsLive) return "unconfirmed";
  if (countsAsOffline(vehicle, now)) return "offline";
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

/** Its unit says so now, or an alarm has not been closed. */
export function isInAlarm({ state, openAlarm }: Pick<Vehicle, "state" | "openAlarm">): boolean {
  return Boolean(openAlarm || state?.alarm);
}

/** What is going on comes before what is merely not closed. */
export function alarmCauseOf({
  state,
  openAlarm,
}: Pick<Vehicle, "state" | "openAlarm">): AlarmCause | null {
  return state?.alarmCause ?? openAlarm;
}

/** While its link for the police works. No message announces that one has run out. */
export function theftReportOf({ stolen }: Pick<Vehicle, "stolen">, now: number) {
  return stolen && now < Date.parse(stolen.expiresAt) ? stolen : null;
}
