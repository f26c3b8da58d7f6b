import { HOUR_MS, MINUTE_MS, toInstant } from "@vanwarden/contract";
import { doorAlarm, driveAt } from "../reports";

const ofVehicle =
  (input = {}) =>
  ({ vehicle }) => ({ id: vehicle.id, ...input });

async function ofQueuedCommand({ world, vehicle }) {
  await vehicle.link.drop();
  world.clock.advance(HOUR_MS);
  return { id: (await vehicle.command("disarm")).body.id };
}

async function ofEvent({ vehicle }) {
  await vehicle.link.report(doorAlarm());
  return { id: (await vehicle.events())[0].id };
}

async function ofTrip({ world, vehicle }) {
  const startMs = world.clock.now() + MINUTE_MS;
  world.clock.advance(HOUR_MS);
  await vehicle.link.backlog(driveAt(60, startMs, 10));
  await world.tripsSettled();
  return { id: (await vehicle.trips())[0].id };
}

export const SAMPLES = {
  listVehicles: () => ({}),
  changeVehicle: ofVehicle({ body: { name: "Old Blue" } }),
  removeVehicle: ofVehicle(),
  readState: ofVehicle(),
  sendCommand: ofVehicle({ body: { type: "disarm" } }),
  readCommand: ofQueuedCommand,
  cancelCommand: ofQueuedCommand,
  listEvents: ofVehicle(),
  readEvent: ofEvent,
  listTrips: ofVehicle(),
  exportTrips: ofVehicle(),
  readTrip: ofTrip,
  exportTrack: ofTrip,
  readPastPosition: ({ world, vehicle }) => ({
    id: vehicle.id,
    query: { at: toInstant(world.clock.now()) },
  }),
  readTrends: ofVehicle(),
  readSettings: ofVehicle(),
  saveSettings: ofVehicle({ body: { shockSens: 3 } }),
};
