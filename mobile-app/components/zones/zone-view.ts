import { type Zone, type ZoneKind, type ZoneState, zoneName } from "@vanwarden/contract";
import type { IconName, Tone } from "@/design-system";
import type { Copy } from "@/i18n/copy";
import { joinParts } from "@/i18n/phrases";

const ICONS: Record<ZoneKind, IconName> = {
  door_fl: "car-door",
  door_fr: "car-door",
  door_rl: "car-door",
  door_rr: "car-door",
  side_door: "door",
  trunk: "bag-suitcase",
  hood: "engine",
  window: "window-closed-variant",
  sunroof: "window-closed",
  additional: "vector-square",
};

const TONES: Record<ZoneState, Tone> = {
  closed: "safe",
  open: "caution",
  triggered: "alarm",
  unknown: "quiet",
};

/** Shown beside the colour, which must never be the only signal. */
const MARKS: Partial<Record<ZoneState, IconName>> = {
  open: "lock-open-variant",
  triggered: "exclamation-thick",
  unknown: "help",
};

export function zoneLook({ kind, state, guarded }: Zone, stale = false) {
  const isMuted = state === "closed" && (stale || !guarded);
  return { icon: ICONS[kind], tone: isMuted ? "quiet" : TONES[state], mark: MARKS[state] };
}

export function zoneCondition({ t }: Copy, { state, guarded }: Zone): string {
  return joinParts(t(`zones.states.${state}`), !guarded && t("zones.unguarded"));
}

export function nameOfZoneId(copy: Copy, zones: Zone[], id: string | null): string | undefined {
  const zone = zones.find((each) => each.id === id);
  return zone && zoneName(zone, copy.language);
}
