import type { Coordinates } from "@vanwarden/contract";
import geographiclib from "geographiclib-geodesic";
import { distance } from "geokdbush";

const { WGS84, DISTANCE, AZIMUTH } = geographiclib.Geodesic;

/** On the WGS84 ellipsoid: for every distance that somebody reads. */
export function geodesicM(from: Coordinates, to: Coordinates): number {
  return Number(WGS84.Inverse(from.lat, from.lon, to.lat, to.lon, DISTANCE).s12);
}

/** On a sphere, within 0.6 % and far quicker: for comparing with a threshold. */
export function apartM(from: Coordinates, to: Coordinates): number {
  return distance(from.lon, from.lat, to.lon, to.lat) * 1000;
}

export function bearingDegrees(from: Coordinates, to: Coordinates): number {
  return (Number(WGS84.Inverse(from.lat, from.lon, to.lat, to.lon, AZIMUTH).azi1) + 360) % 360;
}
