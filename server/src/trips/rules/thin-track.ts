import simplify from "simplify-js";
import type { Point } from "../../geo/fix";

const FINEST_DEGREES = 0.00002;

function outline(points: Point[], budget: number): Point[] {
  const widthOfDegree = Math.cos(((points[0]?.lat ?? 0) * Math.PI) / 180);
  let shape = points.map((point) => ({ x: point.lon * widthOfDegree, y: point.lat, point }));
  for (let tolerance = FINEST_DEGREES; shape.length > budget; tolerance *= 1.5) {
    shape = simplify(shape, tolerance) as typeof shape;
  }
  return shape.map(({ point }) => point);
}

const fastest = (points: Point[]) => points.reduce((a, b) => (b.kmh > a.kmh ? b : a));
const slowest = (points: Point[]) => points.reduce((a, b) => (b.kmh < a.kmh ? b : a));

/** By time and not by count, so that thinning opens no gap that the track doesn't have. */
function byEqualTimes(points: Point[], count: number): Point[][] {
  const fromMs = Number(points[0]?.t);
  const partMs = (Number(points.at(-1)?.t) + 1 - fromMs) / count;
  const parts = Array.from({ length: count }, (): Point[] => []);
  for (const point of points) parts[Math.floor((point.t - fromMs) / partMs)]?.push(point);
  return parts.filter((part) => part.length > 0);
}

/** Spends half the points on the speed's peaks and dips, which an outline alone would drop. */
export function thinTrack(points: Point[], maxPoints: number): Point[] {
  if (points.length <= maxPoints) return points;

  const kept = new Set([fastest(points)]);
  for (const part of byEqualTimes(points, Math.floor((maxPoints - 3) / 4))) {
    kept.add(fastest(part)).add(slowest(part));
  }
  for (const point of outline(points, maxPoints - kept.size)) kept.add(point);
  return [...kept].sort((a, b) => a.t - b.t);
}
