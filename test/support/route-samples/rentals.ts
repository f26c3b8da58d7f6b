import { DAY_MS, HOUR_MS, toInstant } from "@vanwarden/contract";

function handOver({ world, vehicle }) {
  const [startAt, dueAt] = [-HOUR_MS, DAY_MS].map((ms) => toInstant(world.clock.now() + ms));
  return { id: vehicle.id, body: { reference: "B-1042", startAt, dueAt, includedKm: 250 } };
}

const ofRental =
  (input = {}) =>
  async (setting) => {
    const { id } = await setting.vehicle.account.call("handOver", handOver(setting));
    return { id, ...input };
  };

async function ofAll(setting) {
  await ofRental()(setting);
  return {};
}

export const SAMPLES = {
  handOver,
  listRentals: ofAll,
  exportRentals: ofAll,
  inviteRenter: ofRental(),
  readRental: ofRental(),
  returnRental: ofRental({ body: {} }),
  correctRental: ofRental({ body: { includedKm: 500 } }),
  deleteRental: ofRental(),
};
