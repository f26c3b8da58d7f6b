import type { Context } from "../context";
import type { Handlers } from "../http/handlers";
import { found } from "../http/refusal";
import { requireOwnVehicle } from "../vehicles/ownership";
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
