import { stateSeenBy } from "../access/as-seen-by";
import type { Handlers } from "../access/handlers";
import { toPhones } from "../access/topics";
import { eraseNow } from "../erasure/erase-history";
import { removeVehiclesOfUnits } from "../erasure/remove-vehicles";
import { keepPositionsFor } from "../erasure/retention";
import { publish } from "../platform/bus/publish";
import type { Context } from "../platform/context";
import { found } from "../platform/http/refusal";
import { readStatesByIds } from "../state/read-state";
import { lockVehicle } from "../state/unit-records";
import { claimUnit } from "./claim-unit";
import { confirmPin, renewPin } from "./pins";
import { listVisibleVehicles, readVisibleVehicles } from "./read-vehicles";

type VehicleRoute =
  | "listVehicles"
  | "addVehicle"
  | "changeVehicle"
  | "renewPin"
  | "confirmPin"
  | "setRetention"
  | "removeVehicle"
  | "readState";

export function vehicleRoutes(context: Context, attempts: Context): Handlers<VehicleRoute> {
  const { db, clock } = context;
  return {
    listVehicles: ({ vehicles }) => listVisibleVehicles(context, vehicles),

    addVehicle: ({ userId, body }) => claimUnit(attempts, userId, body),

    changeVehicle: ({ vehicle, body: { name, plate } }) =>
      db.transaction(async (tx) => {
        await tx.query(
          `UPDATE vehicles SET name = coalesce($2, name), plate = CASE WHEN $3 THEN $4 ELSE plate END
           WHERE id = $1 AND NOT removed`,
          [vehicle.id, name, plate !== undefined, plate],
        );
        await publish(tx, [toPhones.message(["vehicle", vehicle.id])]);
        return found(await readVisibleVehicles({ db: tx, clock }, [vehicle]));
      }),

    renewPin: ({ vehicle }) => db.transaction((tx) => renewPin(tx, vehicle)),

    confirmPin: ({ vehicle, body: { pin } }) =>
      db.transaction(async (tx) => {
        await confirmPin(tx, vehicle, pin);
        return found(await readVisibleVehicles({ db: tx, clock }, [vehicle]));
      }),

    setRetention: ({ vehicle, body }) =>
      db.transaction(async (tx) => {
        await keepPositionsFor(tx, vehicle, body.keepPositionsDays, clock.now());
        return found(await readVisibleVehicles({ db: tx, clock }, [vehicle]));
      }),

    async removeVehicle({ vehicle }) {
      const removed = await db.transaction(async (tx) => {
        await lockVehicle(tx, vehicle);
        return removeVehiclesOfUnits(tx, [vehicle.unitSerial], clock.now());
      });
      await eraseNow(db, removed);
    },

    async readState({ vehicle }) {
      const [state = null] = await readStatesByIds(db, [vehicle.id]);
      return state && stateSeenBy(state, vehicle);
    },
  };
}
