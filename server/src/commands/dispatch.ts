import {
  COMMAND_TIMEOUT_MS,
  type Command,
  findRefusal,
  toInstant,
  type UnitFrame,
} from "@vanwarden/contract";
import type { Context } from "../context";
import { lockUnit } from "../vehicles/ownership";
import { advanceCommands, failCommandsOfVehicles, readOpenCommands } from "./command-store";
import { readSituation } from "./situation";

const VEHICLE_OF_UNIT = "SELECT id FROM vehicles WHERE unit_serial = $1";

/**
 * The command that may go to this unit now, marked as gone so that nobody withdraws it any more.
 * A queued one waits for `stateIsFresh`, and must pass that state.
 */
export function dispatchCommand({ db, clock }: Context, serial: string, stateIsFresh: boolean) {
  return db.transaction(async (tx): Promise<Command | undefined> => {
    await lockUnit(tx, serial);
    const now = clock.now();
    const [command] = await readOpenCommands(tx, VEHICLE_OF_UNIT, serial, now);
    if (!command || command.dispatchedAt) return command;

    if (command.queued) {
      if (!stateIsFresh) return undefined;
      const refusal = findRefusal(command, await readSituation(tx, command.vehicleId));
      if (refusal) {
        await failCommandsOfVehicles(tx, [command.vehicleId], refusal.code);
        return undefined;
      }
    }
    const expiresAt = command.queued ? toInstant(now + COMMAND_TIMEOUT_MS) : command.expiresAt;
    const [dispatched] = await advanceCommands(
      tx,
      { set: "dispatched_at = $2, expires_at = $3", where: "c.id = $1" },
      [command.id, toInstant(now), expiresAt],
    );
    return dispatched;
  });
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
