import type { Fittings } from "@vanwarden/contract";
import { startHeater } from "../unit/appliances";
import type { Board } from "../unit/board";
import { moveZone, setMode } from "../unit/security";
import { ROADS } from "./roads";

export type DemoVehicle = {
  account: "owner" | "rental";
  name: string;
  plate: string;
  road: keyof typeof ROADS;
  /** It has this tracker in place of a native unit. */
  tracker?: "teltonika" | "osmand";
  fittings?: Partial<Fittings>;
  historyDays?: number;
  /** What has just happened when the demo opens. */
  scene?(board: Board): void;
  keepsDriving?: boolean;
  /** It was last heard three hours ago. */
  silent?: true;
};

const FEATURED: DemoVehicle[] = [
  {
    account: "owner",
    name: "Big Blue",
    plate: "FR-HB 207",
    road: "savoy",
    scene(board) {
      setMode(board, "disarmed", 204);
      startHeater(board, 45, 505);
    },
  },
  {
    account: "rental",
    name: "Dolomiti 12",
    plate: "M-RV 412",
    road: "brenner",
    fittings: { hasGasSensor: false, hasOutsideTemp: false },
    scene: (board) => moveZone(board, "side_door", true),
  },
  { account: "rental", name: "Adria 3", plate: "M-RV 403", road: "adriatic", keepsDriving: true },
  {
    account: "rental",
    name: "Fjord 7",
    plate: "M-RV 407",
    road: "norway",
    fittings: { heaterType: "aftermarket" },
    scene(board) {
      setMode(board, "stay_home", 211);
      board.reading.batteryV = 11.6;
    },
  },
  { account: "rental", name: "Schwarzwälder 9", plate: "M-RV 409", road: "blackForest" },
  {
    account: "rental",
    name: "Winter store",
    plate: "M-RV 399",
    road: "brenner",
    fittings: { heaterType: "none" },
    silent: true,
  },
  {
    account: "rental",
    name: "Bodensee 4",
    plate: "M-RV 404",
    road: "blackForest",
    tracker: "teltonika",
    historyDays: 7,
  },
  {
    account: "rental",
    name: "Léman 2",
    plate: "M-RV 402",
    road: "savoy",
    tracker: "osmand",
    historyDays: 4,
  },
];

const FAMILIES = {
  savoy: "Léman",
  brenner: "Dolomiti",
  blackForest: "Bodensee",
  adriatic: "Adria",
  norway: "Fjord",
};

export const FEATURED_RENTALS = FEATURED.filter(({ account }) => account === "rental").length;

export function demoVehicles(rentals: number): DemoVehicle[] {
  const roads = Object.keys(ROADS) as DemoVehicle["road"][];
  const others = Array.from({ length: rentals - FEATURED_RENTALS }, (_, index): DemoVehicle => {
    const road = roads[index % roads.length] ?? "savoy";
    return {
      account: "rental",
      name: `${FAMILIES[road]} ${20 + index}`,
      plate: `M-RV ${420 + index}`,
      road,
      historyDays: 1,
      keepsDriving: index % 3 === 0,
    };
  });
  return [...FEATURED, ...others];
}
