import { type DemoUnit, setOff } from "../demo/demo-unit";
import { setGasLeak, setGasSensorFault, stopHeater } from "../unit/appliances";
import type { Board } from "../unit/board";
import { disturb, moveZone, pressFob } from "../unit/security";

export type Control = { group: string; label: string; isOn?: boolean; press(): void };

/** The console's buttons for one unit, as things stand. */
export function controlsOf(demo: DemoUnit): Control[] {
  const { unit } = demo;
  const { firmware, radio } = unit;
  const { reading, fittings } = firmware.board;
  const act = (change: (board: Board) => unknown) => () => firmware.act(change);
  const isFlat = Number(reading.batteryV) < 11.5;

  const zones = reading.zones.map(({ id, label, state }) => ({
    label,
    isOn: state !== "closed",
    press: act((board) => moveZone(board, id, state === "closed")),
  }));
  const vehicle = [
    { label: "Press the fob", press: act(pressFob) },
    { label: "Shake", press: act((board) => disturb(board, "shock")) },
    { label: "Jack up", press: act((board) => disturb(board, "tilt")) },
    fittings.hasGasSensor && {
      label: "Leak gas",
      isOn: reading.gasAlarm,
      press: act((board) => setGasLeak(board, !reading.gasAlarm)),
    },
    fittings.hasGasSensor && {
      label: "Break the gas sensor",
      isOn: reading.gasPpm === null,
      press: act((board) => setGasSensorFault(board, reading.gasPpm !== null)),
    },
    {
      label: "Flatten the battery",
      isOn: isFlat,
      press: act(() => Object.assign(reading, { batteryV: isFlat ? 12.7 : 11.2 })),
    },
    reading.heaterOn && {
      label: "Blow out the heater",
      press: act((board) => stopHeater(board, 521)),
    },
    {
      label: "Start a drive",
      isOn: unit.isMoving && reading.ignition,
      press: () => setOff(demo, "driven"),
    },
    {
      label: "Tow away",
      isOn: unit.isMoving && !reading.ignition,
      press: () => setOff(demo, "towed"),
    },
  ];
  const temper = (label: string, kind: typeof unit.temper) => ({
    label,
    isOn: unit.temper === kind,
    press() {
      unit.temper = unit.temper === kind ? "obeys" : kind;
    },
  });
  const link = [
    temper("Reject commands", "rejects"),
    temper("Ignore commands", "ignores"),
    {
      label: "Go offline",
      isOn: !radio.hasSignal,
      press: () => (radio.hasSignal ? radio.switchOff() : radio.switchOn()),
    },
  ];

  return Object.entries({ Open: zones, Vehicle: vehicle, Link: link }).flatMap(
    ([group, controls]) => controls.flatMap((control) => (control ? { group, ...control } : [])),
  );
}
