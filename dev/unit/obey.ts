import { type CommandRequest, findRefusal } from "@vanwarden/contract";
import { setValve, startHeater, stopHeater } from "./appliances";
import type { Board } from "./board";
import { findZone, setMode } from "./security";

/** Runs a command, or returns why not. */
export function obey(board: Board, { type, params }: CommandRequest): string | undefined {
  const { fittings, reading, settings } = board;
  const refusal = findRefusal({ type, params }, { fittings, reading, ...settings });
  if (refusal) return refusal.code;

  switch (type) {
    case "arm":
      return setMode(board, "armed", 201);
    case "disarm":
      return setMode(board, "disarmed", 202);
    case "active_security":
      return setMode(board, type, 210);
    case "stay_home":
      return setMode(board, type, 211);
    case "panic_on":
    case "panic_off":
      reading.panic = type === "panic_on";
      return void board.note(reading.panic ? 701 : 702);
    case "heater_start":
      return void startHeater(board, params.minutes ?? settings.heaterDefaultMin);
    case "heater_stop":
      return void stopHeater(board, 502);
    case "gas_open":
      return void setValve(board, true, 620);
    case "gas_close":
      return void setValve(board, false, 621);
    case "zone_on":
    case "zone_off":
      Object.assign(findZone(board, params.zoneId) ?? {}, { guarded: type === "zone_on" });
      return void board.note(type === "zone_on" ? 240 : 241, { zoneId: params.zoneId });
  }
}
