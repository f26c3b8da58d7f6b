import type { StoredVehicle } from "../access/as-seen-by";
import type { VehicleMessage } from "../access/topics";
import { readAudiences } from "../access/vehicle-access";
import { readChoicesOn } from "../alerts/alert-choices";
import { readEventsByIds } from "../events/read-events";
import type { Clock, Context } from "../platform/context";
import type { Queryable } from "../platform/database/database";
import { readStatesByIds } from "../state/read-state";

export type ReadVehicles = (
  reader: { db: Queryable; clock: Clock },
  ids: string[],
) => Promise<StoredVehicle[]>;

export type News = Awaited<ReturnType<typeof readNews>>;

function indexBy<Item, Field extends keyof Item>(field: Field, items: Item[] = []) {
  return new Map(items.map((item) => [item[field], item]));
}

/** Reads all that these messages name, and who may hear of it, in one round trip. */
export async function readNews(
  { db: pool, clock }: Context,
  readVehicles: ReadVehicles,
  messages: VehicleMessage[],
) {
  function load<Result>(kinds: VehicleMessage[0][], read: (ids: string[]) => Promise<Result>) {
    const ids = messages
      .filter(([kind]) => kinds.includes(kind))
      .map(([kind, vehicleId, subject]) => (kind === "event" ? subject : vehicleId));
    return ids.length > 0 ? read(ids) : undefined;
  }

  const vehicleIds = messages.map(([, vehicleId]) => vehicleId);
  const [states, events, vehicles, choicesOf, audiences] = await pool.together((db) =>
    Promise.all([
      load(["state"], (ids) => readStatesByIds(db, ids)),
      load(["event"], (ids) => readEventsByIds(db, ids)),
      load(["vehicle", "access_changed"], (ids) => readVehicles({ db, clock }, ids)),
      load(["settings"], (ids) => readChoicesOn(db, ids)),
      // Last, so that nobody gets what was stored after their access was revoked.
      readAudiences(db, vehicleIds, clock.now()),
    ]),
  );
  return {
    states: indexBy("vehicleId", states),
    events: indexBy("id", events),
    vehicles: indexBy("id", vehicles),
    choicesOf,
    audiences,
  };
}
