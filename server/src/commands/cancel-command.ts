import type { Call } from "../access/handlers";
import type { Context } from "../platform/context";
import type { Queryable } from "../platform/database/database";
import { Refusal } from "../platform/http/refusal";
import { advanceCommands, readCommand } from "./command-store";

// One that has gone to the unit may still run, so it ends as unconfirmed rather than as failed.
const CANCEL = {
  set: `status = CASE WHEN dispatched_at IS NULL THEN 'failed' ELSE 'timeout' END,
    error = CASE WHEN dispatched_at IS NULL THEN 'cancelled' ELSE 'abandoned' END`,
  where: "c.id = $1 AND (c.dispatched_at IS NULL OR $2)",
};

/** Ends a timer's start to make way for a person's command. */
export function displaceCommand(tx: Queryable, id: string) {
  return advanceCommands(tx, CANCEL, [id, true]);
}

export function cancelCommand({ db, clock }: Context, { id, query }: Call<"cancelCommand">) {
  const evenIfSent = query.evenIfSent === "true";
  return db.transaction(async (tx) => {
    // One whose time has run out keeps that as its end.
    await readCommand(tx, id, clock.now());
    const [cancelled] = await advanceCommands(tx, CANCEL, [id, evenIfSent]);
    if (cancelled) return cancelled;
    if (evenIfSent) return readCommand(tx, id, clock.now());
    throw new Refusal("not_cancellable", "The command has gone to the unit, or has ended.");
  });
}

/** One that has gone to the unit is left to its result. */
export function failUnsentCommandsOf(tx: Queryable, userId: string, vehicleIds: string[]) {
  const sql = {
    set: "status = 'failed', error = 'access_ended'",
    where: "c.sent_by = $1 AND c.vehicle_id = ANY($2) AND c.dispatched_at IS NULL",
  };
  return advanceCommands(tx, sql, [userId, vehicleIds]);
}
