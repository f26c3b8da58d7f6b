import { type EventCode, MINUTE_MS, toInstant, voltageScale } from "@vanwarden/contract";
import type { Board } from "./board";

export function startHeater(board: Board, minutes: number, code: EventCode = 501): void {
  board.reading.heaterOn = true;
  board.reading.heaterEndsAt = toInstant(board.now() + minutes * MINUTE_MS);
  board.note(code);
}

export function stopHeater(board: Board, code: EventCode): void {
  board.reading.heaterOn = false;
  board.reading.heaterEndsAt = null;
  board.note(code);
}

export function superviseHeater(board: Board): void {
  const { heaterEndsAt, batteryV } = board.reading;
  if (heaterEndsAt === null) return;
  if (Date.parse(heaterEndsAt) <= board.now()) stopHeater(board, 503);
  else if (batteryV !== null && batteryV < board.settings.heaterCutoffV * voltageScale(batteryV))
    stopHeater(board, 523);
}

export function setValve(board: Board, open: boolean, code: EventCode): void {
  board.reading.gasValveOpen = open;
  board.note(code);
}

export function setGasSensorFault(board: Board, isFaulty: boolean): void {
  board.reading.gasPpm = isFaulty ? null : 0;
  board.note(isFaulty ? 632 : 635);
}

export function setGasLeak(board: Board, leaks: boolean): void {
  const { reading, fittings } = board;
  if (!fittings.hasGasSensor || reading.gasAlarm === leaks) return;
  reading.gasAlarm = leaks;
  reading.gasPpm = leaks ? 2400 : 0;
  board.note(leaks ? 601 : 611);
  if (leaks && reading.gasValveOpen) setValve(board, false, 622);
  if (leaks && reading.heaterOn) stopHeater(board, 531);
}
