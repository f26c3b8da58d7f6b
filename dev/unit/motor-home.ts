import type { Fittings, Reading, Zone, ZoneKind } from "@vanwarden/contract";

export const FULLY_FITTED: Fittings = {
  hasGasSensor: true,
  hasOutsideTemp: true,
  heaterType: "original",
};

export function closedZone(id: string, kind: ZoneKind, label: string): Zone {
  return { id, kind, label, state: "closed", guarded: true };
}

export function parkedReading({ hasGasSensor, hasOutsideTemp }: Fittings = FULLY_FITTED): Reading {
  return {
    armMode: "disarmed",
    alarm: false,
    panic: false,
    ignition: false,
    engineTempC: 6,
    interiorTempC: 11,
    outsideTempC: hasOutsideTemp ? 4 : null,
    batteryV: 12.7,
    gsmLevel: 4,
    gpsSats: 9,
    heaterOn: false,
    heaterEndsAt: null,
    gasPpm: hasGasSensor ? 0 : null,
    gasAlarm: false,
    gasValveOpen: hasGasSensor ? false : null,
    zones: [
      closedZone("door_fl", "door_fl", "Front left door"),
      closedZone("door_fr", "door_fr", "Front right door"),
      closedZone("side_door", "side_door", "Side door"),
      closedZone("trunk", "trunk", "Trunk"),
      closedZone("hood", "hood", "Hood"),
      closedZone("window_1", "window", "Window 1"),
      closedZone("window_2", "window", "Window 2"),
      closedZone("sunroof", "sunroof", "Sunroof"),
      closedZone("bike_rack", "additional", "E-Bikes"),
    ],
  };
}
