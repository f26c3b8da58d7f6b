import { z } from "zod";
import { firmwareText } from "./text";

export const zoneIdSchema = firmwareText(64).min(1);

export const zoneKindSchema = z.enum([
  "door_fl",
  "door_fr",
  "door_rl",
  "door_rr",
  "side_door",
  "trunk",
  "hood",
  "window",
  "sunroof",
  "additional",
]);
export type ZoneKind = z.infer<typeof zoneKindSchema>;

export const zoneStateSchema = z.enum(["closed", "open", "triggered", "unknown"]);
export type ZoneState = z.infer<typeof zoneStateSchema>;

export const zoneSchema = z.object({
  id: z.string(),
  kind: zoneKindSchema,
  label: z.string().describe("As the installer named it. Empty when the unit gave none."),
  state: zoneStateSchema,
  guarded: z.boolean().describe("False for an additional zone that was switched off."),
});
export type Zone = z.infer<typeof zoneSchema>;

export function zonesBlockingArming(zones: readonly Zone[]): Zone[] {
  return zones.filter((zone) => zone.guarded && zone.state !== "closed");
}

export function additionalZonesOf(zones: readonly Zone[]): Zone[] {
  return zones.filter((zone) => zone.kind === "additional");
}
