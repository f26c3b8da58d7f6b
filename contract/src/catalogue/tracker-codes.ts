/** The events that the server raises for a tracker, and a native unit raises by itself. */
export const TRACKER_CODES = {
  modes: { armed: 201, disarmed: 202, active_security: 210, stay_home: 211 },
  armingRefused: 213,
  bypass: { ended: 240, begun: 241 },
  heater: { started: 501, stopped: 502, over: 503, low: 523, gas: 531 },
  panic: { on: 701, off: 702 },
  /** When a contact comes on, when that is an alarm, and when it goes off. */
  contacts: {
    ignition: { on: 401, alarm: [401, 107], off: 402 },
    gas: { on: 601, off: 611 },
    unplugged: { on: 307, alarm: [130], off: 308 },
    gsmJammed: { on: 133, alarm: [133] },
    gpsJammed: { on: 134, alarm: [134] },
    crash: { on: 710, alarm: [710] },
    alarmInput: { on: 704, alarm: [704] },
    towing: { alarm: [121] },
  },
} as const;
