import type { Handlers } from "../access/handlers";
import type { Context } from "../platform/context";
import { readTrack } from "./read-track";
import { readTrip, toTripSummary } from "./read-trips";
import { thinTrack } from "./rules/thin-track";
import { inOneSnapshot } from "./snapshot";
import { trackGpx } from "./track-gpx";
import { toTrackPoints } from "./track-json";

export function trackRoutes({ db, clock }: Context): Handlers<"readTrip" | "exportTrack"> {
  function readTripWithTrack(id: string) {
    return inOneSnapshot(db, async (tx) => {
      const trip = await readTrip(tx, id);
      return { trip, track: await readTrack(tx, trip) };
    });
  }

  return {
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
  };
}
