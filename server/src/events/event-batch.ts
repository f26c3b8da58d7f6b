import type { AlarmCause, Coordinates, VehicleState } from "@vanwarden/contract";

export type NewEvent = AlarmCause & { commandId: string | null };

/** The events of one report, which share its position and snapshot. */
export type Incident = {
  userId: string;
  position: Coordinates | null;
  snapshot: VehicleState;
  events: NewEvent[];
};
