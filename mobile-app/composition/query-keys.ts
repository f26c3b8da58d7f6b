export const KEYS = {
  fleet: ["fleet"],
  profile: ["profile"],
  server: ["server"],
  alerts: ["alerts"],
  vehicles: ["vehicle"],
  command: (id: string) => ["command", id],
  /** Everything else about one vehicle starts with this, so that it all goes when the vehicle does. */
  vehicle: (id: string) => ["vehicle", id],
  settings: (id: string) => ["vehicle", id, "settings"],
  limits: (id: string) => ["vehicle", id, "limits"],
  alarms: (id: string) => ["vehicle", id, "alarm"],
  events: (id: string) => ["vehicle", id, "events"],
  fleetEvents: ["vehicle", "all", "events"],
  event: (id: string, eventId: string) => ["vehicle", id, "event", eventId],
} as const;
