import { toInstant } from "@vanwarden/contract";
import { itinerary } from "../support/itinerary";
import { expect, test } from "./support/fixtures";
import { RECENT_MORNING_MS as startMs, typed } from "./support/times";

const shared = (app) => app.button(/^Notification: Shared/);

test("a first rental takes looking for, and then a few taps each way", async ({ world, open }) => {
  const app = await open((await world.vehicle()).path);
  await expect(app.button("Arm")).toBeVisible();
  await expect(app.text(/Hand over|Rent/)).toHaveCount(0);

  await app.tab("Settings");
  await app.tap("Rentals");
  await app.tap("Hand over");
  await app.fill({ Reference: "B-77", "Included (km)": "1.500" });
  await app.tap("Hand over");
  await app.tap("Invite the renter");
  await expect(app.button("Share invitation")).toBeVisible();
  await expect(app.text(/^1,500\.0\skm$/)).toBeVisible();
  expect(app.taps).toBe(5);

  await app.tap("Back");
  await expect(app.button(/^B-77.*Rented until/)).toBeVisible();
  await app.tap("Back");
  await app.tab("Dashboard");
  app.taps = 0;
  await app.tap(/^Rented until/);
  await app.tap("Return");
  await app.tap("Confirm return");
  await expect(app.text("The unit has not yet reported up to the return")).toBeVisible();
  expect(app.taps).toBe(3);

  await app.tap("Undo the return");
  await app.tap(app.dialog.getByRole("button", { name: "Undo the return" }));
  await expect(app.button("Return")).toBeVisible();
  await app.tap("Delete rental");
  await app.tap("Delete");
  await expect(app.button("Arm")).toBeVisible();
  await expect(app.text(/Hand over|Rent/)).toHaveCount(0);
});

test("a return entered late is billed to that minute, shared, exported and named in a look-up", async ({
  world,
  open,
}) => {
  const plan = itinerary({ startMs }).drive(60, 60).park(30);
  const { id, path } = await world.vehicle({ history: plan.reports(), fix: null });
  const times = { startAt: toInstant(startMs), dueAt: toInstant(plan.at(30)) };
  await world.account.call("handOver", {
    id,
    body: { reference: "B-5", includedKm: 25, ...times },
  });
  const app = await open(path);
  await app.tap(/^Overdue since/);
  await app.tap("Return");
  const [day, time] = typed(plan.at(40));
  await app.fill({ Returned: day, "Return time": "0:01" });
  await app.tap("Confirm return");
  await expect(app.text("This must lie after the hand-over.")).toBeVisible();
  await app.fill({ "Return time": time });
  await app.tap("Confirm return");
  await app.tap("Share the statement");
  await expect(shared(app)).toContainText(/Driven: 40\.0\skm.*Excess: 15\.0\skm/s);
  await app.tap(shared(app));

  await app.tap("Back");
  await app.tab("Settings");
  await app.tap("Rentals");
  expect(await app.download("Export rentals as CSV")).toMatch(/B-5,.*,40.00,25.00,15.00/);

  await app.tap("Back");
  await app.tab("Trips");
  await app.tap("Where was it?");
  await app.fill({ Date: day, Time: typed(plan.at(10))[1] });
  await app.tap("Look up");
  await app.tap("Rental B-5");
  await expect(app.heading("B-5")).toBeVisible();
});
