import {
  type Command,
  type CommandType,
  findRefusal,
  isOpenCommand,
  type VehicleState,
} from "@vanwarden/contract";
import type { KnownVehicle } from "./fleet";
import { sensedState } from "./vehicle-status";

/** Whether the vehicle is as the command wanted it, by whatever means. */
function isAchieved({ type, params }: Command, state: VehicleState): boolean {
  const zone = state.zones.find(({ id }) => id === params.zoneId);
  const achieved: Record<CommandType, boolean> = {
    arm: state.armMode === "armed",
    disarm: state.armMode === "disarmed",
    active_security: state.armMode === "active_security",
    stay_home: state.armMode === "stay_home",
    panic_on: state.panic,
    panic_off: !state.panic,
    heater_start: state.heaterOn,
    heater_stop: !state.heaterOn,
    zone_on: zone?.guarded === true,
    zone_off: zone?.guarded === false,
    gas_open: state.gasValveOpen === true,
    gas_close: state.gasValveOpen === false,
  };
  return achieved[type];
}

/** Whether a report since a command went wrong shows its aim reached, or its obstacle gone. */
export function isOutcomeOutdated(vehicle: KnownVehicle, heaterCutoffV: number): boolean {
  const { command } = vehicle;
  const reading = sensedState(vehicle.state);
  if (!command || isOpenCommand(command) || !reading) return false;
  if (reading.reportedAt <= (command.dispatchedAt ?? command.sentAt)) return false;
  if (isAchieved(command, reading)) return true;

  switch (command.error) {
    case "ignition_on":
      return !reading.ignition;
    case "battery_low":
    case "gas_alarm":
    case "on_ferry":
    case "in_workshop":
    case "zones_open":
      return (
        findRefusal(command, { fittings: vehicle, reading, heaterCutoffV })?.code !== command.error
      );
    default:
      return false;
  }
}
