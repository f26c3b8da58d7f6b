import { type Language, toInstant } from "@vanwarden/contract";
import { roleAt } from "../access/vehicle-access";
import type { FindPlace } from "../geo/find-place";
import type { Point } from "../geo/fix";
import { fingerprint } from "../platform/crypto";
import type { Queryable } from "../platform/database/database";
import { readStatesByIds } from "../state/read-state";
import { readTrail, type TrailStart } from "./read-trail";
import { type StolenVehicle, vehicleSection } from "./vehicle-section";

/** The longer a trail, the longer it is kept, so that it costs little however many look. */
const KEPT_MS_PER_POINT = 25;

type Report = StolenVehicle & TrailStart & { id: string };

/** Whoever was given this link must still have access. */
async function findReport(db: Queryable, secret: string, now: number): Promise<Report | undefined> {
  const [report] = await db.query<Report>(
    `SELECT r.id, v.id AS "vehicleId", v.name, v.plate, r.reported_at AS "reportedAt",
       r.expires_at AS "expiresAt", r.start_fix_ms AS "startFixMs"
     FROM theft_links l JOIN theft_reports r ON r.id = l.report_id JOIN vehicles v ON v.id = r.vehicle_id
     WHERE l.secret_hash = $1 AND r.expires_at > $2
       AND ${roleAt("$2", "l.user_id", "r.vehicle_id")} <> 'guest'`,
    [fingerprint(secret), toInstant(now)],
  );
  return report;
}

/** Runs on the trips thread. It gives the content of a link's page, or null for a link that is not valid. */
export function createTheftPageTask(db: Queryable, findPlace: FindPlace) {
  const trails = new Map<string, Point[]>();

  async function trailOf({ id, ...start }: Report, now: number) {
    const kept = trails.get(id);
    if (kept) return kept;
    const trail = await readTrail(db, start, now);
    trails.set(id, trail);
    setTimeout(() => trails.delete(id), KEPT_MS_PER_POINT * trail.length).unref();
    return trail;
  }

  return async (secret: string, language: Language, now: number): Promise<string | null> => {
    const report = await findReport(db, secret, now);
    if (!report) return null;

    const [state] = await readStatesByIds(db, [report.vehicleId]);
    const { lat = null, lon = null, fixAt = null, kmh = null, accuracyM = null } = state ?? {};
    if (lat === null || lon === null || fixAt === null)
      return vehicleSection(report, null, language, now);

    const trail = (await trailOf(report, now)).filter(({ t }) => t < Date.parse(fixAt));
    const place = findPlace({ lat, lon });
    return vehicleSection(report, { lat, lon, fixAt, kmh, accuracyM, place, trail }, language, now);
  };
}
