import { COMMAND_TIMEOUT_MS, type Command, findRefusal, toInstant } from "@vanwarden/contract";
import { roleAt } from "../access/vehicle-access";
import type { Context } from "../platform/context";
import type { Queryable } from "../platform/database/database";
import type { StepContext } from "../state/step-unit";
import { lockUnits } from "../state/unit-records";
import { closesAlarms } from "../watch/open-alarm";
import { applyCommand } from "./apply-command";
import {
  advanceCommands,
  failCommandsOfVehicles,
  isInTime,
  readOpenCommands,
} from "./command-store";
import { readSituation } from "./situation";

const VEHICLE_OF_UNIT = "SELECT id FROM vehicles WHERE unit_serial = $1";

// A command from before senders were stored has none.
const SENDER_HAS_ACCESS = `(c.sent_by IS NULL OR c.sent_by = v.owner_id
  OR ${roleAt("$2", "c.sent_by", "c.vehicle_id")} IS NOT NULL)`;

/** Lets a queued command go once a fresh state has come that takes it. Its 60 seconds start then. */
async function releaseQueuedCommand(tx: Queryable, serial: string, stateMs: number, now: number) {
  await lockUnits(tx, [serial]);
  const [command] = await readOpenCommands(tx, VEHICLE_OF_UNIT, serial, now);
  if (!command?.queued || command.dispatchedAt || stateMs < Date.parse(command.sentAt)) return [];

  const refusal = findRefusal(command, await readSituation(tx, command.vehicleId));
  if (refusal) return failCommandsOfVehicles(tx, [command.vehicleId], refusal.code).then(() => []);
  const sql = {
    set: "dispatched_at = $2, expires_at = $3",
    where: `c.id = $1 AND ${SENDER_HAS_ACCESS}`,
  };
  return advanceCommands(tx, sql, [
    command.id,
    toInstant(now),
    toInstant(now + COMMAND_TIMEOUT_MS),
  ]);
}

/**
 * The command that may go to this unit now, marked as gone so that nobody withdraws it any more.
 * `stateMs` is when its latest live state was stored. A timer's start never goes a second time.
 */
export function dispatchCommand({ db, clock }: Context, serial: string, stateMs: number) {
  const sql = {
    set: "dispatched_at = coalesce(dispatched_at, $2)",
    where: `v.unit_serial = $1 AND ${isInTime("$2")} AND (NOT queued OR dispatched_at IS NOT NULL)
      AND (NOT from_timer OR dispatched_at IS NULL) AND ${SENDER_HAS_ACCESS}`,
  };
  return db.transaction(async (tx): Promise<Command | undefined> => {
    const now = clock.now();
    const [command] = await advanceCommands(tx, sql, [serial, toInstant(now)]);
    return command ?? (await releaseQueuedCommand(tx, serial, stateMs, now))[0];
  });
}

export type CommandAnswer = { id: string; status: "delivered" | "done" | "failed"; error?: string };

export function answerCommand(
  tx: Queryable,
  serial: string,
  { id, status, error }: CommandAnswer,
  now: number,
) {
  const sql = {
    set: "status = $3, error = $4",
    where: `c.id = $1 AND v.unit_serial = $2 AND c.status <> $3
      AND c.dispatched_at IS NOT NULL AND ${isInTime("$5")}`,
  };
  return advanceCommands(tx, sql, [id, serial, status, error, toInstant(now)]);
}

export async function recordCommandAnswer(
  context: StepContext,
  serial: string,
  answer: CommandAnswer,
): Promise<void> {
  await context.db.transaction(async (tx) => {
    const isDone = answer.status === "done";
    // Whoever locks both takes the unit before its command.
    if (isDone) await lockUnits(tx, [serial]);
    const [command] = await answerCommand(tx, serial, answer, context.clock.now());
    if (isDone && command && closesAlarms(command.type))
      await applyCommand(tx, context, serial, command);
  });
}
