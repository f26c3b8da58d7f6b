import type { VehicleState } from "@vanwarden/contract";
import type { EquippedVehicle } from "@/domain/abilities";
import type { Copy, CopyKey } from "@/i18n/copy";
import { withUnit } from "@/i18n/formats";
import { describeValve } from "../gas/gas-view";

/** The lines of an event's snapshot that this vehicle can vouch for. */
export function snapshotRows(copy: Copy, snapshot: VehicleState, vehicle: EquippedVehicle) {
  const { t, formats } = copy;
  const { measures, hasSiren } = vehicle.capabilities;
  const row = (label: CopyKey, value: string) => ({ label: t(label), value });
  const onOrOff = (isOn: boolean) => t(isOn ? "common.on" : "common.off");
  const gas = measures.includes("gasPpm")
    ? withUnit(formats.ppm(snapshot.gasPpm))
    : t(snapshot.gasAlarm ? "status.gas" : "gas.clear");

  return [
    row("sensors.mode", t(`modes.names.${snapshot.armMode}`)),
    row("status.alarm", onOrOff(snapshot.alarm)),
    hasSiren && row("status.panic", onOrOff(snapshot.panic)),
    measures.includes("ignition") && row("sensors.ignition", onOrOff(snapshot.ignition)),
    vehicle.heaterType !== "none" && row("heater.title", onOrOff(snapshot.heaterOn)),
    vehicle.hasGasSensor && row("gas.title", gas),
    snapshot.gasValveOpen !== null && row("gas.valve", describeValve(copy, snapshot.gasValveOpen)),
    measures.includes("gsmLevel") && row("sensors.gsm", `${snapshot.gsmLevel}/5`),
    measures.includes("gpsSats") && row("sensors.gps", formats.number(snapshot.gpsSats)),
  ].filter((each) => each !== false);
}
