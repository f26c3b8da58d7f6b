import { createServer } from "node:net";
import { setTimeout as sleep } from "node:timers/promises";
import { HOUR_MS } from "@vanwarden/contract";
import { expect, test } from "vitest";
import { listen } from "../../server/src/platform/http/listen";
import { startDatabaseProxy } from "../support/database-proxy";
import { range, reading, withCodes } from "../support/reports";
import { openSite } from "../support/site";

/** Each SIGUSR2 puts the process's clock ahead by the next of these. To it, a freeze looks the same. */
const steppedClock = (...offsets) =>
  `--import=data:text/javascript,${encodeURIComponent(`
    const [real, offsets] = [Date.now, [0, ${offsets}]];
    Date.now = () => real() + offsets[0];
    process.on("SIGUSR2", () => offsets.shift());`)}`;

test("a process that was frozen, or whose clock jumps, raises no lost contact", async () => {
  const site = await openSite();
  const offsets = [95_000, 2 * HOUR_MS, 0];
  const server = await site.server({ NODE_OPTIONS: steppedClock(...offsets) });
  const vehicle = await site.vehicle(server);
  await vehicle.link.report({ state: reading({ armMode: "active_security" }) });

  for (const offset of offsets) {
    process.kill(server.pid, "SIGUSR2");
    const leftS = async () =>
      ((await site.db.query("SELECT due_ms FROM units"))[0].due_ms - Date.now() - offset) / 1000;
    await expect.poll(leftS).toSatisfy((seconds) => seconds > 80 && seconds <= 90);
  }
  expect(await vehicle.codes()).toEqual([370]);
});

test("a second process that starts delays nobody's lost contact", async () => {
  const site = await openSite();
  const vehicle = await site.vehicle(await site.server());
  await vehicle.link.report({ state: reading({ armMode: "armed" }) });
  await site.server();
  await site.db.query(
    "UPDATE units SET due_ms = reported_ms, due_from_ms = reported_ms, revision = revision + 1",
  );
  await expect.poll(() => vehicle.codes()).toEqual([151]);
});

test("a database without a free connection delays no alarm and fails no request", async () => {
  const site = await openSite();
  const proxy = await startDatabaseProxy(site.databaseUrl);
  const [server, other] = await Promise.all([
    site.server({ DATABASE_URL: proxy.url }),
    site.server({ PUSH_RELAY_URL: "" }),
  ]);
  proxy.inject("full");
  const vehicles = await Promise.all(range(1, 3).map(() => site.vehicle(other, server)));

  await Promise.all(vehicles.map(({ link }) => link.report(withCodes(601))));
  await expect.poll(() => site.relay.delivered).toHaveLength(3);
  const answers = await Promise.all(range(1, 5).map(() => fetch(`${server.url}/health`)));
  expect(answers.map(({ status }) => status)).toEqual(Array(5).fill(204));
});

test("while reports can't be stored, /health fails, the metrics show it, and it is logged once", async () => {
  const site = await openSite();
  const free = createServer();
  const port = await listen(free, "127.0.0.1", 0);
  free.close();
  const server = await site.server({ METRICS_PORT: String(port) });
  const { account, link } = await site.vehicle(server);
  const health = async () => (await account.attempt("health")).status;
  const metrics = async () => {
    const text = await (await fetch(`http://127.0.0.1:${port}/metrics`)).text();
    const lines = [...text.matchAll(/^vanwarden_(\w+) (.+)$/gm)];
    return Object.fromEntries(lines.map(([, name, value]) => [name, Number(value)]));
  };

  await site.db.query("ALTER TABLE trend_hours RENAME TO missing");
  link.post(withCodes(401));
  await expect.poll(health).toBe(503);
  await sleep(500);
  expect((await metrics()).oldest_waiting_report_seconds).toBeGreaterThan(0.5);

  await site.db.query("ALTER TABLE missing RENAME TO trend_hours");
  await link.next("ack");
  expect(await health()).toBe(204);
  expect(server.output().match(/Could not serve a unit/g)).toHaveLength(1);
  expect(await metrics()).toMatchObject({
    connected_units: 1,
    reports_total: 2,
    oldest_waiting_report_seconds: 0,
    oldest_waiting_push_seconds: 0,
    oldest_waiting_trip_seconds: expect.toSatisfy((seconds) => seconds >= 0 && seconds < 30),
  });
});
