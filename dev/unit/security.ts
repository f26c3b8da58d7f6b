import { type ArmMode, type EventCode, type Zone, zoneEventCodes } from "@vanwarden/contract";
import type { Board } from "./board";

export function findZone({ reading }: Board, id: string | undefined): Zone | undefined {
  return reading.zones.find((zone) => zone.id === id);
}

/** A zone left open by "Arm anyway" raises nothing until it has been shut and opened again. */
export function moveZone(board: Board, zoneId: string, open: boolean): void {
  const zone = findZone(board, zoneId);
  if (!zone || open === (zone.state !== "closed")) return;

  const codes = zoneEventCodes(zone.kind);
  if (open && zone.guarded && board.reading.armMode !== "disarmed") {
    zone.state = "triggered";
    board.reading.alarm = true;
    board.note(codes.alarm, { zoneId });
  } else {
    zone.state = open ? "open" : "closed";
    board.note(open ? codes.opened : codes.closed, { zoneId });
  }
}

/** Returns why it is refused, if it is. */
export function setMode(board: Board, mode: ArmMode, code: EventCode): string | undefined {
  const { reading } = board;
  if (mode !== "disarmed" && mode !== reading.armMode && reading.ignition) {
    board.note(213);
    return "ignition_on";
  }
  reading.armMode = mode;
  reading.alarm = false;
  for (const zone of reading.zones) if (zone.state === "triggered") zone.state = "open";
  board.note(code);
}

export function pressFob(board: Board): void {
  if (board.reading.armMode === "disarmed") setMode(board, "armed", 203);
  else setMode(board, "disarmed", 204);
}

/** People move about inside in Stay Home, so shock and tilt are off. */
export function disturb(board: Board, sensor: "shock" | "tilt"): void {
  const { reading } = board;
  if (reading.armMode !== "armed" && reading.armMode !== "active_security") return;
  reading.alarm = true;
  board.note(sensor === "shock" ? 120 : 121);
}

export function setIgnition(board: Board, on: boolean): void {
  const { reading } = board;
  if (reading.ignition === on) return;
  reading.ignition = on;
  board.note(on ? 401 : 402);
  if (on && reading.armMode !== "disarmed") {
    reading.alarm = true;
    board.note(107);
  }
}
