import { HOUR_MS, type TripSummary } from "@vanwarden/contract";
import type { UnitCard } from "../../server/src/units/registry";
import { DEMO_LOGINS } from "../demo/logins";
import { registerAccount } from "../tools/api-client";
import { tripsSettled } from "../tools/trips-settled";

/** How far to move a recording, so that it ends an hour ago. */
export function shiftToRecentPast(times: number[]): number {
  return Date.now() - HOUR_MS - times.reduce((latest, t) => Math.max(latest, t), -Infinity);
}

/** Adds the unit to a new account. `outcome` is what the server has made of all that it was sent. */
export async function addReplayVehicle(serverUrl: string, databaseUrl: string, card: UnitCard) {
  const account = await registerAccount(serverUrl, DEMO_LOGINS.owner);
  const { id } = await account.call("addVehicle", {
    body: { unitSerial: card.serial, pin: card.pin, name: "Replay" },
  });

  async function outcome() {
    await tripsSettled(databaseUrl);
    const trips: TripSummary[] = [];
    let cursor: string | undefined;
    do {
      const page = await account.call("listTrips", { id, query: { cursor } });
      trips.push(...page.items);
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    return { trips: trips.reverse(), state: await account.call("readState", { id }) };
  }
  return { outcome };
}
