import { z } from "zod";
import type { Language } from "./language";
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

const KIND_NAMES: Record<ZoneKind, Record<Language, string>> = {
  door_fl: { en: "Front left door", de: "Tür vorn links" },
  door_fr: { en: "Front right door", de: "Tür vorn rechts" },
  door_rl: { en: "Rear left door", de: "Tür hinten links" },
  door_rr: { en: "Rear right door", de: "Tür hinten rechts" },
  side_door: { en: "Side door", de: "Aufbautür" },
  trunk: { en: "Trunk", de: "Heckgarage" },
  hood: { en: "Hood", de: "Motorhaube" },
  window: { en: "Window", de: "Fenster" },
  sunroof: { en: "Sunroof", de: "Dachluke" },
  additional: { en: "Additional zone", de: "Zusatzzone" },
};

export type NamedZone = Pick<Zone, "kind" | "label">;

/** The installer's label, unless it only names the kind, as "Window 2" does: that we can translate. */
export function zoneName({ kind, label }: NamedZone, language: Language): string {
  const names = KIND_NAMES[kind];
  const given = label.trim();
  const words = given.replace(/ \d+$/, "");
  const isKindOnly = Object.values(names).some(
    (name) => name.toLowerCase() === words.toLowerCase(),
  );
  return given === "" || isKindOnly ? names[language] + given.slice(words.length) : given;
}

export function zonesBlockingArming(zones: readonly Zone[]): Zone[] {
  return zones.filter((zone) => zone.guarded && zone.state !== "closed");
}

export function additionalZonesOf(zones: readonly Zone[]): Zone[] {
  return zones.filter((zone) => zone.kind === "additional");
}
