import { type Reading, SECOND_MS } from "@vanwarden/contract";
import type { SetOff } from "../demo/demo-unit";
import type { SimulatedTeltonika } from "../tracker/simulated-teltonika";
import type { SimulatedUnit, Temper } from "../unit/simulated-unit";

type Control = { label: string; isOn?: boolean; press(): void };

/** What the console shows of one device, as things stand. What is false is left out. */
export type ConsoleCard = {
  kind: string;
  status: (string | false | undefined)[];
  groups: Record<string, (Control | false)[]>;
};

export function batteryControl(reading: Reading, report: () => void): Control {
  const isFlat = Number(reading.batteryV) < 11.5;
  return {
    label: "Flatten the battery",
    isOn: isFlat,
    press() {
      reading.batteryV = isFlat ? 12.7 : 11.2;
      report();
    },
  };
}

export function cabinControls(reading: Reading, report: () => void): Control[] {
  const control = (label: string, isOn: boolean, celsius: number) => ({
    label,
    isOn,
    press() {
      reading.interiorTempC = isOn ? 18 : celsius;
      // A limit takes two readings, and the next regular one may be minutes away.
      report();
      setTimeout(report, SECOND_MS);
    },
  });
  const celsius = Number(reading.interiorTempC);
  return [control("Heat the cabin", celsius > 35, 46), control("Chill the cabin", celsius < 0, -6)];
}

export function journeyControls(
  isMoving: boolean,
  { ignition }: Reading,
  setOff: SetOff,
): Control[] {
  return [
    { label: "Start a drive", isOn: isMoving && ignition, press: () => setOff("driven") },
    { label: "Tow away", isOn: isMoving && !ignition, press: () => setOff("towed") },
    { label: "Board a ferry", press: () => setOff("ferried") },
  ];
}

export function linkControls(unit: SimulatedUnit | SimulatedTeltonika): Control[] {
  const { radio } = unit;
  const temper = (label: string, kind: Temper) => ({
    label,
    isOn: unit.temper === kind,
    press() {
      unit.temper = unit.temper === kind ? "obeys" : kind;
    },
  });
  return [
    temper("Reject commands", "rejects"),
    temper("Ignore commands", "ignores"),
    {
      label: "Go offline",
      isOn: !radio.hasSignal,
      press: () => (radio.hasSignal ? radio.switchOff() : radio.switchOn()),
    },
  ];
}
