import { commandSeenBy } from "../access/as-seen-by";
import type { Handlers } from "../access/handlers";
import type { StepContext } from "../state/step-unit";
import { cancelCommand } from "./cancel-command";
import { readCommand } from "./command-store";
import { createCommand } from "./create-command";

export function commandRoutes(
  context: StepContext,
): Handlers<"sendCommand" | "readCommand" | "cancelCommand"> {
  const { db, clock } = context;
  return {
    sendCommand(call) {
      // Two people may choose the same key, and neither must get the other's command for it.
      const { idempotencyKey: key, userId, vehicle } = call;
      const idempotencyKey = key && vehicle.role !== "owner" ? `${userId} ${key}` : key;
      return createCommand(context, { ...call, idempotencyKey });
    },

    readCommand: async ({ id, vehicle }) =>
      commandSeenBy(await db.transaction((tx) => readCommand(tx, id, clock.now())), vehicle),

    cancelCommand: async (call) => commandSeenBy(await cancelCommand(context, call), call.vehicle),
  };
}
