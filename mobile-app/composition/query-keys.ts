export const KEYS = {
  fleet: ["fleet"],
  profile: ["profile"],
  server: ["server"],
  alerts: ["alerts"],
  vehicles: ["vehicle"],
  invitation: (code?: string) => ["invitation", code],
  command: (id: string) => ["command", id],
  /** Everything else about one vehicle starts with this, so that it all goes when the vehicle does. */
  vehicle: (id: string) => ["vehicle", id],
  settings: (id: string) => ["vehicle", id, "settings"],
  limits: (id: string) => ["vehicle", id, "limits"],
  alarms: (id: string) => ["vehicle", id, "alarm"],
  events: (id: string) => ["vehicle", id, "events"],
  grants: (id: string) => ["vehicle", id, "grants"],
  /** What holds parts of several vehicles, and is fetched anew when one of them goes. */
  acrossVehicles: ["vehicle", "all"],
  ownGrants: ["vehicle", "own", "grants"],
  fleetEvents: ["vehicle", "all", "events"],
  event: (id: string, eventId: string) => ["vehicle", id, "event", eventId],
} as const;
