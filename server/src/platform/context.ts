import { MINUTE_MS } from "@vanwarden/contract";
import type { Logger } from "pino";
import type { Database } from "./database/database";

/** The one source of time: no deadline uses SQL's now(). */
export type Clock = { now(): number };

/** A stored time that lies further ahead than this was written while a clock was wrong. */
export const CLOCKS_DIFFER_MS = MINUTE_MS;

export type Context = { db: Database; clock: Clock; log: Logger };
