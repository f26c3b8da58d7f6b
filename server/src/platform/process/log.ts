import pg from "pg";
import { type Logger, pino } from "pino";

/** The database quotes the values that it refused, and those may be positions or secrets. */
export function describeError(error: unknown) {
  if (error instanceof pg.DatabaseError) {
    const { code, routine, table, constraint } = error;
    return { sqlState: code, routine, table, constraint };
  }
  return { stack: error instanceof Error ? error.stack : typeof error };
}

export function createLog(level: string): Logger {
  return pino({ level, serializers: { err: describeError } });
}
