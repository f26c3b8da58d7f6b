import { pino } from "pino";

/** A log to hand to a server, and the lines that it has been given. */
export function recordingLog(level = "trace") {
  const lines = [];
  return { lines, log: pino({ level }, { write: (line) => lines.push(line) }) };
}
