export const SAMPLES = {
  renewPin: ({ vehicle }) => ({ id: vehicle.id }),
  confirmPin: async ({ vehicle: { account, id } }) => ({
    id,
    body: await account.call("renewPin", { id }),
  }),
};
