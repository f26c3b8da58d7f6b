import type { Zone, ZoneKind } from "@vanwarden/contract";

/** The motor home from above, its nose to the right. */
export const PLAN = { width: 340, height: 168, leftWall: 32, middle: 84, rightWall: 136 };

type Spot = { x: number; y: number };

const row = (y: number, xs: number[]) => xs.map((x) => ({ x, y }));
const ALONG_A_WALL = [54, 92, 130, 168, 206, 246];

const SPOTS: Spot[] = [
  ...row(PLAN.leftWall, ALONG_A_WALL),
  ...row(PLAN.rightWall, ALONG_A_WALL),
  ...row(PLAN.middle, [22, 66, 104, 142, 182, 226, 312]),
  ...row(48, [20]),
  ...row(120, [20]),
];

/** Where each kind belongs. Further zones of a kind take the free spots nearest to its last place. */
const PREFERRED_SPOTS: Record<ZoneKind, Spot[]> = {
  door_fl: row(PLAN.leftWall, [246]),
  door_fr: row(PLAN.rightWall, [246]),
  hood: row(PLAN.middle, [312]),
  side_door: row(PLAN.rightWall, [168]),
  door_rl: row(48, [20]),
  door_rr: row(120, [20]),
  trunk: [...row(PLAN.rightWall, [54]), ...row(PLAN.leftWall, [54])],
  sunroof: row(PLAN.middle, [182, 142]),
  window: [
    ...row(PLAN.leftWall, [168, 92]),
    ...row(PLAN.rightWall, [92, 130, 206]),
    ...row(PLAN.leftWall, [206, 130]),
  ],
  additional: row(PLAN.middle, [22]),
};

const KINDS = Object.keys(PREFERRED_SPOTS);

/** With more zones than spots, closed ones are left out, so that nothing open is hidden. */
export function placeZones(zones: Zone[]): (Spot & { zone: Zone })[] {
  const isClosed = (zone: Zone) => Number(zone.state === "closed");
  const shown = new Set(
    [...zones].sort((a, b) => isClosed(a) - isClosed(b)).slice(0, SPOTS.length),
  );
  const free = [...SPOTS];

  return KINDS.flatMap((kind) =>
    zones
      .filter((zone) => zone.kind === kind && shown.has(zone))
      .flatMap((zone, index) => {
        const preferred = PREFERRED_SPOTS[zone.kind];
        const { x = 0, y = 0 } = preferred[index] ?? preferred.at(-1) ?? {};
        const distance = (spot: Spot) => Math.hypot(spot.x - x, spot.y - y);
        const spot = free.sort((a, b) => distance(a) - distance(b)).shift();
        return spot ? { ...spot, zone } : [];
      }),
  );
}
