import { offerOf } from "../people";

async function ofAnothersCode({ world }) {
  const other = await world.account();
  const { code } = await other.call("createGrant", { body: { role: "manager" } });
  return { body: { code } };
}

export const SAMPLES = {
  createGrant: ({ world, vehicle }) => ({ body: offerOf(world.clock, vehicle, "guest") }),
  previewGrant: ofAnothersCode,
  acceptGrant: ofAnothersCode,
  listGrants: () => ({}),
  async endGrant({ world, vehicle }) {
    const body = offerOf(world.clock, vehicle, "guest");
    return { id: (await vehicle.account.call("createGrant", { body })).id };
  },
};
