import type { User } from "./account";
import type { Command } from "./command";
import type { VehicleEvent } from "./event";
import type { Settings } from "./settings";
import type { VehicleState } from "./state";
import type { Vehicle } from "./vehicle";

/** What the server sends to an account's phones over socket.io. */
export type LiveMessages = {
  "state:update": (state: VehicleState) => void;
  "event:new": (event: VehicleEvent) => void;
  "command:update": (command: Command) => void;
  "settings:update": (settings: Settings) => void;
  /** A vehicle was added, or something other than its state has changed, such as its limits. */
  "vehicle:update": (vehicle: Vehicle) => void;
  /** For an owner and their managers: someone was invited, has joined, or has another time. */
  "grants:update": () => void;
  "profile:update": (user: User) => void;
  "vehicle:removed": (removed: { vehicleId: string }) => void;
};
