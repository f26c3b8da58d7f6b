import { RENTAL_OVERDUE } from "@vanwarden/contract";
import { recordEvent, type StepContext } from "../state/step-unit";

const NEXT_OVERDUE = `SELECT r.id, v.unit_serial AS "unitSerial"
  FROM rentals r JOIN vehicles v ON v.id = r.vehicle_id
  WHERE returned_ms IS NULL AND NOT overdue_alerted AND due_ms <= $1 AND NOT v.removed
  ORDER BY due_ms LIMIT 1 FOR NO KEY UPDATE OF r SKIP LOCKED`;

/** Raises the event for the next rental whose due time has passed. True while there may be more. */
export async function alertOverdueRental(context: StepContext): Promise<boolean> {
  const { db, clock } = context;
  if ((await db.query(NEXT_OVERDUE, [clock.now()])).length === 0) return false;

  await db.transaction(async (tx) => {
    const [due] = await tx.query<{ id: string; unitSerial: string }>(NEXT_OVERDUE, [clock.now()]);
    if (!due) return;
    await tx.query("UPDATE rentals SET overdue_alerted = true WHERE id = $1", [due.id]);
    await recordEvent(tx, context, due.unitSerial, { code: RENTAL_OVERDUE, isRequested: true });
  });
  return true;
}
