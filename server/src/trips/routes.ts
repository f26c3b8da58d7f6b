import { type Coordinates, type Place, toInstant } from "@vanwarden/contract";
import type { Handlers } from "../access/handlers";
import type { Context } from "../platform/context";
import type { Queryable } from "../platform/database/database";
import { PAGE_LIMIT, readCursor, toPage } from "../platform/http/paging";
import { readFixesAround, readTrack } from "./read-track";
import { readTrip, readTripAt, readTrips, readTripTotals, toTripSummary } from "./read-trips";
import { whereOnTrack, whereParked } from "./rules/past-position";
import { thinTrack } from "./rules/thin-track";
import { trackGpx } from "./track-gpx";
import { toTrackPoints } from "./track-json";
import { tripsCsv } from "./trips-csv";

type TripRoute = "listTrips" | "exportTrips" | "readTrip" | "exportTrack" | "readPastPosition";

export function tripRoutes(
  context: Context,
  findPlace: (point: Coordinates) => Promise<Place | null>,
): Handlers<TripRoute> {
  const { db, clock } = context;

  function inOneSnapshot<Result>(read: (tx: Queryable) => Promise<Result>) {
    return db.transaction(async (tx) => {
      await tx.query("SET TRANSACTION ISOLATION LEVEL REPEATABLE READ READ ONLY");
      return read(tx);
    });
  }

  function readTripWithTrack(id: string) {
    return inOneSnapshot(async (tx) => {
      const trip = await readTrip(tx, id);
      return { trip, track: await readTrack(tx, trip) };
    });
  }

  return {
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

    async readTrip({ id, query }) {
      const { trip, track } = await readTripWithTrack(id);
      const points = thinTrack(track, query.maxPoints ?? track.length);
      return {
        ...toTripSummary(trip, clock.now()),
        points: toTrackPoints(points),
      };
    },

    async exportTrack({ vehicle: { name }, id }) {
      const { track } = await readTripWithTrack(id);
      return { filename: "track.gpx", chunks: trackGpx(name, toTrackPoints(track)) };
    },

    readPastPosition: ({ vehicle: { id }, query }) =>
      inOneSnapshot(async (tx) => {
        const at = Date.parse(query.at);
        const trip = await readTripAt(tx, id, at);
        const estimate = trip
          ? whereOnTrack(await readTrack(tx, trip), at)
          : whereParked(await readFixesAround(tx, id, at), at);
        const where = at <= clock.now() ? estimate : null;
        const place = where && (await findPlace(where));
        return {
          status: where?.status ?? "unknown",
          lat: where?.lat ?? null,
          lon: where?.lon ?? null,
          kmh: where?.kmh ?? null,
          address: place?.en ?? null,
          place,
          fixAt: where && toInstant(where.fixMs),
          tripId: trip?.id ?? null,
        };
      }),
  };
}
