import { DAY_MS, toInstant } from "@vanwarden/contract";

const newTimer = ({ world, vehicle }) => ({
  id: vehicle.id,
  body: {
    time: "07:00",
    weekdays: [1, 5],
    timeZone: "Europe/Berlin",
    minutes: 30,
    until: toInstant(world.clock.now() + 30 * DAY_MS),
  },
});

async function ofTimer(given) {
  return { id: (await given.vehicle.account.call("addHeaterTimer", newTimer(given))).id };
}

async function ofStolenVehicle({ vehicle: { id, account } }) {
  await account.call("makeTheftLink", { id });
  return { id };
}

export const SAMPLES = {
  listHeaterTimers: (given) => ofTimer(given).then(() => ({ id: given.vehicle.id })),
  addHeaterTimer: newTimer,
  changeHeaterTimer: async (given) => ({ ...(await ofTimer(given)), body: { enabled: false } }),
  deleteHeaterTimer: ofTimer,
  exportEvents: ({ vehicle }) => ({ id: vehicle.id }),
  makeTheftLink: ofStolenVehicle,
  readTheftLink: ofStolenVehicle,
  endTheftLink: ofStolenVehicle,
};
