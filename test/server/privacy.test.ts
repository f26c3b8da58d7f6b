import { randomUUID } from "node:crypto";
import { DEFAULT_SETTINGS, ROUTES } from "@vanwarden/contract";
import { expect, test } from "vitest";
import { apiClient } from "../../dev/tools/api-client";
import { doorAlarm } from "../support/reports";
import { ROUTE_SAMPLES } from "../support/route-samples";
import { setUpWorld } from "../support/world";

const world = setUpWorld();
const routes = Object.entries(ROUTES);

test("no route gives one account anything of another's", async () => {
  const stranger = await world.account();

  for (const [name] of routes.filter(([, { path, open }]) => path.includes(":id") && !open)) {
    const vehicle = await world.vehicle();
    const input = await ROUTE_SAMPLES[name]({ world, vehicle });
    const theirs = await stranger.attempt(name, input);
    expect([name, theirs.status]).toEqual([name, 404]);
    expect(theirs.body).toEqual(
      (await stranger.attempt(name, { ...input, id: randomUUID() })).body,
    );
    await vehicle.account.call(name, input);
  }
  expect(await stranger.call("listVehicles")).toEqual([]);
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
