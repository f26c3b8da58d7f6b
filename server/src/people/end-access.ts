import { failUnsentCommandsOf } from "../commands/cancel-command";
import { endFerriesOf } from "../limits/temporary-mode";
import type { Queryable } from "../platform/database/database";
import type { StepContext } from "../state/step-unit";
import { endLinksOfPerson } from "../theft/theft-store";
import { deleteTimers } from "../timers/timer-store";

/** Ends all that a person has under way on vehicles where they no longer have a role. */
export async function endAccess(
  tx: Queryable,
  context: StepContext,
  userId: string,
  vehicleIds: string[],
): Promise<void> {
  await tx.query("DELETE FROM pushes WHERE user_id = $1 AND vehicle_id = ANY($2)", [
    userId,
    vehicleIds,
  ]);
  await deleteTimers(tx, "user_id = $1 AND vehicle_id = ANY($2)", [userId, vehicleIds]);
  await endLinksOfPerson(tx, userId, vehicleIds);
  await endFerriesOf(tx, context, userId, vehicleIds);
  await failUnsentCommandsOf(tx, userId, vehicleIds);
}
