import PQueue from "p-queue";
import type { Handlers } from "../access/handlers";
import type { Clock } from "../platform/context";
import { createFairQueue } from "../platform/fair-queue";
import { notFound } from "../platform/http/refusal";
import { TextStream } from "../platform/http/streams";
import type { DownloadRequest, DownloadTasks } from "./download-tasks";

type DownloadRoute = "readTrip" | "exportTrack" | "exportTrips" | "exportEvents" | "exportRentals";

/** The answers that grow with history. This thread only passes their text on. */
export function downloadRoutes(clock: Clock, tasks: DownloadTasks): Handlers<DownloadRoute> {
  const inTurn = createFairQueue(1);
  // Chunks go first: a download that can finish frees its memory before another takes more.
  const steps = new PQueue({ concurrency: 1 });

  async function* chunksOf(id: string) {
    const read = () => steps.add(() => tasks.readChunk(id), { priority: 1 });
    try {
      for (let chunk = await read(); chunk !== null; chunk = await read()) yield chunk;
    } finally {
      await tasks.closeDownload(id);
    }
  }

  async function stream(userId: string, request: DownloadRequest) {
    const opened = await inTurn(userId, () =>
      steps.add(() => tasks.openDownload(request, clock.now())),
    );
    if (!opened) throw notFound();
    return new TextStream(chunksOf(opened.id), opened.heldBytes);
  }

  return {
    readTrip: ({ userId, id, vehicle, query }) =>
      stream(userId, { format: "json", vehicle, tripId: id, ...query }),

    exportTrack: async ({ userId, id, vehicle }) => ({
      filename: "track.gpx",
      text: await stream(userId, { format: "gpx", vehicle, tripId: id }),
    }),

    exportTrips: async ({ userId, vehicle, query }) => ({
      filename: "trips.csv",
      text: await stream(userId, { format: "trips.csv", vehicle, query }),
    }),

    exportRentals: async ({ userId, vehicles, query }) => ({
      filename: "rentals.csv",
      text: await stream(userId, { format: "rentals.csv", vehicles, query }),
    }),

    exportEvents: async ({ userId, vehicle, query }) => ({
      filename: "events.csv",
      text: await stream(userId, { format: "events.csv", vehicle, query }),
    }),
  };
}
