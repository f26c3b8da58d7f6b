import { expect, test } from "vitest";
import { newAccount, newVehicles } from "../support/accounts";
import { openLink } from "../support/raw-link";
import { range, reading, withCodes } from "../support/reports";
import { openSite } from "../support/site";

test("an alarm and a command's result go before others' backlog, even from behind their own", async () => {
  const site = await openSite();
  const server = await site.server();
  const [bystander, leaking, commanded] = await Promise.all(
    range(1, 3).map(() => site.vehicle(server)),
  );
  const { body: command } = await commanded.command("arm");
  await commanded.link.next("command");
  const account = await newAccount(server.url);
  const others = [];
  for (const { card } of await newVehicles(account, site.databaseUrl, 120))
    others.push(await openLink(server.url, card));

  const state = reading();
  process.kill(server.pid, "SIGSTOP");
  for (const link of [...others, leaking.link, commanded.link])
    for (const _ of range(1, 120)) link.post({ state, backlog: true });
  const alarms = [bystander, leaking].map(({ link }) => link.report(withCodes(601)));
  commanded.link.send({ type: "result", id: command.id, ok: true });
  const result = commanded.link.report();
  process.kill(server.pid, "SIGCONT");

  const finished = () => others.filter((link) => link.received("ack").at(-1)?.seq === 120).length;
  await Promise.all([...alarms, result]);
  expect(finished()).toBeLessThan(20);
  expect(await commanded.statusOf(command)).toBe("done");
  await expect.poll(finished).toBe(120);
  expect(await site.db.query("SELECT sum(battery_count) FROM trend_hours")).toEqual([
    { sum: 122 * 120 + 5 },
  ]);
});
