import type { Handlers } from "../access/handlers";
import type { Context } from "../platform/context";
import { lockVehicle } from "../state/unit-records";
import { endReports, handOutLink, insertReport } from "./theft-store";

type TheftRoute = "makeTheftLink" | "readTheftLink" | "endTheftLink";

/** None of this makes an event or a push, which would warn a guest who has made off with the vehicle. */
export function theftRoutes({ db, clock }: Context): Handlers<TheftRoute> {
  return {
    makeTheftLink: (call) =>
      db.transaction(async (tx) => {
        const { vehicle, userId } = call;
        await lockVehicle(tx, vehicle);
        await endReports(tx, "vehicle_id = $1", [vehicle.id]);
        await insertReport(tx, vehicle.id, userId, clock.now());
        return handOutLink(tx, vehicle.id, call, clock.now());
      }),

    readTheftLink: (call) => db.transaction((tx) => handOutLink(tx, call.id, call, clock.now())),

    async endTheftLink({ vehicle }) {
      await db.transaction((tx) => endReports(tx, "vehicle_id = $1", [vehicle.id]));
    },
  };
}
