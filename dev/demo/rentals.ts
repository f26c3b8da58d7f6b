import { DAY_MS, HOUR_MS, toInstant } from "@vanwarden/contract";
import type { ApiClient } from "../tools/api-client";

const INCLUDED_KM_PER_DAY = 120;
const FIRST_BOOKING = 2401;

/** In days from today. */
type DemoRental = [start: number, due: number, returned?: number];

const PAST: DemoRental[] = [
  [-27, -20, -20],
  [-20, -13, -13],
];

const RENTALS_OF: Record<string, DemoRental[]> = {
  "Adria 3": [...PAST, [-5, 4]],
  "Fjord 7": [...PAST, [-9, -1]],
  "Dolomiti 12": [...PAST, [-8, -1, -1]],
  "Schwarzwälder 9": [[-12, -5, -5]],
};

/** Gives the rental company past, running and overdue rentals. A third of a larger fleet is out. */
export async function rentOut(account: ApiClient, featured: number): Promise<void> {
  const hourMs = Math.floor(Date.now() / HOUR_MS) * HOUR_MS;
  const instant = (days: number) => toInstant(hourMs + days * DAY_MS);
  const vehicles = await account.call("listVehicles");
  const rentals = vehicles.flatMap(({ id, name }, index) => {
    const isOut = index >= featured && (index - featured) % 3 === 0;
    const plans = RENTALS_OF[name] ?? (isOut ? [[-1, 1 + (index % 13)]] : []);
    return plans.map((days) => ({ id, days }));
  });

  for (const [index, { id, days }] of rentals.sort((a, b) => a.days[0] - b.days[0]).entries()) {
    const [start, due, returned] = days;
    const body = {
      reference: `B-${FIRST_BOOKING + index}`,
      startAt: instant(start),
      dueAt: instant(due),
      returnedAt: returned === undefined ? null : instant(returned),
      includedKm: (due - start) * INCLUDED_KM_PER_DAY,
    };
    await account.call("handOver", { id, body });
  }
}
