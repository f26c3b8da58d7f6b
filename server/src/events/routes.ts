import { requireOwnVehicle } from "../access/vehicle-access";
import type { Context } from "../platform/context";
import type { Handlers } from "../platform/http/handlers";
import { found } from "../platform/http/refusal";
import { readEventPage, readEventsByIds } from "./read-events";

export function eventRoutes({ db }: Context): Handlers<"listEvents" | "readEvent"> {
  return {
    async listEvents({ userId, id, query }) {
      await requireOwnVehicle(db, userId, id);
      return readEventPage(db, id, query);
    },
    async readEvent({ userId, id }) {
      const event = found(await readEventsByIds(db, [id]));
      await requireOwnVehicle(db, userId, event.vehicleId);
      return event;
    },
  };
}
