import pg from "pg";

/** The database did not answer, or can't serve just now. The same work may succeed later. */
export class DatabaseUnavailable extends Error {
  constructor(readonly reason: string) {
    super(`The database is unavailable: ${reason}`);
  }
}

/** The database will never take these values, however often they are sent. */
export class BadData extends Error {}

export function reasonOf(error: unknown): string {
  if (error instanceof AggregateError) return reasonOf(error.errors[0]);
  return error instanceof Error ? error.message : String(error);
}

function hasSqlState(error: unknown, pattern: RegExp): boolean {
  return error instanceof pg.DatabaseError && pattern.test(error.code ?? "");
}

/** For errors from the driver: anything but the database's verdict on the statement itself. */
export function isOutage(error: unknown): boolean {
  return !(error instanceof pg.DatabaseError) || hasSqlState(error, /^(08|25|28|3D|53|55|57|58)/);
}

export function isOutOfConnections(error: unknown): boolean {
  return hasSqlState(error, /^53300/);
}

export function isBadData(error: unknown): boolean {
  return hasSqlState(error, /^(22|23502|23514|54)/);
}

export function isDuplicate(error: unknown): boolean {
  return hasSqlState(error, /^23505/);
}

export function isDeadlock(error: unknown): boolean {
  return hasSqlState(error, /^40P01/);
}
