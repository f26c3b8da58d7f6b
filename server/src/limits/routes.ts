import type { Handlers } from "../access/handlers";
import type { StepContext } from "../state/step-unit";
import { readLimits, saveLimits } from "./save-limits";

export function limitRoutes(context: StepContext): Handlers<"readLimits" | "saveLimits"> {
  return {
    readLimits: async ({ vehicle }) => (await readLimits(context.db, vehicle.id)).limits,
    saveLimits: ({ vehicle, body }) => saveLimits(context, vehicle, body),
  };
}
