import { once } from "node:events";
import { expect, test } from "vitest";
import { WebSocket } from "ws";
import { residentMb } from "../../dev/tools/resident-memory";
import { closedZone } from "../../dev/unit/motor-home";
import { openPhone } from "../support/phone-socket";
import { doorAlarm, driveAt, range, reading } from "../support/reports";
import { openSite } from "../support/site";

const bulkyState = reading({
  zones: range(1, 128).map((n) => closedZone(`zone-${n}`, "window", "x".repeat(80))),
});

test("a flooding unit is slowed down, loses nothing, and holds up nobody", async () => {
  const site = await openSite();
  const server = await site.server();
  const [flooder, neighbour] = [await site.vehicle(server), await site.vehicle(server)];

  const flood = flooder.link.backlog(range(1, 8000).map(() => ({ events: [{ code: 401 }] })));
  await neighbour.link.report(doorAlarm());
  await expect.poll(() => site.relay.delivered).toHaveLength(1);
  expect(flooder.link.received("ack").at(-1)?.seq ?? 0).toBeLessThan(8000);

  await flood;
  expect(await site.db.query("SELECT count(*) FROM events WHERE code = 401")).toEqual([
    { count: 8000 },
  ]);
});

test("what a unit sends faster than it can be stored waits on its side, not in the server", async () => {
  const site = await openSite();
  const server = await site.server();
  const { link } = await site.vehicle(server);
  const before = await residentMb(server.pid);

  for (const _ of range(1, 10_000)) link.post({ state: bulkyState });
  await expect.poll(() => link.received("ack").at(-1)?.seq).toBeGreaterThan(300);
  expect(link.socket.bufferedAmount).toBeGreaterThan(100e6);
  expect((await residentMb(server.pid)) - before).toBeLessThan(100);
  await link.drop();
});

test("a phone that stops reading is dropped, while the account's other phone hears everything", async () => {
  const site = await openSite();
  const server = await site.server();
  const { link, account } = await site.vehicle(server);
  const attentive = await openPhone(server.url, account.token);

  const deaf = new WebSocket(`${server.url}/socket.io/?EIO=4&transport=websocket`);
  await once(deaf, "message");
  deaf.send(`40${JSON.stringify({ token: account.token })}`);
  await once(deaf, "message");
  deaf.pause();

  for (const _ of range(1, 60))
    await link.report({ state: bulkyState, events: Array(20).fill({ code: 401 }) });
  await expect.poll(() => attentive.all("event:new").length).toBe(1200);

  let heard = 0;
  deaf.on("message", () => heard++).resume();
  await once(deaf, "close");
  expect(heard).toBeLessThan(1200);
});

test("a vehicle whose trips can't be worked out holds up nobody else's", async () => {
  const site = await openSite();
  const server = await site.server();
  const [broken, neighbour] = [await site.vehicle(server), await site.vehicle(server)];
  await site.db.query("INSERT INTO track_checkpoints VALUES ($1, 0, 'damaged', '')", [broken.id]);

  const drive = driveAt(80, Date.now() - 3_600_000, 10);
  await broken.link.backlog(drive);
  await expect.poll(server.output).toContain("Could not update trips");
  await neighbour.link.backlog(drive);
  await expect.poll(() => neighbour.trips()).toHaveLength(1);
});
