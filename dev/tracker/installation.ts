import type { Reading } from "@vanwarden/contract";

/** The IO ids that the simulated FMC130 sends. */
export const IO = {
  sideDoor: 2,
  gasContact: 3,
  gsmLevel: 21,
  outsideTemp: 25,
  supply: 66,
  gnssState: 69,
  interiorTemp: 72,
  cabDoors: 90,
  siren: 179,
  heater: 180,
  hdop: 182,
  ignition: 239,
  towing: 246,
  crash: 247,
  gsmJammed: 249,
  unplugged: 252,
  gnssJammed: 318,
  spareOutput: 380,
  rackMagnet: 10808,
} as const;

/** The IO ids of outputs 1 to 3. */
export const OUTPUT_IOS = [IO.siren, IO.heater, IO.spareOutput];

/** What an installer would put into its wiring file. */
export const WIRING = {
  zones: [
    { io: IO.cabDoors, mask: 0x100, kind: "door_fl", label: "Front left door", openWhen: 1 },
    { io: IO.cabDoors, mask: 0x200, kind: "door_fr", label: "Front right door", openWhen: 1 },
    { io: IO.sideDoor, kind: "side_door", label: "Side door", openWhen: 1 },
    { io: IO.rackMagnet, kind: "additional", label: "E-Bikes", openWhen: 0 },
  ],
  temperatures: { interior: IO.interiorTemp, outside: IO.outsideTemp },
  gasAlarm: { io: IO.gasContact, when: 1 },
  outputs: { siren: 1, heater: 2 },
};

/** The contacts of a closed and undisturbed vehicle. */
export const CONTACTS_AT_REST: Record<number, number> = {
  [IO.sideDoor]: 0,
  [IO.cabDoors]: 0,
  [IO.rackMagnet]: 1,
  [IO.gasContact]: 0,
  [IO.siren]: 0,
  [IO.heater]: 0,
};

/** What the tracker measures of a vehicle, in its own units. */
export function measuredIo(vehicle: Reading): Record<number, number> {
  return {
    [IO.ignition]: Number(vehicle.ignition),
    [IO.gsmLevel]: vehicle.gsmLevel,
    [IO.supply]: Number(vehicle.batteryV) * 1000,
    [IO.interiorTemp]: Number(vehicle.interiorTempC) * 10,
    [IO.outsideTemp]: Number(vehicle.outsideTempC) * 100,
  };
}
