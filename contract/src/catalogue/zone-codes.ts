import type { ZoneKind } from "../zone";

const DOOR_CODES = { alarm: 101, opened: 220, closed: 221 } as const;

const ZONE_CODES = {
  door_fl: DOOR_CODES,
  door_fr: DOOR_CODES,
  door_rl: DOOR_CODES,
  door_rr: DOOR_CODES,
  side_door: DOOR_CODES,
  trunk: { alarm: 102, opened: 222, closed: 223 },
  hood: { alarm: 103, opened: 224, closed: 225 },
  window: { alarm: 104, opened: 226, closed: 227 },
  sunroof: { alarm: 105, opened: 228, closed: 229 },
  additional: { alarm: 106, opened: 230, closed: 231 },
} as const;

export function zoneEventCodes(kind: ZoneKind) {
  return ZONE_CODES[kind];
}
