/** SQL for the vehicle to which the thing with the id $2 belongs. */
export const VEHICLE_ID_OF = {
  vehicles: "$2",
  alarms: "(SELECT vehicle_id FROM alarms WHERE id = $2)",
  commands: "(SELECT vehicle_id FROM commands WHERE id = $2)",
  events: "(SELECT vehicle_id FROM events WHERE id = $2)",
  "heater-timers": "(SELECT vehicle_id FROM heater_timers WHERE id = $2)",
  rentals: "(SELECT vehicle_id FROM rentals WHERE id = $2)",
  trips: "(SELECT vehicle_id FROM trips WHERE id = $2)",
};

/** The first part of a path whose `:id` belongs to a vehicle. */
export type Resource = keyof typeof VEHICLE_ID_OF;

/** SQL for whether the guest with the access `a` may know of that thing. Left out where its routes decide. */
export const IS_SINCE: Partial<Record<Resource, string>> = {
  commands:
    "(SELECT open OR greatest(sent_at, dispatched_at) >= a.since FROM commands WHERE id = $2)",
  rentals: `EXISTS (SELECT FROM grants
    WHERE rental_id = $2 AND user_id = a.user_id AND starts_at >= a.since)`,
  trips: "(SELECT end_ms > extract(epoch FROM a.since) * 1000 FROM trips WHERE id = $2)",
};
