import { type Command, type HeaterTimer, toInstant } from "@vanwarden/contract";
import { insertCommand } from "../commands/command-store";
import { announceCommand, newCommand } from "../commands/create-command";
import type { Queryable } from "../platform/database/database";

/** The commands that are open, or were sent since a start became due. */
export function readOtherCommands(tx: Queryable, vehicleId: string, dueAt: string, now: number) {
  return tx.query<Pick<Command, "type" | "status" | "fromTimer">>(
    `SELECT type, status, from_timer AS "fromTimer" FROM commands
     WHERE vehicle_id = $1 AND (open OR sent_at BETWEEN $2 AND $3)`,
    [vehicleId, dueAt, toInstant(now)],
  );
}

/** The unit drops it after `latestMs`. Returns its id. */
export async function sendStart(
  tx: Queryable,
  serial: string,
  { vehicleId, minutes, setBy }: Pick<HeaterTimer, "vehicleId" | "minutes" | "setBy">,
  latestMs: number,
  now: number,
): Promise<string> {
  const start = newCommand(vehicleId, { type: "heater_start", params: { minutes } }, false, now);
  const command = await insertCommand(tx, {
    ...start,
    expiresAt: toInstant(Math.min(Date.parse(start.expiresAt), latestMs)),
    senderId: setBy.id,
    fromTimer: true,
  });
  await announceCommand(tx, serial, command);
  return command.id;
}
