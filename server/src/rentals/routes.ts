import { toInstant } from "@vanwarden/contract";
import type { Handlers } from "../access/handlers";
import type { VisibleVehicle } from "../access/vehicle-access";
import type { Context } from "../platform/context";
import type { Queryable } from "../platform/database/database";
import { createFairQueue } from "../platform/fair-queue";
import { PAGE_LIMIT, readCursor, toPage } from "../platform/http/paging";
import { correctRental, deleteRental, handOver, lockRental } from "./change-rentals";
import { eraseRental } from "./erase-rental";
import { type RentalRecord, readRental, readRentals, sortKeyOf, toRental } from "./read-rentals";

type RentalRoute =
  | "handOver"
  | "listRentals"
  | "readRental"
  | "returnRental"
  | "correctRental"
  | "eraseRentalPositions"
  | "deleteRental";

/** Done on the trips thread. */
type StatementTasks = { updateStatement(rentalId: string, now: number): Promise<void> };

type OfRental = { id: string; vehicle: VisibleVehicle };

export function rentalRoutes({ db, clock }: Context, tasks: StatementTasks): Handlers<RentalRoute> {
  const inTurn = createFairQueue(1);

  async function readUpToDate({ id, vehicle }: OfRental) {
    const stored = await readRental(db, vehicle, id);
    if (!stored.isOutdated) return toRental(stored);
    await inTurn(vehicle.userId, () => tasks.updateStatement(id, clock.now()));
    return toRental(await readRental(db, vehicle, id));
  }

  function withRental<Result>(
    { id, vehicle }: OfRental,
    work: (tx: Queryable, rental: RentalRecord, now: number) => Promise<Result>,
  ) {
    return db.transaction(async (tx) =>
      work(tx, await lockRental(tx, vehicle.id, id), clock.now()),
    );
  }

  return {
    async handOver(call) {
      const id = await db.transaction((tx) => handOver(tx, call, clock.now()));
      return readUpToDate({ id, vehicle: call.vehicle });
    },

    async listRentals({ vehicles, query }) {
      const wanted = vehicles.filter(({ id }) => id === (query.vehicleId ?? id));
      const rows = await readRentals(db, wanted, readCursor(query.cursor, 2), PAGE_LIMIT);
      return toPage(rows, toRental, sortKeyOf);
    },

    readRental: readUpToDate,

    async returnRental(call) {
      await withRental(call, (tx, rental, now) => {
        const returnedAt = call.body.at ?? toInstant(rental.returnedMs ?? now);
        return correctRental(tx, rental, { returnedAt }, now);
      });
      return readUpToDate(call);
    },

    async correctRental(call) {
      await withRental(call, (tx, rental, now) => correctRental(tx, rental, call.body, now));
      return readUpToDate(call);
    },

    async eraseRentalPositions({ id, vehicle }) {
      await eraseRental(db, vehicle, id, clock.now());
    },

    deleteRental: async (call) => void (await withRental(call, deleteRental)),
  };
}
