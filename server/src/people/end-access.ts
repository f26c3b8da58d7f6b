import type { Queryable } from "../platform/database/database";
import type { StepContext } from "../state/step-unit";

/** Ends all that a person has under way on vehicles where they no longer have a role. */
export async function endAccess(
  tx: Queryable,
  _context: StepContext,
  userId: string,
  vehicleIds: string[],
): Promise<void> {
  await tx.query("DELETE FROM pushes WHERE user_id = $1 AND vehicle_id = ANY($2)", [
    userId,
    vehicleIds,
  ]);
}
