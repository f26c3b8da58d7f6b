import type { InfiniteData, Query, QueryClient } from "@tanstack/react-query";
import type { EventPage, LiveMessages, VehicleEvent } from "@vanwarden/contract";
import { type EventFilter, matchesFilter, withEvent } from "@/domain/event-pages";
import {
  commandReceived,
  type FleetChange,
  settingsReceived,
  stateReceived,
  vehicleReceived,
  vehicleRemoved,
} from "@/domain/fleet";
import { KEYS } from "./query-keys";
import { changeFleet, knownVehicles } from "./use-fleet";
import { refetchGrants } from "./use-grants";
import { storeSettings } from "./use-settings";

// The first change shows at once. A stream of them is drawn ten times a second.
const BATCH_FOR_MS = 100;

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
  const lists = [KEYS.events(event.vehicleId), KEYS.fleetEvents].flatMap((queryKey) =>
    client.getQueryCache().findAll({ queryKey, type: "active" }),
  );
  for (const query of lists) {
    // A list that failed to refresh stays marked as such.
    if (query.state.error || !matchesFilter(event, query.queryKey.at(-1) as EventFilter)) continue;
    nowAndAfterFetch(query, () =>
      client.setQueryData<InfiniteData<EventPage>>(
        query.queryKey,
        (list) => list && { ...list, pages: withEvent(list.pages, event) },
      ),
    );
  }
}

/** No message carries a timeline. However many events come, one request is under way at a time. */
function refreshAlarms(client: QueryClient, vehicleId: string) {
  const shown = { queryKey: KEYS.alarms(vehicleId), type: "active" } as const;
  for (const query of client.getQueryCache().findAll(shown))
    nowAndAfterFetch(query, () => client.refetchQueries(shown, { cancelRefetch: false }));
}

type Observers = { isLive(): boolean; onEvent(event: VehicleEvent): void };

/** Writes what the socket says into the cache. */
export function createLiveMessages(
  client: QueryClient,
  { isLive, onEvent }: Observers,
): LiveMessages {
  const batch: FleetChange[] = [];
  let isBatching = false;

  function flush() {
    const changes = batch.splice(0);
    isBatching = changes.length > 0;
    if (!isBatching) return;
    setTimeout(flush, BATCH_FOR_MS);
    nowAndAfterFetch(client.getQueryCache().find({ queryKey: KEYS.fleet }), () =>
      changeFleet(client, changes, isLive() ? Date.now() : undefined),
    );
  }

  function refetchOwnGrants() {
    void client.invalidateQueries({ queryKey: KEYS.ownGrants }, { cancelRefetch: false });
  }

  function enqueue(change: FleetChange) {
    batch.push(change);
    if (!isBatching) flush();
  }

  return {
    "state:update": (state) => enqueue(stateReceived(state)),
    "command:update": (command) => enqueue(commandReceived(command)),
    "vehicle:update"(vehicle) {
      const { role, roleUntil } = knownVehicles(client)[vehicle.id] ?? {};
      if (role !== vehicle.role || roleUntil !== vehicle.roleUntil) refetchOwnGrants();
      enqueue(vehicleReceived(vehicle));
      refreshAlarms(client, vehicle.id);
      void client.invalidateQueries({ queryKey: KEYS.limits(vehicle.id) });
    },
    "settings:update"(settings) {
      storeSettings(client, settings);
      enqueue(settingsReceived(settings));
    },
    "grants:update": () => void refetchGrants(client),
    "profile:update": (user) =>
      nowAndAfterFetch(client.getQueryCache().find({ queryKey: KEYS.profile }), () =>
        client.setQueryData(KEYS.profile, user),
      ),
    "vehicle:removed"({ vehicleId }) {
      enqueue(vehicleRemoved(vehicleId));
      refetchOwnGrants();
    },
    "event:new"(event) {
      storeEvent(client, event);
      refreshAlarms(client, event.vehicleId);
      onEvent(event);
    },
  };
}
