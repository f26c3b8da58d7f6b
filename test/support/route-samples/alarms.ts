import { doorAlarm } from "../reports";

async function ofAlarm({ vehicle }) {
  await vehicle.link.report(doorAlarm());
  return { id: (await vehicle.events())[0].alarmId };
}

export const SAMPLES = {
  readAlarm: ofAlarm,
  takeAlarm: ofAlarm,
  closeAlarm: async (given) => ({ ...(await ofAlarm(given)), body: { note: "It was the wind." } }),
};
