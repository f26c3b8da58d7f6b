import type { Handlers } from "../access/handlers";
import type { StepContext } from "../state/step-unit";
import { readLimits, saveLimits } from "./save-limits";
import { endTemporaryMode, startTemporaryMode } from "./temporary-mode";

export function limitRoutes(
  context: StepContext,
): Handlers<"readLimits" | "saveLimits" | "startTemporaryMode" | "endTemporaryMode"> {
  return {
    readLimits: async ({ vehicle }) => (await readLimits(context.db, vehicle.id)).limits,
    saveLimits: ({ vehicle, body }) => saveLimits(context, vehicle, body),
    startTemporaryMode: ({ vehicle, body }) => startTemporaryMode(context, vehicle, body),
    endTemporaryMode: ({ vehicle }) => endTemporaryMode(context, vehicle),
  };
}
