import { type QueryClient, useQueryClient } from "@tanstack/react-query";
import { PLACES_PER_REQUEST } from "@vanwarden/contract";
import { useEffect } from "react";
import { type KnownVehicle, placeReceived } from "@/domain/fleet";
import { positionOf } from "@/domain/vehicle-status";
import { needsLookUp } from "@/domain/whereabouts";
import { RETRY_EVERY_MS } from "./account-cache";
import { useConnection } from "./connection";
import { useClockValue } from "./use-clock";
import { changeFleet, knownVehicles } from "./use-fleet";
import { useServer } from "./use-server";

const REST_MS = 250;

type Queue = { wanted: Set<{ id: string }>; isRunning: boolean };

const queues = new WeakMap<QueryClient, Queue>();
const rest = (ms: number) => new Promise<void>((resolve) => setTimeout(resolve, ms));

/** One request at a time for all that wait, so that no command ever queues behind a list's places. */
async function drain(queue: Queue, client: QueryClient, call: ReturnType<typeof useServer>) {
  queue.isRunning = true;
  await rest(0);
  while (queue.wanted.size > 0) {
    const wishes = [...queue.wanted].slice(0, PLACES_PER_REQUEST);
    const asked = wishes.flatMap(({ id }) => {
      const state = knownVehicles(client)[id]?.state;
      const position = state && positionOf(state);
      return position ? { id, position } : [];
    });
    const body = { positions: asked.map(({ position }) => position) };
    const places = await call("findPlaces", { body }).catch(() => null);
    if (places) {
      for (const wish of wishes) queue.wanted.delete(wish);
      changeFleet(
        client,
        asked.map(({ id, position }, index) =>
          placeReceived(id, { ...position, place: places[index] ?? null }),
        ),
      );
    }
    await rest(places ? REST_MS : RETRY_EVERY_MS);
  }
  queue.isRunning = false;
}

/** Keeps the vehicle's place up to date for as long as somebody is looking. */
export function usePlaceLookUp(vehicle: KnownVehicle, isWatched: boolean): void {
  const client = useQueryClient();
  const call = useServer();
  const { id, lookedUp } = vehicle;
  const isLive = useConnection() === "live";
  const isDue = useClockValue((now) => needsLookUp(vehicle, now)) && isLive && isWatched;

  // biome-ignore lint/correctness/useExhaustiveDependencies: an answer may be outdated as it arrives
  useEffect(() => {
    if (!isDue) return;
    const queue = queues.get(client) ?? { wanted: new Set(), isRunning: false };
    queues.set(client, queue);
    const wish = { id };
    queue.wanted.add(wish);
    if (!queue.isRunning) void drain(queue, client, call);
    return () => void queue.wanted.delete(wish);
  }, [isDue, id, lookedUp, client, call]);
}
