import { expect, test } from "vitest";
import { apiClient } from "../../dev/tools/api-client";
import { startDatabaseProxy } from "../support/database-proxy";
import { openPhone } from "../support/phone-socket";
import { doorAlarm, withCodes } from "../support/reports";
import { openSite } from "../support/site";

test.each(["cut", "stall"])(
  "a server whose database connections %s says so, loses nothing and recovers",
  async (fault) => {
    const site = await openSite();
    const proxy = await startDatabaseProxy(site.databaseUrl);
    const [server, healthy] = await Promise.all([
      site.server({ DATABASE_URL: proxy.url }),
      site.server(),
    ]);
    const vehicle = await site.vehicle(server);
    const { account, link, id } = vehicle;
    const phone = await openPhone(server.url, account.token);

    proxy.inject(fault);
    const seq = link.post(doorAlarm());
    const missed = await apiClient(healthy.url, account.token).call("sendCommand", {
      id,
      body: { type: "disarm" },
    });
    const answers = await Promise.all([account.attempt("health"), account.attempt("listVehicles")]);
    expect(answers).toMatchObject(Array(2).fill({ status: 503, body: { code: "unavailable" } }));
    // A phone that stayed connected would take what it shows for live.
    await expect.poll(() => phone.socket.connected).toBe(false);
    expect(link.received("ack")).toEqual([]);

    proxy.mend();
    expect(await link.next("ack")).toMatchObject({ seq });
    expect(await link.next("command")).toMatchObject({ id: missed.id });
    await expect.poll(() => vehicle.codes()).toEqual([101]);
    await expect.poll(() => site.relay.delivered).toHaveLength(1);
    await expect.poll(() => phone.socket.connected).toBe(true);
    await link.report(withCodes(202));
    await expect.poll(() => phone.all("event:new").at(-1)).toMatchObject({ code: 202 });
  },
);
