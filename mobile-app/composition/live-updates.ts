import type { InfiniteData, Query, QueryClient } from "@tanstack/react-query";
import type { EventPage, EventQuery, LiveMessages, VehicleEvent } from "@vanwarden/contract";
import { matchesFilter, withEvent } from "@/domain/event-pages";
import {
  type FleetChange,
  heardCommand,
  heardRemoval,
  heardState,
  heardVehicle,
} from "@/domain/fleet";
import { KEYS } from "./query-keys";
import { changeFleet } from "./use-fleet";
import { storeSettings } from "./use-settings";

// The first change shows at once. A stream of them is drawn ten times a second.
const GATHER_FOR_MS = 100;

/** An answer that is on its way may be older than this message, so the message is applied again behind it. */
function nowAndAfterFetch(query: Query | undefined, apply: () => void) {
  apply();
  if (query?.state.fetchStatus === "fetching")
    query.promise?.then(
      () => setTimeout(apply),
      () => {},
    );
}

function storeEvent(client: QueryClient, event: VehicleEvent) {
  for (const query of client
    .getQueryCache()
    .findAll({ queryKey: KEYS.events(event.vehicleId), type: "active" })) {
    // A list that failed to refresh stays marked as such.
    if (query.state.error || !matchesFilter(event, query.queryKey.at(-1) as EventQuery)) continue;
    nowAndAfterFetch(query, () =>
      client.setQueryData<InfiniteData<EventPage>>(
        query.queryKey,
        (list) => list && { ...list, pages: withEvent(list.pages, event) },
      ),
    );
  }
}

type Observers = { isInStep(): boolean; onEvent(event: VehicleEvent): void };

/** Writes what the socket says into the cache. */
export function createLiveMessages(
  client: QueryClient,
  { isInStep, onEvent }: Observers,
): LiveMessages {
  const gathered: FleetChange[] = [];
  let isGathering = false;

  function flush() {
    const changes = gathered.splice(0);
    isGathering = changes.length > 0;
    if (!isGathering) return;
    setTimeout(flush, GATHER_FOR_MS);
    nowAndAfterFetch(client.getQueryCache().find({ queryKey: KEYS.fleet }), () =>
      changeFleet(client, changes, isInStep() ? Date.now() : undefined),
    );
  }

  function gather(change: FleetChange) {
    gathered.push(change);
    if (!isGathering) flush();
  }

  return {
    "state:update": (state) => gather(heardState(state)),
    "command:update": (command) => gather(heardCommand(command)),
    "vehicle:update": (vehicle) => gather(heardVehicle(vehicle)),
    "settings:update": (settings) => storeSettings(client, settings),
    "vehicle:removed"({ vehicleId }) {
      gather(heardRemoval(vehicleId));
      client.removeQueries({ queryKey: KEYS.vehicle(vehicleId) });
    },
    "event:new"(event) {
      storeEvent(client, event);
      onEvent(event);
    },
  };
}
