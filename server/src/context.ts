import type { Logger } from "pino";
import type { Database } from "./database/database";
import type { FindPlace } from "./places/find-place";

/** The one source of time: no deadline uses SQL's now(). */
export type Clock = { now(): number };

export type Context = {
  db: Database;
  clock: Clock;
  log: Logger;
  findPlace: FindPlace;
};
