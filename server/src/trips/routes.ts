import { type Coordinates, type Place, type RentalName, toInstant } from "@vanwarden/contract";
import type { Handlers } from "../access/handlers";
import { type Access, sinceMsOf } from "../access/vehicle-access";
import type { Context } from "../platform/context";
import { createFairQueue } from "../platform/fair-queue";
import { PAGE_LIMIT, readCursor, toPage } from "../platform/http/paging";
import type { estimatePosition } from "./read-past-position";
import { type Cut, readTrips, readTripTotals, toTripSummary } from "./read-trips";

type TripRoute = "listTrips" | "readPastPosition";

/** Done on the trips thread. */
type HistoryTasks = {
  readCut(vehicle: Access): Promise<Cut | undefined>;
  estimatePosition(
    vehicleId: string,
    at: number,
    sinceMs: number,
  ): ReturnType<typeof estimatePosition>;
  findPlace(point: Coordinates): Promise<Place | null>;
};

export function tripRoutes(
  context: Context,
  tasks: HistoryTasks,
  readRentalAt: (vehicle: Access, atMs: number) => Promise<RentalName | null>,
): Handlers<TripRoute> {
  const { db, clock } = context;
  const inTurn = createFairQueue(1);

  return {
    async listTrips({ userId, vehicle, query }) {
      const { id, since } = vehicle;
      const cut = since ? await inTurn(userId, () => tasks.readCut(vehicle)) : undefined;
      const [beforeMs] = readCursor(query.cursor, 1);
      const [totals, page] = await Promise.all([
        readTripTotals(db, id, { ...query, cut }),
        readTrips(db, id, { ...query, cut }, { beforeMs, limit: PAGE_LIMIT }).then((rows) =>
          toPage(
            rows,
            (row) => toTripSummary(row, clock.now()),
            (row) => [row.startMs],
          ),
        ),
      ]);
      return { ...page, totals };
    },

    async readPastPosition({ userId, vehicle, query }) {
      const at = Date.parse(query.at);
      const sinceMs = sinceMsOf(vehicle);
      const estimate = await inTurn(userId, () => tasks.estimatePosition(vehicle.id, at, sinceMs));
      const where = at <= clock.now() ? estimate.where : null;
      const place = where && (await tasks.findPlace(where));
      return {
        status: where?.status ?? "unknown",
        lat: where?.lat ?? null,
        lon: where?.lon ?? null,
        kmh: where?.kmh ?? null,
        minuteKmh: where && estimate.minuteKmh,
        carried: estimate.trip?.carried ?? false,
        address: place?.en ?? null,
        place,
        erased: estimate.erased,
        fixAt: where && where.fixMs >= sinceMs ? toInstant(where.fixMs) : null,
        rental: at <= clock.now() ? await readRentalAt(vehicle, at) : null,
        tripId: estimate.trip?.id ?? null,
      };
    },
  };
}
