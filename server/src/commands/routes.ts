import type { Handlers } from "../access/handlers";
import type { Context } from "../platform/context";
import { Refusal } from "../platform/http/refusal";
import { advanceCommands, readCommand } from "./command-store";
import { createCommand } from "./create-command";

export function commandRoutes(
  context: Context,
): Handlers<"sendCommand" | "readCommand" | "cancelCommand"> {
  const { db, clock } = context;
  return {
    sendCommand: (call) => createCommand(context, call),

    readCommand: ({ id }) => db.transaction((tx) => readCommand(tx, id, clock.now())),

    cancelCommand: ({ id }) =>
      db.transaction(async (tx) => {
        await readCommand(tx, id, clock.now());
        const [cancelled] = await advanceCommands(
          tx,
          {
            set: "status = 'failed', error = 'cancelled'",
            where: "c.id = $1 AND c.dispatched_at IS NULL",
          },
          [id],
        );
        if (cancelled) return cancelled;
        throw new Refusal("not_cancellable", "The command has gone to the unit, or has ended.");
      }),
  };
}
