import type { Logger } from "pino";
import type { Database } from "./database/database";

/** The one source of time: no deadline uses SQL's now(). */
export type Clock = { now(): number };

export type Context = { db: Database; clock: Clock; log: Logger };
