import type { Coordinates, Place } from "@vanwarden/contract";
import type { Handlers } from "../access/handlers";
import { createFairQueue } from "../platform/fair-queue";

/** A vehicle's place is looked up when a phone shows it, so that no report pays for one. */
export function placeRoutes(
  findPlaces: (positions: Coordinates[]) => Promise<(Place | null)[]>,
): Handlers<"findPlaces"> {
  const inTurn = createFairQueue(4);
  return { findPlaces: ({ userId, body }) => inTurn(userId, () => findPlaces(body.positions)) };
}
