import type { Coordinates } from "@vanwarden/contract";
import Supercluster from "supercluster";
import { frameOf, narrowingAt, type Size, scaleToFit } from "@/domain/map-frame";
import type { MapFrame } from "@/domain/ports/map-scene";

export const MAX_CLUSTERS = 96;
export const CLUSTER_RADIUS_PX = 72;
// A little more than is in view, so that a short drag uncovers no blank edge.
const REACH = 0.65;
// The scale goes in steps, so that dragging the map regroups nothing.
const SCALE_STEP = 1.2;

export type Cluster<Spot> = Coordinates & { members: Spot[] };

/** Groups the spots that would touch on a map of this size, and gives the groups in view. */
export function clustersIn<Spot extends Coordinates>(
  spots: Spot[],
  frame: MapFrame,
  size: Size,
  radius = CLUSTER_RADIUS_PX,
): Cluster<Spot>[] {
  const scale = scaleToFit(frame, size);
  const steppedScale = SCALE_STEP ** Math.floor(Math.log(scale) / Math.log(SCALE_STEP));
  // One zoom level, as wide as the world is now: the spots move before any other would be used.
  const index = new Supercluster<Spot>({ maxZoom: 0, extent: 360 * steppedScale, radius }).load(
    spots.map((spot) => ({
      type: "Feature",
      geometry: { type: "Point", coordinates: [spot.lon, spot.lat] },
      properties: spot,
    })),
  );

  const east = (size.width * REACH) / scale;
  // Towards the equator, the map holds more degrees than at its middle.
  const nearestEquator = Math.max(0, Math.abs(frame.lat) - (size.height * REACH) / scale / 2);
  const north = (size.height * REACH * narrowingAt(nearestEquator)) / scale;
  const found = index.getClusters(
    [frame.lon - east, frame.lat - north, frame.lon + east, frame.lat + north],
    0,
  );
  if (found.length > MAX_CLUSTERS) return clustersIn(spots, frame, size, radius * 1.5);

  return found.map(({ geometry, properties }) => {
    const [lon = 0, lat = 0] = geometry.coordinates;
    const members =
      "cluster_id" in properties
        ? index.getLeaves(properties.cluster_id, spots.length).map((leaf) => leaf.properties)
        : [properties];
    return { lat, lon, members };
  });
}

/** The frame that spreads a cluster out. Null once the map is about that close, as over a yard. */
export function closerFrame({ members }: Cluster<Coordinates>, frame: MapFrame, size: Size) {
  const closer = frameOf({ pins: members });
  return scaleToFit(closer, size) > SCALE_STEP * scaleToFit(frame, size) ? closer : null;
}
