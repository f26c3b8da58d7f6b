import { toPhones } from "../access/topics";
import { readAudiences } from "../access/vehicle-access";
import { failCommandsOfVehicles } from "../commands/command-store";
import { publish } from "../platform/bus/publish";
import type { Queryable } from "../platform/database/database";
import { changeState } from "../state/change-state";
import { lockUnits } from "../state/unit-records";

/** From this commit on, nothing of these units' vehicles can be reached. Returns their ids, for erasing. */
export async function removeVehiclesOfUnits(tx: Queryable, serials: string[], now: number) {
  await lockUnits(tx, serials);
  const vehicles = await tx.query<{ id: string }>(
    "SELECT id FROM vehicles WHERE unit_serial = ANY($1)",
    [serials],
  );
  const ids = vehicles.map(({ id }) => id);
  const ended = await failCommandsOfVehicles(tx, ids, "vehicle_removed");
  const messages = [...(await readAudiences(tx, ids, now))].flatMap(([id, viewers]) => {
    const command = ended.find(({ vehicleId }) => vehicleId === id);
    return viewers.map(({ userId }) => toPhones.message(["access_ended", id, { userId, command }]));
  });

  await tx.query(
    `WITH unsent AS (DELETE FROM pushes WHERE vehicle_id = ANY($1)),
          ungranted AS (DELETE FROM grants WHERE vehicle_id = ANY($1)),
          unsorted AS (DELETE FROM new_spans WHERE vehicle_id = ANY($1))
     UPDATE vehicles SET removed = true, owner_id = NULL, unit_serial = NULL, name = '', plate = NULL
     WHERE id = ANY($1)`,
    [ids],
  );
  await changeState(tx, serials, { kind: "removed" }, now);
  await publish(tx, messages);
  return ids;
}

export async function removeVehiclesOfOwner(tx: Queryable, ownerId: string, now: number) {
  const owned = await tx.query<{ serial: string }>(
    "SELECT unit_serial AS serial FROM vehicles WHERE owner_id = $1",
    [ownerId],
  );
  return removeVehiclesOfUnits(
    tx,
    owned.map(({ serial }) => serial),
    now,
  );
}
