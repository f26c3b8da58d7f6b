import { addOsmand, addTeltonika } from "../../server/src/entry/admin/trackers";
import { type ServerOptions, startServer } from "../../server/src/entry/start-server";
import { createLog } from "../../server/src/platform/process/log";
import { wiringSchema } from "../../server/src/protocols/teltonika/wiring";
import { registerUnits, type UnitCard } from "../../server/src/units/registry";
import { withDatabase } from "./databases";

/** The real server inside this process, on a free loopback port unless told otherwise. */
export async function startLocalServer(options: Partial<ServerOptions> & { databaseUrl: string }) {
  const server = await startServer({
    host: "127.0.0.1",
    port: 0,
    teltonika: { host: "127.0.0.1", port: 0 },
    trustProxy: 1,
    clock: Date,
    log: createLog("error"),
    pushSender: null,
    mailSender: null,
    browserOrigins: [],
    ...options,
  });
  return {
    ...server,
    teltonikaPort: Number(server.teltonikaPort),
    url: `http://127.0.0.1:${server.port}`,
  };
}

export function issueCards(databaseUrl: string, count: number): Promise<UnitCard[]> {
  return withDatabase(databaseUrl, (db) => registerUnits(db, count));
}

type NewTracker =
  | { protocol: "osmand" }
  | {
      protocol: "teltonika";
      imei: string;
      wiring?: object;
      allowedFrom?: string[];
    };

/** Registers a tracker as `admin add-tracker` does. */
export function issueTracker(databaseUrl: string, tracker: NewTracker): Promise<UnitCard> {
  if (tracker.protocol === "osmand") return withDatabase(databaseUrl, addOsmand);
  const wiring = wiringSchema.parse(tracker.wiring ?? {});
  return withDatabase(databaseUrl, (db) => addTeltonika(db, tracker.imei, { ...tracker, wiring }));
}
