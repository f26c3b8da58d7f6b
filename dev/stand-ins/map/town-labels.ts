import type { BaseMap } from "../../console/map-routes";
import type { Pixel, Viewport } from "../../tools/viewport";

const LETTER_WIDTH = 7;
const SPACE = 22;

/** A rectangle, by its middle. */
export type Box = Pixel & { halfWidth: number; halfHeight: number };

const touch = (a: Box, b: Box) =>
  Math.abs(a.x - b.x) < a.halfWidth + b.halfWidth &&
  Math.abs(a.y - b.y) < a.halfHeight + b.halfHeight;

/** Names the towns in their order, wherever there is still room. */
export function placeLabels(towns: BaseMap["towns"], view: Viewport, covered: Box[]) {
  const taken: Box[] = [];
  return towns.flatMap(({ name, ...town }) => {
    const { x, y } = view.toPixel(town);
    const halfWidth = (name.length * LETTER_WIDTH) / 2 + 4;
    const boxAt = (east: number, south: number) => ({
      x: x + east,
      y: y + south,
      halfWidth,
      halfHeight: 8,
    });
    const isFree = (box: Box, others: Box[]) => !others.some((other) => touch(box, other));
    const isInView = (at: Pixel) =>
      at.x > halfWidth && at.x < view.width - halfWidth && at.y > 12 && at.y < view.height - 12;
    if (!isInView({ x, y }) || !isFree(boxAt(0, 0), taken)) return [];

    const label = [boxAt(0, 18), boxAt(0, -18), boxAt(halfWidth, 0), boxAt(-halfWidth, 0)].find(
      (box) => isInView(box) && isFree(box, [...covered, ...taken]),
    );
    if (!label) return [];
    taken.push({ ...label, halfWidth: halfWidth + SPACE, halfHeight: 8 + SPACE });
    return { name, x, y, label };
  });
}
