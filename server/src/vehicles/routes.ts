import { lockOwnVehicle, requireOwnVehicle } from "../access/vehicle-access";
import { eraseNow, unlinkUnit } from "../erasure/remove-vehicles";
import { announce } from "../platform/bus/publish";
import type { Context } from "../platform/context";
import type { Handlers } from "../platform/http/handlers";
import { found } from "../platform/http/refusal";
import { linkUnit } from "./claim-unit";
import { readStatesByIds, readVehiclesByIds, readVehiclesOfUser } from "./read-vehicles";

type VehicleRoute = "listVehicles" | "addVehicle" | "changeVehicle" | "removeVehicle" | "readState";

export function vehicleRoutes(context: Context, guessing: Context): Handlers<VehicleRoute> {
  const { db, clock } = context;
  return {
    listVehicles: ({ userId }) => readVehiclesOfUser(context, userId),

    addVehicle: ({ userId, body }) => linkUnit(guessing, userId, body),

    changeVehicle: ({ userId, id, body: { name, plate } }) =>
      db.transaction(async (tx) => {
        await tx
          .query(
            `UPDATE vehicles SET name = coalesce($3, name), plate = CASE WHEN $4 THEN $5 ELSE plate END
             WHERE id = $1 AND user_id = $2 RETURNING id`,
            [id, userId, name, plate !== undefined, plate],
          )
          .then(found);
        await announce(tx, [["vehicle", userId, id]]);
        return found(await readVehiclesByIds({ db: tx, clock }, [id]));
      }),

    async removeVehicle({ userId, id }) {
      const removed = await db.transaction(async (tx) => {
        const { unitSerial } = await lockOwnVehicle(tx, userId, id);
        return unlinkUnit(tx, unitSerial);
      });
      await eraseNow(db, removed);
    },

    async readState({ userId, id }) {
      await requireOwnVehicle(db, userId, id);
      const [state = null] = await readStatesByIds(db, [id]);
      return state;
    },
  };
}
