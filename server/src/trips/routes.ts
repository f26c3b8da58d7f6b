import { type Coordinates, type Place, toInstant } from "@vanwarden/contract";
import type { Handlers } from "../access/handlers";
import type { Context } from "../platform/context";
import { PAGE_LIMIT, readCursor, toPage } from "../platform/http/paging";
import { estimatePosition } from "./read-past-position";
import { readTrips, readTripTotals, toTripSummary } from "./read-trips";
import { inOneSnapshot } from "./snapshot";
import { trackRoutes } from "./track-routes";
import { tripsCsv } from "./trips-csv";

type TripRoute = "listTrips" | "exportTrips" | "readTrip" | "exportTrack" | "readPastPosition";

export function tripRoutes(
  context: Context,
  findPlace: (point: Coordinates) => Promise<Place | null>,
): Handlers<TripRoute> {
  const { db, clock } = context;

  return {
    ...trackRoutes(context),

    async listTrips({ vehicle: { id }, query }) {
      const [beforeMs] = readCursor(query.cursor, 1);
      const [totals, page] = await Promise.all([
        readTripTotals(db, id, query),
        readTrips(db, id, query, { beforeMs, limit: PAGE_LIMIT }).then((rows) =>
          toPage(
            rows,
            (row) => toTripSummary(row, clock.now()),
            (row) => [row.startMs],
          ),
        ),
      ]);
      return { ...page, totals };
    },

    async exportTrips({ vehicle, query }) {
      return { filename: "trips.csv", chunks: tripsCsv(context, vehicle, query) };
    },

    async readPastPosition({ vehicle: { id }, query }) {
      const at = Date.parse(query.at);
      const estimate = await inOneSnapshot(db, (tx) => estimatePosition(tx, id, at));
      const where = at <= clock.now() ? estimate.where : null;
      const place = where && (await findPlace(where));
      return {
        status: where?.status ?? "unknown",
        lat: where?.lat ?? null,
        lon: where?.lon ?? null,
        kmh: where?.kmh ?? null,
        minuteKmh: where && estimate.minuteKmh,
        carried: estimate.trip?.carried ?? false,
        address: place?.en ?? null,
        place,
        fixAt: where && toInstant(where.fixMs),
        tripId: estimate.trip?.id ?? null,
      };
    },
  };
}
