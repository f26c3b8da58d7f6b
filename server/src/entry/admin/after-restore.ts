import { endAllSessions } from "../../access/sessions";
import { failCommandsOfVehicles } from "../../commands/command-store";
import { endAllCodes } from "../../mail/codes";
import { endAllInvitations } from "../../people/change-grants";
import type { Database, Queryable } from "../../platform/database/database";
import { resendAllSettings } from "../../settings/resend-all";
import { endReports } from "../../theft/theft-store";
import { switchAllTimersOff } from "../../timers/timer-store";

async function endOpenCommands(tx: Queryable): Promise<number> {
  const open = await tx.query<{ id: string }>("SELECT vehicle_id AS id FROM commands WHERE open");
  const vehicleIds = open.map(({ id }) => id);
  return (await failCommandsOfVehicles(tx, vehicleIds, "cancelled")).length;
}

/** Ends what a dump has brought back to life, and returns what the operator has to know. */
export async function afterRestore(db: Database, now: number): Promise<string> {
  const done = await db.transaction(async (tx) => ({
    signIns: await endAllSessions(tx),
    codes: await endAllCodes(tx),
    invitations: await endAllInvitations(tx),
    vehicles: await resendAllSettings(tx, now),
    timers: await switchAllTimersOff(tx),
    theftLinks: await endReports(tx, "true", []),
    commands: await endOpenCommands(tx),
  }));
  return `Sign-ins ended: ${done.signIns}
Mailed codes ended: ${done.codes}
Unused invitations ended: ${done.invitations}
Open commands ended: ${done.commands}
Heater timers switched off: ${done.timers}
Links for the police ended: ${done.theftLinks}
Vehicles whose settings will be sent again: ${done.vehicles}

Still to do:
- Repeat the sales and removals since the dump. Former owners have those vehicles back until you run reset-unit for each. Give the new PIN to today's owner.
- Positions erased and PINs replaced since the dump are back. Tell owners to repeat both in the app.
- Passwords changed and accounts deleted since the dump are back too. Run reset-password for each.
- People whose access was revoked since the dump have it back. Tell owners to check People.
- Trackers are guarded in the arm mode that they had at the dump, and Ferry, Workshop, limits and
  rentals are as they were then. Tell owners to check each vehicle.
- Tell every user to sign in again. A signed-out phone gets no alarms. They must also switch their heater timers on, and report a stolen vehicle anew.`;
}
