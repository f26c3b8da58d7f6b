import { type TemporaryModeKind, takesCommand, type VehicleState } from "@vanwarden/contract";
import { type EquippedVehicle, modesOf } from "./abilities";

/** The commands that Ferry or Workshop offers for this vehicle. The flame goes first. */
export function leavingSteps(
  kind: TemporaryModeKind,
  vehicle: EquippedVehicle,
  state: VehicleState,
) {
  const isFerry = kind === "ferry";
  const steps = [
    { type: "heater_stop", isDone: !state.heaterOn, applies: true },
    {
      type: "stay_home",
      isDone: state.armMode === "stay_home",
      applies: isFerry && modesOf(vehicle.capabilities).includes("stay_home"),
    },
    {
      type: "gas_close",
      isDone: !state.gasValveOpen,
      applies: isFerry && state.gasValveOpen !== null,
    },
  ] as const;
  return steps.filter(({ type, applies }) => applies && takesCommand(vehicle, type));
}
