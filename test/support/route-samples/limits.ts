import { HOUR_MS, toInstant } from "@vanwarden/contract";

export const SAMPLES = {
  readLimits: ({ vehicle }) => ({ id: vehicle.id }),
  saveLimits: ({ vehicle }) => ({
    id: vehicle.id,
    body: { interiorAboveC: 30, countries: ["DE"] },
  }),
  startTemporaryMode: ({ world, vehicle }) => ({
    id: vehicle.id,
    body: { kind: "ferry", until: toInstant(world.clock.now() + HOUR_MS) },
  }),
  endTemporaryMode: ({ vehicle }) => ({ id: vehicle.id }),
};
