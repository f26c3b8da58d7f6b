/** SQL for the speed limit that this vehicle has now. */
export function speedLimitOf(vehicleId: string): string {
  return `(SELECT (limits ->> 'speedAboveKmh')::float8 FROM vehicles WHERE id = ${vehicleId})`;
}
