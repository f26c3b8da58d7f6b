import { randomUUID } from "node:crypto";
import { fileURLToPath } from "node:url";
import { expect, test } from "./support/fixtures";

const PROBE = fileURLToPath(new URL("../../bench/page-probe.js", import.meta.url));

test("one update, whole or small, renders one card", async ({ fake }) => {
  const { listVehicles, addVehicle: vehicle, readState: state } = fake.fixtures;
  for (const name of ["Adria", "Tromsø"]) listVehicles.push({ ...vehicle, id: randomUUID(), name });
  const app = await fake.open("/blank");
  const probe = await app.page.addInitScript({ path: PROBE });
  await app.page.goto(new URL(app.page.url()).origin);
  await probe.dispose();
  await expect(app.text("Armed")).toHaveCount(3);
  await expect(app.text("Annecy, France")).toBeVisible();
  await expect.poll(() => fake.io.sockets.sockets.size).toBe(1);

  await app.page.evaluate("probe.countsRenders = true");
  fake.sendState({ ...state, revision: 2, armMode: "disarmed" });
  await expect(app.text("Disarmed")).toBeVisible();
  fake.sendState({ ...state, revision: 3, armMode: "disarmed", batteryV: 14.2 });
  await expect(app.text(/14\.2/)).toBeVisible();
  expect(await app.page.evaluate("[...new Set(probe.renderedCards)]")).toEqual([vehicle.id]);
});
