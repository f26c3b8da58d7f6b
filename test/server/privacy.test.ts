import { randomUUID } from "node:crypto";
import { DEFAULT_SETTINGS, HOUR_MS, ROUTES, toInstant } from "@vanwarden/contract";
import { expect, test } from "vitest";
import { apiClient } from "../../dev/tools/api-client";
import { doorAlarm, driveAt } from "../support/reports";
import { setUpWorld } from "../support/world";

const world = setUpWorld();
const routes = Object.entries(ROUTES);

test("no route gives one account anything of another's", async () => {
  const vehicle = await world.vehicle();
  await vehicle.link.backlog(driveAt(60, Date.now() - HOUR_MS, 10));
  await vehicle.link.report(doorAlarm());
  await world.tripsSettled();
  const ids = {
    vehicles: vehicle.id,
    events: (await vehicle.events())[0].id,
    trips: (await vehicle.trips())[0].id,
    commands: (await vehicle.command("disarm")).body.id,
  };
  const stranger = await world.account();

  for (const [name, { path, body, method }] of routes.filter(([, spec]) =>
    spec.path.includes(":id"),
  )) {
    const input = {
      query: { at: toInstant(Date.now()) },
      body: body && { ...DEFAULT_SETTINGS, name: "Mine", type: "disarm" },
    };
    const id = ids[path.split("/")[1]];
    const theirs = await stranger.attempt(name, { ...input, id });
    expect([name, theirs.status]).toEqual([name, 404]);
    expect(theirs.body).toEqual(
      (await stranger.attempt(name, { ...input, id: randomUUID() })).body,
    );
    if (method === "get")
      expect((await vehicle.account.attempt(name, { ...input, id })).status).toBe(200);
  }
  expect(await stranger.call("listVehicles")).toEqual([]);
  expect(await vehicle.account.call("listVehicles")).toMatchObject([
    { name: "Big Blue", openCommand: { id: ids.commands } },
  ]);
});

test("every route but the open ones needs a token, and no answer may be cached", async () => {
  for (const [name] of routes.filter(([, spec]) => !spec.open)) {
    for (const token of [undefined, "forged"]) {
      const { status, headers } = await apiClient(world.url, token).attempt(name, {
        id: randomUUID(),
      });
      expect([name, status, headers.get("Cache-Control")]).toEqual([name, 401, "no-store"]);
    }
  }
});

test("no socket hears of another account, whatever it asks to join", async () => {
  const [vehicle, stranger] = [await world.vehicle(), await world.vehicle()];
  const phone = await world.phone(stranger.account);
  phone.socket.emit("join", vehicle.account.user.id);

  await vehicle.link.report(doorAlarm());
  await vehicle.command("disarm");
  await vehicle.account.call("saveSettings", { id: vehicle.id, body: DEFAULT_SETTINGS });
  await vehicle.account.call("changeVehicle", { id: vehicle.id, body: { name: "Secret" } });
  await vehicle.account.call("removeVehicle", { id: vehicle.id });
  await stranger.link.report();

  await expect.poll(() => phone.heard.length).toBeGreaterThan(0);
  expect(phone.heard).toMatchObject([
    { name: "state:update", message: { vehicleId: stranger.id } },
  ]);
  for (const token of [undefined, "forged", { $ne: "" }])
    await expect(world.phone({ token })).rejects.toThrow("unauthorized");
});

test("no unit can answer another's command", async () => {
  const [vehicle, other] = [await world.vehicle(), await world.vehicle()];
  const { body } = await vehicle.command("arm");
  await vehicle.link.next("command");
  other.link.send({ type: "result", id: body.id, ok: true });
  await other.link.report();
  expect(await vehicle.statusOf(body)).toBe("pending");
});
