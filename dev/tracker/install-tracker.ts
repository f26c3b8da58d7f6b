import { randomInt } from "node:crypto";
import type { ReportedFix } from "@vanwarden/contract";
import type { Clock } from "../../server/src/platform/context";
import { issueTracker } from "../tools/local-server";
import { WIRING } from "./installation";
import { SimulatedOsmand } from "./simulated-osmand";
import { SimulatedTeltonika } from "./simulated-teltonika";

export type Site = {
  serverUrl: string;
  teltonikaPort: number;
  databaseUrl: string;
  clock?: Clock;
};

/** Each registers a simulated tracker as an operator would, and leaves it to be started. */
export const INSTALLERS = {
  async teltonika(site: Site, fix?: ReportedFix, wiring: object = WIRING) {
    const imei = `35${randomInt(1e12, 1e13)}`;
    const card = await issueTracker(site.databaseUrl, { protocol: "teltonika", imei, wiring });
    return { card, unit: new SimulatedTeltonika({ ...site, port: site.teltonikaPort, imei, fix }) };
  },

  async osmand(site: Site, fix?: ReportedFix) {
    const card = await issueTracker(site.databaseUrl, { protocol: "osmand" });
    return { card, unit: new SimulatedOsmand({ ...site, key: card.key, fix }) };
  },
};
