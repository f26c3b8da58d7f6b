import released from "../release/formats/phone-1.json" with { type: "json" };
import { expect, test } from "./support/fixtures";

async function startWith(fake, launch, stored) {
  const app = await launch(fake.url, undefined, "/blank");
  await app.page.evaluate((items) => void Object.assign(localStorage, items), stored);
  await app.page.goto(new URL(app.page.url()).origin);
  return app;
}

test("a phone updated from 1.0.0 keeps its sign-in, its preferences and, offline, its data", async ({
  fake,
  launch,
}) => {
  fake.faults["*"] = { drop: true };
  const app = await startWith(fake, launch, released);
  await expect(app.heading("Fahrzeuge")).toHaveCSS("color", "rgb(255, 255, 255)");
  await app.tap(/^Big Blue/);
  await expect(app.button(/^Batterie 12[.,]7/)).toBeVisible();
  await app.tab("Ereignisse");
  await app.tap(/Annecy, Frankreich/);
  await app.tap("Zurück");
  await app.tab("Fahrten");
  await app.tap(/^Annecy → Annecy/);
  await expect(app.text("90 km/h")).toBeVisible();

  const request = app.page.waitForRequest(`${fake.url}/vehicles`);
  await app.tap("Erneut versuchen");
  expect((await request).headers().authorization).toBe(
    `Bearer ${JSON.parse(released["sign-in"]).token}`,
  );
});

test("saved data that doesn't fit this app is fetched anew, without a crash", async ({
  fake,
  launch,
}) => {
  const saved = released["server-data"];
  for (const misfit of [
    saved.replaceAll('"name":"Big Blue"', '"name":null'),
    saved.slice(0, 900),
  ]) {
    const app = await startWith(fake, launch, { ...released, "server-data": misfit });
    await expect(app.button(/^Big Blue.*gerade eben/)).toBeVisible();
  }
});
