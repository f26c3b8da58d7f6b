import type { SetOff } from "../demo/demo-unit";
import { setGasLeak, setGasSensorFault, stopHeater } from "../unit/appliances";
import type { Board } from "../unit/board";
import { disturb, moveZone, pressFob } from "../unit/security";
import type { SimulatedUnit } from "../unit/simulated-unit";
import {
  batteryControl,
  type ConsoleCard,
  cabinControls,
  journeyControls,
  linkControls,
} from "./controls";

export function unitCard(unit: SimulatedUnit, setOff: SetOff): ConsoleCard {
  const { firmware } = unit;
  const { reading, fittings } = firmware.board;
  const { armMode, alarm, batteryV } = reading;
  const act = (change: (board: Board) => unknown) => () => firmware.act(change);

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
    batteryControl(
      reading,
      act(() => {}),
    ),
    ...cabinControls(reading, () => firmware.report(true)),
    reading.heaterOn && {
      label: "Blow out the heater",
      press: act((board) => stopHeater(board, 521)),
    },
    ...journeyControls(unit.isMoving, reading, setOff),
  ];
  return {
    kind: "Native unit",
    status: [
      armMode.replace("_", " "),
      alarm && "alarm",
      `${batteryV?.toFixed(1)} V`,
      `${reading.interiorTempC?.toFixed(0)} °C`,
    ],
    groups: { Open: zones, Vehicle: vehicle, Link: linkControls(unit) },
  };
}
