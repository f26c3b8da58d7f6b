import { randomUUID } from "node:crypto";
import type { EventExport, RentalExport, TripExport } from "@vanwarden/contract";
import { type Access, sinceMsOf, type VisibleVehicle } from "../access/vehicle-access";
import { eventsCsv } from "../events/events-csv";
import type { FindPlace } from "../geo/find-place";
import type { Point } from "../geo/fix";
import type { Database } from "../platform/database/database";
import { Refusal } from "../platform/http/refusal";
import { slicesOf } from "../platform/slices";
import { rentalsCsv } from "../rentals/rentals-csv";
import { decodePoints, encodePoints } from "../trips/binary-fixes";
import { readCut, readPartSince } from "../trips/cut-trips";
import { readTrip, toTripSummary } from "../trips/read-trips";
import { thinTrack } from "../trips/rules/thin-track";
import { inOneSnapshot } from "../trips/snapshot";
import { trackGpx } from "../trips/track-gpx";
import { toTrackPoints, tripJson } from "../trips/track-json";
import { tripsCsv } from "../trips/trips-csv";

const POINTS_PER_CHUNK = 2000;

export type DownloadRequest =
  | { format: "json"; vehicle: VisibleVehicle; tripId: string; maxPoints?: number }
  | { format: "gpx"; vehicle: VisibleVehicle; tripId: string }
  | { format: "trips.csv"; vehicle: VisibleVehicle; query: TripExport }
  | { format: "events.csv"; vehicle: VisibleVehicle; query: EventExport }
  | { format: "rentals.csv"; vehicles: Access[]; query: RentalExport };

export type DownloadTasks = ReturnType<typeof createDownloadTasks>;

/** As bytes, a track waits for a slow reader in far less memory. */
function encodePages(track: Point[]): Buffer[] {
  return slicesOf(track, POINTS_PER_CHUNK).map(encodePoints);
}

function* takePages(pages: Buffer[]) {
  for (let page = pages.shift(); page; page = pages.shift())
    yield toTrackPoints(decodePoints(page));
}

/** Runs on the trips thread, which makes the text of big answers one chunk at a time. */
export function createDownloadTasks(db: Database, findPlace: FindPlace) {
  const open = new Map<string, Iterator<string> | AsyncIterator<string>>();

  async function prepare(request: DownloadRequest, now: number) {
    const clock = { now: () => now };
    if (request.format === "rentals.csv")
      return { chunks: rentalsCsv({ db, clock }, request.vehicles, request.query), heldBytes: 0 };
    if (request.format === "events.csv")
      return { chunks: eventsCsv(db, request.vehicle, request.query), heldBytes: 0 };
    if (request.format === "trips.csv") {
      const query = { ...request.query, cut: await readCut(db, findPlace, request.vehicle) };
      return { chunks: tripsCsv({ db, clock }, request.vehicle, query), heldBytes: 0 };
    }
    const maxPoints = request.format === "json" ? request.maxPoints : undefined;
    const { trip, track } = await inOneSnapshot(db, async (tx) =>
      readPartSince(tx, findPlace, await readTrip(tx, request.tripId), sinceMsOf(request.vehicle)),
    );
    const pages = encodePages(thinTrack(track, maxPoints ?? track.length));
    return {
      chunks:
        request.format === "json"
          ? tripJson(toTripSummary(trip, now), takePages(pages))
          : trackGpx(request.vehicle.name, takePages(pages), trip.positionsErased),
      heldBytes: pages.reduce((bytes, page) => bytes + page.length, 0),
    };
  }

  return {
    /** Null when the trip is gone, as after backlog has merged it into another. */
    async openDownload(request: DownloadRequest, now: number) {
      try {
        const { chunks, heldBytes } = await prepare(request, now);
        const id: string = randomUUID();
        open.set(id, chunks);
        return { id, heldBytes };
      } catch (error) {
        if (error instanceof Refusal) return null;
        throw error;
      }
    },

    /** Null at the end. */
    async readChunk(id: string): Promise<string | null> {
      const next = await open.get(id)?.next();
      if (!next) throw new Error("The download was lost with its thread.");
      return next.done ? null : next.value;
    },

    closeDownload: async (id: string) => void open.delete(id),
  };
}
