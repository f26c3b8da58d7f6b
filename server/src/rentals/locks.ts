import type { Queryable } from "../platform/database/database";

/** Changes to a vehicle's rentals take turns. Its unit stays free, so no report waits for them. */
export async function lockRentals(tx: Queryable, vehicleId: string): Promise<void> {
  await tx.query("SELECT pg_advisory_xact_lock(hashtext('rentals'), hashtext($1))", [vehicleId]);
}

/** Waits for changes to these vehicles' rentals, and holds back further ones until the commit. */
export async function holdRentals(tx: Queryable, vehicleIds: string[]): Promise<void> {
  await tx.query(
    "SELECT pg_advisory_xact_lock_shared(hashtext('rentals'), hashtext(id)) FROM unnest($1::text[]) AS id",
    [vehicleIds],
  );
}
