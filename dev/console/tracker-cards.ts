import type { SetOff } from "../demo/demo-unit";
import { IO, WIRING } from "../tracker/installation";
import type { SimulatedOsmand } from "../tracker/simulated-osmand";
import type { SimulatedTeltonika } from "../tracker/simulated-teltonika";
import {
  batteryControl,
  type ConsoleCard,
  cabinControls,
  journeyControls,
  linkControls,
} from "./controls";

const CRITICAL_JAMMING = 2;

export function teltonikaCard(tracker: SimulatedTeltonika, setOff: SetOff): ConsoleCard {
  const { firmware, lastCommand } = tracker;
  const { vehicle } = firmware;
  const input = (label: string, io: number, level = 1) => ({
    label,
    isOn: firmware.isSet(io),
    press: () => firmware.set(io, firmware.isSet(io) ? 0 : level),
  });
  const output = (name: "siren" | "heater") => `${name} ${firmware.isSet(IO[name]) ? "ON" : "off"}`;

  return {
    kind: "Teltonika FMC130",
    status: [
      output("siren"),
      output("heater"),
      `${vehicle.batteryV?.toFixed(1)} V`,
      `${vehicle.interiorTempC?.toFixed(0)} °C`,
      lastCommand && `got “${lastCommand}”`,
    ],
    groups: {
      Open: WIRING.zones.map(({ label }) => ({
        label,
        isOn: firmware.isOpen(label),
        press: () => firmware.moveZone(label, !firmware.isOpen(label)),
      })),
      Vehicle: [
        input("Leak gas", IO.gasContact),
        batteryControl(vehicle, () => firmware.recordEverything()),
        ...cabinControls(vehicle, () => firmware.recordEverything()),
        input("Unplug", IO.unplugged),
        input("Jam GPS", IO.gnssJammed, CRITICAL_JAMMING),
        input("Report mobile jamming", IO.gsmJammed),
        { label: "Crash", press: () => firmware.recordEvent(IO.crash, 1) },
        ...journeyControls(tracker.isMoving, vehicle, setOff),
      ],
      Link: linkControls(tracker),
    },
  };
}

export function osmandCard(phone: SimulatedOsmand, setOff: SetOff): ConsoleCard {
  const toggleSignal = () => {
    phone.hasSignal = !phone.hasSignal;
  };
  return {
    kind: "Phone with OsmAnd",
    status: [phone.isMoving ? "moving" : "standing, so silent", `${phone.buffered.length} unsent`],
    groups: {
      Vehicle: [
        { label: "Start a drive", isOn: phone.isMoving, press: () => setOff("driven") },
        { label: "Board a ferry", press: () => setOff("ferried") },
      ],
      Link: [{ label: "Go offline", isOn: !phone.hasSignal, press: toggleSignal }],
    },
  };
}
