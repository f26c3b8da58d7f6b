export const SAMPLES = {
  readLimits: ({ vehicle }) => ({ id: vehicle.id }),
  saveLimits: ({ vehicle }) => ({
    id: vehicle.id,
    body: { interiorAboveC: 30, countries: ["DE"] },
  }),
};
