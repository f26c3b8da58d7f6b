import { SECOND_MS, toInstant, zoneName } from "@vanwarden/contract";
import type { Queryable } from "../../platform/database/database";
import { type IoValues, signalsOf } from "../../protocols/teltonika/interpret";
import { DETECTORS, IO, OUTPUT_IOS } from "../../protocols/teltonika/io-ids";
import { OUTPUTS, TEMPERATURES, type Wiring, zoneIdOf } from "../../protocols/teltonika/wiring";
import { findUnit } from "./find-unit";

type Meaning = [io: number | undefined, name: string, state: string];

function meaningsOf(values: IoValues, wiring: Wiring) {
  const signals = signalsOf(values, wiring);
  const wired: Meaning[] = [
    ...wiring.zones.map((zone): Meaning => {
      const state = signals.zonesOpen?.[zoneIdOf(zone)] ? "open" : "closed";
      return [zone.io, zoneName(zone, "en"), state];
    }),
    ...TEMPERATURES.map((name): Meaning => {
      const degrees = signals[`${name}TempC`];
      const state = degrees === null ? "probe error" : `${degrees} °C`;
      return [wiring.temperatures[name], `Temperature, ${name}`, state];
    }),
    ...OUTPUTS.map((name): Meaning => {
      const number = wiring.outputs[name] ?? 0;
      const state = signals.outputsOn?.[name] ? "on" : "off";
      return [OUTPUT_IOS[number - 1], `Output ${number}, ${name}`, state];
    }),
    [wiring.gasAlarm?.io, "Gas contact", signals.gas ? "alarm" : "quiet"],
  ];
  const builtIn: Meaning[] = [
    ...DETECTORS.map(
      ({ io, name, contact }): Meaning => [io, name, signals[contact] ? "yes" : "no"],
    ),
    [IO.supplyMv, "Supply", `${signals.batteryV} V`],
    [IO.supplyMvOfFt, "Supply", `${signals.batteryV} V`],
    [IO.gsmLevel, "Mobile signal", `${signals.gsmLevel} of 5`],
  ];
  return { wired, all: [...wired, ...builtIn] };
}

/** Lists what is wired but has never come too: the device has to be told to send it. */
function ioTable(values: IoValues, wiring: Wiring): string[] {
  const { wired, all } = meaningsOf(values, wiring);
  const ids = new Set([...values.keys(), ...wired.flatMap(([io]) => io ?? [])]);
  const row = (id: unknown, value: unknown, meaning: string) =>
    `${String(id).padEnd(7)}${String(value).padEnd(12)}${meaning}`.trimEnd();

  const rows = [...ids]
    .sort((a, b) => a - b)
    .map((id) => {
      const meanings = all
        .filter(([io]) => io === id)
        .map(([, name, state]) => `${name}: ${values.has(id) ? state : "never sent"}`);
      return row(id, values.get(id) ?? "-", meanings.join("; "));
    });
  return rows.length > 0 ? ["", row("IO", "Value", "Meaning"), ...rows] : [];
}

/** What an installer needs to know of a unit, which is never where it is. */
export async function showUnit(db: Queryable, typedSerial: string, now: number): Promise<string> {
  const unit = await findUnit(db, typedSerial);
  const { serial, protocol, hasOwner, heardMs } = unit;
  const agoS = Math.round((now - Number(heardMs)) / SECOND_MS);
  const lines = [
    `Serial: ${serial}`,
    `Protocol: ${protocol}`,
    `Added to an account: ${hasOwner ? "yes" : "no"}`,
    `Last contact: ${heardMs ? `${toInstant(heardMs)}, ${agoS} s ago` : "none on record"}`,
  ];
  if (unit.imei !== null) {
    lines.push(`IMEI: ${unit.imei}`, `May connect from: ${unit.allowedFrom.join(", ")}`);
    lines.push(...ioTable(new Map(unit.raw), unit.wiring));
  }
  return lines.join("\n");
}
