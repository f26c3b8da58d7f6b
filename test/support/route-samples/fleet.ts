import { doorAlarm } from "../reports";

export const SAMPLES = {
  async listFleetEvents({ vehicle }) {
    await vehicle.link.report(doorAlarm());
    return {};
  },
  findPlaces: () => ({
    body: {
      positions: [
        { lat: 45.9, lon: 6.13 },
        { lat: -50, lon: -130 },
      ],
    },
  }),
};
