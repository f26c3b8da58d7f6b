import type { Handlers } from "../access/handlers";
import type { Context } from "../platform/context";
import { cancelCommand } from "./cancel-command";
import { readCommand } from "./command-store";
import { createCommand } from "./create-command";

export function commandRoutes(
  context: Context,
): Handlers<"sendCommand" | "readCommand" | "cancelCommand"> {
  const { db, clock } = context;
  return {
    sendCommand: (call) => createCommand(context, call),

    readCommand: ({ id }) => db.transaction((tx) => readCommand(tx, id, clock.now())),

    cancelCommand: (call) => cancelCommand(context, call),
  };
}
