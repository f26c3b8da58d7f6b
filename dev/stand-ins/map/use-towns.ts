import type { Coordinates } from "@vanwarden/contract";
import { useEffect, useState } from "react";
import type { Town } from "../../../server/src/geo/gazetteer";
import { CONSOLE_URL } from "../addresses";
import type { Pixel, Viewport } from "./viewport";

const GRID = [0.15, 0.38, 0.62, 0.85];
const LETTER_WIDTH = 7;

/** The towns nearest to the given spots and to a grid over the view, as labels that don't collide. */
export function useTownLabels(
  view: Viewport,
  spots: Coordinates[],
  hasButtons: boolean,
): (Pixel & { name: string })[] {
  const [towns, setTowns] = useState<Town[]>([]);
  const grid = GRID.flatMap((x) =>
    GRID.map((y) => view.toCoordinates({ x: x * view.width, y: y * view.height })),
  );
  const near = [...spots, ...grid]
    .map(({ lat, lon }) => `${lat.toFixed(3)},${lon.toFixed(3)}`)
    .join(";");

  useEffect(() => {
    // Waits for a drag to rest. Offline, the map goes without names.
    const timer = setTimeout(() => {
      fetch(`${CONSOLE_URL}/towns?near=${near}`)
        .then((response) => response.json())
        .then(setTowns, () => {});
    }, 60);
    return () => clearTimeout(timer);
  }, [near]);

  const labels: (Pixel & { name: string; half: number })[] = [];
  for (const town of towns) {
    const { x, y } = view.toPixel(town);
    const half = (town.name.length * LETTER_WIDTH) / 2 + 8;
    const fits =
      x > half &&
      x < view.width - half &&
      y > 12 &&
      y < view.height - 64 &&
      !(hasButtons && x + half > view.width - 60 && y < 110);
    const collides = labels.some(
      (other) => Math.abs(other.x - x) < other.half + half && Math.abs(other.y - y) < 44,
    );
    if (fits && !collides) labels.push({ x, y, half, name: town.name });
  }
  return labels;
}
