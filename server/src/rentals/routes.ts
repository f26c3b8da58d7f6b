import { toInstant } from "@vanwarden/contract";
import type { Handlers } from "../access/handlers";
import { holdAccess, type VisibleVehicle } from "../access/vehicle-access";
import type { Queryable } from "../platform/database/database";
import { createFairQueue } from "../platform/fair-queue";
import { PAGE_LIMIT, readCursor, toPage } from "../platform/http/paging";
import type { StepContext } from "../state/step-unit";
import { correctRental, deleteRental, handOver, lockRental } from "./change-rentals";
import { eraseRental } from "./erase-rental";
import {
  askedFor,
  type RentalRecord,
  readRental,
  readRentals,
  sortKeyOf,
  toRental,
} from "./read-rentals";
import { inviteRenter } from "./rental-guests";

type RentalRoute =
  | "handOver"
  | "listRentals"
  | "readRental"
  | "inviteRenter"
  | "returnRental"
  | "correctRental"
  | "eraseRentalPositions"
  | "deleteRental";

/** Done on the trips thread. */
type StatementTasks = { updateStatement(rentalId: string, now: number): Promise<void> };

type OfRental = { id: string; vehicle: VisibleVehicle };

export function rentalRoutes(context: StepContext, tasks: StatementTasks): Handlers<RentalRoute> {
  const { db, clock } = context;
  const inTurn = createFairQueue(1);

  async function readUpToDate({ id, vehicle }: OfRental) {
    const stored = await readRental(db, id);
    if (!stored.isOutdated) return toRental(stored);
    await inTurn(vehicle.userId, () => tasks.updateStatement(id, clock.now()));
    return toRental(await readRental(db, id));
  }

  function withRental<Result>(
    { id, vehicle }: OfRental,
    work: (tx: Queryable, rental: RentalRecord) => Promise<Result>,
  ) {
    return db.transaction(async (tx) => {
      await holdAccess(tx, vehicle);
      return work(tx, await lockRental(tx, vehicle.id, id));
    });
  }

  return {
    async handOver(call) {
      const id = await db.transaction((tx) => handOver(tx, call, clock.now()));
      return readUpToDate({ id, vehicle: call.vehicle });
    },

    async listRentals({ vehicles, query }) {
      const wanted = askedFor(vehicles, query);
      const rows = await readRentals(db, wanted, readCursor(query.cursor, 2), PAGE_LIMIT);
      return toPage(rows, toRental, sortKeyOf);
    },

    readRental: readUpToDate,

    inviteRenter: (call) =>
      withRental(call, (tx, rental) => inviteRenter(tx, call, rental, clock.now())),

    async returnRental(call) {
      await withRental(call, (tx, rental) => {
        const returnedAt = call.body.at ?? toInstant(rental.returnedMs ?? clock.now());
        return correctRental(tx, context, rental, { returnedAt });
      });
      return readUpToDate(call);
    },

    async correctRental(call) {
      await withRental(call, (tx, rental) => correctRental(tx, context, rental, call.body));
      return readUpToDate(call);
    },

    async eraseRentalPositions({ id, vehicle }) {
      await eraseRental(db, vehicle, id, clock.now());
    },

    async deleteRental(call) {
      await withRental(call, (tx, rental) => deleteRental(tx, context, rental));
    },
  };
}
