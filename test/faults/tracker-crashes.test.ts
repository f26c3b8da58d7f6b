import { HOUR_MS } from "@vanwarden/contract";
import { expect, test } from "vitest";
import { range } from "../support/reports";
import { openSite } from "../support/site";
import { openTeltonikaLink, teltonikaVehicle } from "../support/trackers";

test("kill -9 loses no acknowledged Teltonika record, and doubles none that is resent", async () => {
  const site = await openSite();
  const start = async () => ({ ...site, ...(await site.server({ TELTONIKA_PORT: "0" })) });
  let server = await start();
  const trackers = await Promise.all(
    range(1, 10).map(async () => ({ ...(await teltonikaVehicle(server)), acknowledged: 0 })),
  );

  // Each record tells of a crash, and so leaves one event.
  const firstMs = Date.now() - 48 * HOUR_MS;
  async function sendNext(tracker, link) {
    const count = await link.report({
      atMs: firstMs + tracker.acknowledged * 120_000,
      io: { 247: 1 },
    });
    tracker.acknowledged += count ?? 0;
    return count;
  }
  const eventsBeyondAcknowledged = () =>
    Promise.all(
      trackers.map(
        async ({ id, acknowledged }) =>
          (await site.db.query("SELECT FROM events WHERE vehicle_id = $1", [id])).length -
          acknowledged,
      ),
    );

  for (const killAt of [20, 40]) {
    const load = trackers.map(async (tracker) => {
      const link = await openTeltonikaLink(server, tracker.imei);
      while (await sendNext(tracker, link));
    });
    await expect.poll(() => trackers.every(({ acknowledged }) => acknowledged > killAt)).toBe(true);
    await Promise.all([server.stop("SIGKILL"), ...load]);
    expect(Math.min(...(await eventsBeyondAcknowledged()))).toBeGreaterThanOrEqual(0);
    server = await start();
  }

  for (const tracker of trackers)
    await sendNext(tracker, await openTeltonikaLink(server, tracker.imei));
  expect(await eventsBeyondAcknowledged()).toEqual(trackers.map(() => 0));
  expect(await server.stop("SIGTERM")).toBe(0);
});
