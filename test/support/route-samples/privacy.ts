import { DAY_MS, toInstant } from "@vanwarden/contract";

export const SAMPLES = {
  setRetention: ({ vehicle }) => ({ id: vehicle.id, body: { keepPositionsDays: 90 } }),
  async eraseRentalPositions({ world, vehicle: { account, id } }) {
    const body = { reference: "R-1", dueAt: toInstant(world.clock.now() + DAY_MS) };
    return { id: (await account.call("handOver", { id, body })).id };
  },
  renewPin: ({ vehicle }) => ({ id: vehicle.id }),
  confirmPin: async ({ vehicle: { account, id } }) => ({
    id,
    body: await account.call("renewPin", { id }),
  }),
};
