import { HOUR_MS } from "@vanwarden/contract";
import { expect, test } from "vitest";
import { setUpWorld } from "../support/world";

const world = setUpWorld();

test("a guest's phone gains the vehicle at the start, and loses it at the end", async () => {
  const vehicle = await world.vehicle();
  const from = world.clock.now() + HOUR_MS;
  const guest = await world.person(vehicle, "guest", { from, until: from + HOUR_MS });
  const phone = await world.phone(guest);
  expect(await guest.call("listVehicles")).toEqual([]);
  expect(await guest.call("listGrants")).toEqual([guest.grant]);

  world.clock.advance(HOUR_MS);
  await expect.poll(() => phone.all("vehicle:update")).toMatchObject([{ role: "guest" }]);
  world.clock.advance(HOUR_MS);
  await expect.poll(() => phone.all("vehicle:removed")).toEqual([{ vehicleId: vehicle.id }]);
  await world.jobsDone();
  expect(await guest.call("listGrants")).toEqual([]);
});
