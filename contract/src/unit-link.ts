import { z } from "zod";
import type { CommandParams, CommandType } from "./command";
import type { UnitSettings } from "./settings";
import { firmwareText } from "./text";
import { reportSchema } from "./unit-report";
import { heaterTypeSchema } from "./vehicle";

export const UNIT_LINK_PATH = "/unit";
export const MAX_FRAME_BYTES = 64 * 1024;
export const MAX_UNACKNOWLEDGED = 500;

export const unitFrameSchema = z.discriminatedUnion("type", [
  reportSchema,
  z.object({
    type: z.literal("hello"),
    hasGasSensor: z.boolean().catch(false),
    hasOutsideTemp: z.boolean().catch(false),
    heaterType: heaterTypeSchema.catch("none"),
  }),
  z.object({ type: z.literal("receipt"), id: z.uuid() }),
  z.object({
    type: z.literal("result"),
    id: z.uuid(),
    ok: z.boolean(),
    error: firmwareText(200).optional().catch(undefined),
  }),
  z.object({ type: z.literal("settings_result"), version: z.int32(), ok: z.boolean() }),
]);
/** What a unit sends. */
export type UnitFrame = z.infer<typeof unitFrameSchema>;

/** What the server sends to a unit. */
export type ServerFrame =
  | { type: "welcome"; lastSeq: number; time: string }
  | { type: "poll" }
  | { type: "ack"; seq: number }
  | { type: "refused"; seq: number | null; reason: string }
  | { type: "command"; id: string; command: CommandType; params: CommandParams; expiresAt: string }
  | ({ type: "settings"; version: number } & UnitSettings);
