import {
  COMMAND_TIMEOUT_MS,
  type Command,
  findRefusal,
  toInstant,
  type UnitFrame,
} from "@vanwarden/contract";
import { lockUnit } from "../access/vehicle-access";
import type { Context } from "../platform/context";
import { advanceCommands, failCommandsOfVehicles, readOpenCommands } from "./command-store";
import { readSituation } from "./situation";

const VEHICLE_OF_UNIT = "SELECT id FROM vehicles WHERE unit_serial = $1";

/** Lets a queued command go if the unit's fresh state takes it. Its 60 seconds start now. */
export async function releaseQueuedCommand({ db, clock }: Context, serial: string): Promise<void> {
  await db.transaction(async (tx) => {
    await lockUnit(tx, serial);
    const now = clock.now();
    const [command] = await readOpenCommands(tx, VEHICLE_OF_UNIT, serial, now);
    if (!command?.queued || command.dispatchedAt) return;

    const refusal = findRefusal(command, await readSituation(tx, command.vehicleId));
    if (refusal) return failCommandsOfVehicles(tx, [command.vehicleId], refusal.code);
    return advanceCommands(tx, { set: "dispatched_at = $2, expires_at = $3", where: "c.id = $1" }, [
      command.id,
      toInstant(now),
      toInstant(now + COMMAND_TIMEOUT_MS),
    ]);
  });
}

/** The command that may go to this unit now, marked as gone so that nobody withdraws it any more. */
export async function dispatchCommand({ db, clock }: Context, serial: string) {
  const sql = {
    set: "dispatched_at = coalesce(dispatched_at, $2)",
    where: "v.unit_serial = $1 AND expires_at > $2 AND (NOT queued OR dispatched_at IS NOT NULL)",
  };
  const [command] = await db.transaction((tx) =>
    advanceCommands(tx, sql, [serial, toInstant(clock.now())]),
  );
  return command;
}

type Answer = Extract<UnitFrame, { type: "receipt" | "result" }>;

function outcomeOf(answer: Answer): Pick<Command, "status" | "error"> {
  if (answer.type === "receipt") return { status: "delivered", error: null };
  return answer.ok
    ? { status: "done", error: null }
    : { status: "failed", error: answer.error || "rejected" };
}

export async function recordCommandAnswer({ db, clock }: Context, serial: string, answer: Answer) {
  const { status, error } = outcomeOf(answer);
  await db.transaction((tx) =>
    advanceCommands(
      tx,
      {
        set: "status = $3, error = $4",
        where: `c.id = $1 AND v.unit_serial = $2 AND c.status <> $3
          AND c.dispatched_at IS NOT NULL AND c.expires_at > $5`,
      },
      [answer.id, serial, status, error, toInstant(clock.now())],
    ),
  );
}
