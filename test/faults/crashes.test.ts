import { setTimeout as sleep } from "node:timers/promises";
import { expect, test } from "vitest";
import { newAccount, newVehicles } from "../support/accounts";
import { doorAlarm, range } from "../support/reports";
import { openSite } from "../support/site";

test("kill -9 under load loses and doubles no report", async () => {
  const site = await openSite();
  let server = await site.server();
  const account = await newAccount(server.url);
  const vehicles = await newVehicles(account, site.databaseUrl, 25);
  const units = vehicles.map(({ card }) => site.unit(server, card));

  let rounds = 0;
  let before = 0;
  const load = setInterval(() => {
    // Otherwise, the slower a machine restarts the server, the more it would have to store.
    if (rounds * 25 > before + 1500) return;
    rounds += 1;
    for (const { firmware } of units) firmware.act((board) => board.note(10_000 + rounds));
  }, 25);
  const stored = async () =>
    (
      await site.db.query(
        "SELECT count(*) AS rows, count(DISTINCT (vehicle_id, code)) AS kinds FROM events",
      )
    )[0];
  try {
    for (const _ of range(1, 3)) {
      before = (await stored()).rows;
      await expect.poll(async () => (await stored()).rows).toBeGreaterThan(before + 300);
      await server.stop("SIGKILL");
      server = await site.server({ PORT: server.port });
    }
  } finally {
    clearInterval(load);
  }

  await Promise.all(units.map((unit) => unit.settled()));
  expect(await stored()).toEqual({ rows: rounds * 25, kinds: rounds * 25 });
});

test("commands that were open at a kill -9 still finish or time out", async () => {
  const site = await openSite();
  const server = await site.server();
  const [answering, silent] = [await site.vehicle(server), await site.vehicle(server)];
  const [answered, unanswered] = [
    (await answering.command("arm")).body,
    (await silent.command("arm")).body,
  ];
  await server.stop("SIGKILL");
  // Spares the test the minute's wait.
  await site.db.query("UPDATE commands SET expires_at = sent_at WHERE id = $1", [unanswered.id]);

  site.unit(await site.server({ PORT: server.port }), answering.card);
  await expect.poll(() => answering.statusOf(answered)).toBe("done");
  await expect
    .poll(() => site.db.query("SELECT status FROM commands WHERE id = $1", [unanswered.id]))
    .toEqual([{ status: "timeout" }]);
});

test("SIGTERM finishes the request and the report in flight, and exits with 0", async () => {
  const site = await openSite();
  const server = await site.server();
  const { link, command, card } = await site.vehicle(server);

  const inFlight = await site.db.transaction(async (tx) => {
    await tx.query("SELECT FROM units WHERE serial = $1 FOR UPDATE", [card.serial]);
    const held = [command("disarm"), link.report(doorAlarm())];
    const blocked =
      "SELECT DISTINCT pid FROM pg_locks WHERE database = (SELECT oid FROM pg_database WHERE datname = current_database()) AND cardinality(pg_blocking_pids(pid)) > 0";
    await expect.poll(async () => (await tx.query(blocked)).length).toBeGreaterThanOrEqual(2);
    const exit = server.stop("SIGTERM");
    await sleep(200);
    return [...held, link.closed, exit];
  });
  expect(await Promise.all(inFlight)).toMatchObject([{ status: 201 }, { type: "ack" }, 1001, 0]);
});
