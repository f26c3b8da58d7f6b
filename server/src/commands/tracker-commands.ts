import { type Command, findRefusal } from "@vanwarden/contract";
import type { Queryable } from "../platform/database/database";
import { type StepContext, stepUnit } from "../state/step-unit";
import { lockUnits } from "../state/unit-records";
import type { OutputSwitch } from "../watch/tracker/equipment";
import { switchFor } from "../watch/tracker/switches";
import { applyCommand } from "./apply-command";
import { readOpenCommands } from "./command-store";
import { answerCommand } from "./dispatch";
import { readSituation } from "./situation";

async function finish(tx: Queryable, context: StepContext, serial: string, command: Command) {
  const error = await applyCommand(tx, context, serial, command);
  const status = error ? "failed" : "done";
  await answerCommand(tx, serial, { id: command.id, status, error }, context.clock.now());
}

/**
 * Does with a dispatched command what a native unit would: checks it against the present state, and
 * carries it out. Returns the switch instead, if the tracker must first confirm one.
 */
export function beginCommand(context: StepContext, serial: string, command: Command) {
  const { id, vehicleId } = command;
  return context.db.transaction(async (tx): Promise<OutputSwitch | null> => {
    await lockUnits(tx, [serial]);
    const now = context.clock.now();
    const [open] = await readOpenCommands(tx, "SELECT $1::uuid", vehicleId, now);
    if (open?.id !== id) return null;

    const error = findRefusal(command, await readSituation(tx, vehicleId))?.code;
    const change = switchFor(command);
    if (error) await answerCommand(tx, serial, { id, status: "failed", error }, now);
    else if (!change) await finish(tx, context, serial, command);
    else if (change.on) await stepUnit(tx, context, serial, { kind: "switching", change });
    return error ? null : change;
  });
}

/**
 * The output is switched, so the state follows even if the command has timed out meanwhile.
 * `toRenew` is its switch, if that found the output on already.
 */
export function confirmCommand(
  context: StepContext,
  serial: string,
  command: Command,
  toRenew: OutputSwitch | null,
) {
  return context.db.transaction(async (tx) => {
    await lockUnits(tx, [serial]);
    const [vehicle] = await tx.query("SELECT id FROM vehicles WHERE id = $1 AND NOT removed", [
      command.vehicleId,
    ]);
    if (!vehicle) return;
    await finish(tx, context, serial, command);
    if (toRenew) await stepUnit(tx, context, serial, { kind: "was_on_already", change: toRenew });
  });
}
