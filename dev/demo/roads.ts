import type { Coordinates } from "@vanwarden/contract";
import { apartM } from "../../server/src/geo/distance";
import type { Random } from "../tools/random";

type Road = Record<string, [lat: number, lon: number]>;

/** Towns in the order that a road passes them. */
export const ROADS = {
  savoy: {
    Chambéry: [45.566, 5.921],
    "Aix-les-Bains": [45.692, 5.909],
    Rumilly: [45.867, 5.942],
    Annecy: [45.908, 6.126],
    "La Roche": [46.067, 6.312],
    Bonneville: [46.08, 6.407],
    Cluses: [46.062, 6.579],
    Sallanches: [45.944, 6.631],
    Chamonix: [45.924, 6.869],
    Martigny: [46.102, 7.073],
  },
  brenner: {
    Munich: [48.137, 11.575],
    Holzkirchen: [47.877, 11.701],
    Rosenheim: [47.856, 12.122],
    Kufstein: [47.583, 12.167],
    Schwaz: [47.352, 11.71],
    Innsbruck: [47.263, 11.395],
    Sterzing: [46.893, 11.43],
    Brixen: [46.715, 11.656],
    Bolzano: [46.491, 11.34],
  },
  blackForest: {
    "Baden-Baden": [48.761, 8.24],
    Offenburg: [48.474, 7.945],
    Lahr: [48.34, 7.869],
    Freiburg: [47.996, 7.852],
    Titisee: [47.921, 8.19],
    Donaueschingen: [47.955, 8.497],
    Singen: [47.759, 8.84],
    Konstanz: [47.66, 9.176],
  },
  adriatic: {
    Villach: [46.61, 13.856],
    Bled: [46.369, 14.114],
    Kranj: [46.239, 14.356],
    Ljubljana: [46.051, 14.505],
    Postojna: [45.774, 14.215],
    Koper: [45.547, 13.729],
    Pazin: [45.24, 13.937],
    Pula: [44.868, 13.848],
  },
  norway: {
    Oslo: [59.913, 10.746],
    Jessheim: [60.142, 11.175],
    Hamar: [60.795, 11.068],
    Lillehammer: [61.115, 10.466],
    Ringebu: [61.53, 10.139],
    Otta: [61.772, 9.536],
    Dombås: [62.076, 9.128],
  },
} satisfies Record<string, Road>;

/** Each leads from one end of a road to a quay, across to the other, and on to a town. */
const CROSSINGS: Road[] = [
  {
    Konstanz: ROADS.blackForest.Konstanz,
    Staad: [47.682, 9.212],
    Meersburg: [47.695, 9.265],
    Friedrichshafen: [47.654, 9.479],
  },
  {
    Oslo: ROADS.norway.Oslo,
    Moss: [59.432, 10.655],
    Horten: [59.414, 10.492],
    Tønsberg: [59.267, 10.408],
  },
  {
    Pula: ROADS.adriatic.Pula,
    Brestova: [45.146, 14.224],
    Porozina: [45.132, 14.286],
    Cres: [44.96, 14.408],
  },
  // A car train.
  {
    Martigny: ROADS.savoy.Martigny,
    Goppenstein: [46.368, 7.755],
    Kandersteg: [46.495, 7.672],
    Frutigen: [46.588, 7.648],
  },
];

export function townsOf(road: Road): Coordinates[] {
  return Object.values(road).map(([lat, lon]) => ({ lat, lon }));
}

function nearestTown(road: Coordinates[], here: Coordinates): number {
  const distances = road.map((town) => apartM(town, here));
  return distances.indexOf(Math.min(...distances));
}

/** From here to the road's ferry, over, into town, and back to the road. Empty if it has none. */
export function outingByFerry(road: Coordinates[], here: Coordinates) {
  const indexOnRoad = ([start]: Coordinates[]) => road.findIndex(({ lat }) => lat === start?.lat);
  const way = CROSSINGS.map(townsOf).find((each) => indexOnRoad(each) >= 0);
  if (!way) return [];
  const nearest = nearestTown(road, here);
  const toEnd = indexOnRoad(way) === 0 ? road.slice(0, nearest).reverse() : road.slice(nearest + 1);
  const back = [...way].reverse();
  return [
    { towns: [here, ...toEnd, ...way.slice(1, 2)], isFerry: false },
    { towns: way.slice(1, 3), isFerry: true },
    { towns: way.slice(2), isFerry: false },
    { towns: back.slice(0, 2), isFerry: false },
    { towns: back.slice(1, 3), isFerry: true },
    { towns: back.slice(2), isFerry: false },
  ];
}

/** From here through the next few towns, in a direction that has some left. */
export function nextLeg(road: Coordinates[], here: Coordinates, random: Random): Coordinates[] {
  const nearest = nearestTown(road, here);
  const onward =
    random(0, road.length - 1) >= nearest
      ? road.slice(nearest + 1)
      : road.slice(0, nearest).reverse();
  return [here, ...onward.slice(0, Math.floor(random(1, 6)))];
}
