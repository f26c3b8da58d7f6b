import { MINUTE_MS } from "@vanwarden/contract";
import { about } from "../../../../../test/support/about";
import { conclude, feed, newTripFinder } from "../trip-finder";

export function tripsOn(plan) {
  const finder = newTripFinder();
  return [...feed(finder, plan.samples()).trips, ...conclude(finder).trips].map((trip) => ({
    km: trip.distanceM / 1000,
    top: trip.maxKmh,
    carried: trip.carried,
    minutes: (trip.end.t - trip.start.t) / MINUTE_MS,
  }));
}

export const driven = (km) => ({ km: about(km), carried: false });
export const carried = (km) => ({ km: about(km), carried: true });
