import type { AlertChoices, Command, Settings } from "@vanwarden/contract";
import { topic } from "../platform/bus/topic";

/** The settings without what is each person's own. */
export type SharedSettings = Omit<Settings, keyof AlertChoices>;

/** Commands and settings travel whole, so that phones see every step. The rest is read by its id. */
export type VehicleMessage =
  | [kind: "state" | "vehicle", vehicleId: string]
  | [kind: "event", vehicleId: string, eventId: string]
  | [kind: "command", vehicleId: string, command: Command]
  | [kind: "settings", vehicleId: string, settings: SharedSettings]
  | [kind: "access_changed", vehicleId: string, person: { userId: string }]
  // Its user is no longer in the vehicle's audience, so it names them and the command that it ended.
  | [kind: "access_ended", vehicleId: string, last: { userId: string; command?: Command }];

/** For the phones of whoever may see the vehicle when the message is delivered. */
export const toPhones = topic<VehicleMessage>("phones");

/** The vehicles whose state has changed by mere measurements, of which a phone needs only the newest. */
export const measured = topic<string[]>("measured");

export type UnitMessage =
  | [kind: "claimed" | "outgoing", serial: string]
  | [kind: "connected", serial: string, epoch: number];

/** For the process that holds a unit's connection. */
export const toUnit = topic<UnitMessage>("unit");

export const signedOut = topic<{ sessionId: string }>("signed_out");
