import { pino } from "pino";

/** A log to hand to a server, and the lines that it has been given. */
export function recordingLog() {
  const lines = [];
  return { lines, log: pino({ level: "trace" }, { write: (line) => lines.push(line) }) };
}
