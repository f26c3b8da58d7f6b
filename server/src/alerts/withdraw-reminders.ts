/** WITH queries that take these vehicles' repeated pushes and alarm mails out of the outbox. */
export function withdrawReminders(vehicleIdsSql: string): string {
  const ofVehicles = `vehicle_id = ANY(ARRAY(${vehicleIdsSql}))`;
  return `withdrawn_pushes AS (DELETE FROM pushes WHERE ${ofVehicles} AND is_reminder),
    withdrawn_mails AS (DELETE FROM mails WHERE ${ofVehicles})`;
}
