import { toUnit } from "../access/topics";
import { publish } from "../platform/bus/publish";
import type { Queryable } from "../platform/database/database";
import { lockUnits } from "../state/unit-records";
import { lockSettings, writeSettings } from "./settings-store";
import { withNewVersion } from "./unit-sync";

// Past any version given out since the dump, so that a late answer to one of those confirms nothing.
const VERSIONS_SKIPPED = 10_000;

/** After a restore, a unit may hold newer values than the database. Gives the number of vehicles. */
export async function resendAllSettings(tx: Queryable, now: number): Promise<number> {
  const owned = await tx.query<{ serial: string }>(
    "SELECT serial FROM vehicles JOIN units ON serial = unit_serial WHERE equipment IS NULL",
  );
  const serials = owned.map(({ serial }) => serial);
  await lockUnits(tx, serials);
  await tx.query(
    "UPDATE units SET settings_version = settings_version + $2 WHERE serial = ANY($1)",
    [serials, VERSIONS_SKIPPED],
  );

  const changed = (await lockSettings(tx, serials)).map((before) => {
    const values = (before.status === "failed" && before.confirmed) || before.requested;
    const version = before.version + VERSIONS_SKIPPED;
    return { ...before, ...withNewVersion(before, { version, values }, now) };
  });
  await writeSettings(tx, changed, now);
  await publish(
    tx,
    serials.map((serial) => toUnit.message(["outgoing", serial])),
  );
  return changed.length;
}
