import type { Command } from "@vanwarden/contract";
import { readAudiences } from "../access/vehicle-access";
import type { Queryable } from "../platform/database/database";
import { type StepContext, stepUnit } from "../state/step-unit";
import { closesAlarms } from "../watch/open-alarm";

/** A guest's Disarm must not close a break-in from before their time, which they can't see. */
async function senderSince(tx: Queryable, { vehicleId, sentAt, sentBy }: Command) {
  const audiences = await readAudiences(tx, [vehicleId], Date.parse(sentAt));
  const sender = audiences.get(vehicleId)?.find(({ userId }) => userId === sentBy?.id);
  return sender ? sender.since : sentAt;
}

/** Tells the watch of a command that takes effect. Returns why a tracker's can't, if so. */
export async function applyCommand(
  tx: Queryable,
  context: StepContext,
  serial: string,
  command: Command,
): Promise<string | undefined> {
  const since = closesAlarms(command.type) ? await senderSince(tx, command) : null;
  return stepUnit(tx, context, serial, { kind: "command", command, since });
}
