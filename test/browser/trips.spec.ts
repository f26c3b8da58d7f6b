import { tripsSettled } from "../../dev/tools/trips-settled";
import { itinerary } from "../support/itinerary";
import { expect, test } from "./support/fixtures";
import { RECENT_MORNING_MS as startMs, typed } from "./support/times";

async function sendBacklog(world, { unit }, reports) {
  unit.radio.addBacklog(reports);
  await unit.settled();
  await tripsSettled(world.databaseUrl);
}

test("a ferry is marked and totalled apart, and no result ignores a filter", async ({
  world,
  open,
}) => {
  const plan = itinerary({ startMs }).drive(20, 80).park(30).carry(105, 35).drive(20, 120);
  const app = await open(
    `${(await world.vehicle({ history: plan.reports(), fix: null })).path}/trips`,
  );
  await expect(app.text(/^3 trips · 40\.0\skm driven · 25\smin$/)).toBeVisible();
  await expect(app.text(/^and 105\.0\skm carried$/)).toBeVisible();
  await expect(app.button(/→.*Carried/)).toContainText("105.0");

  await app.fill({ "Over km/h": ">100" });
  await expect(app.button(/→/)).toHaveCount(1);
  await app.fill({ "Over km/h": "<100" });
  await expect(app.text("A filter is not a number")).toBeVisible();
  await expect(app.button(/→|Export/).or(app.text(/trips? ·/))).toHaveCount(0);
});

test("a look-up gives the new answer after backlog, and a long trip shows that same speed", async ({
  world,
  open,
}) => {
  const plan = itinerary({ startMs });
  // Minute 181 is neither a peak nor a dip, so thinning drops it.
  plan.drive(240, 80).drive(1.25, 90).drive(0.5, 100).drive(1, 120).drive(240, 80);
  const reports = plan.reports();
  const vehicle = await world.vehicle({ fix: null });
  const app = await open(`${vehicle.path}/trips`);
  await app.tap("Where was it?");
  const [day, time] = typed(plan.at(181));
  await app.fill({ Date: day, Time: time });
  await app.tap("Look up");
  await expect(app.text("No data for this moment")).toBeVisible();

  await sendBacklog(world, vehicle, reports);
  await app.tap("Look up");
  await expect(app.text("Driving at 100 km/h")).toBeVisible();
  await expect(app.text("80 to 120 km/h")).toBeVisible();
  await expect(app.text(/^50\.17\d+, 11\.00000$/)).toBeVisible();
  await app.tap("Show the trip");
  await expect(app.text(`${time} · 100 km/h`)).toBeVisible();
  await expect(app.page.getByRole("slider")).toHaveAttribute("aria-valuetext", /100\skm\/h$/);
  await app.tap("Back");
  await app.tap("Open in maps");
  await expect(app.button(/way to 50\.17/)).toBeVisible();
});

test("an open trip follows the one that backlog merges it into, and exports it", async ({
  world,
  open,
}) => {
  const reports = itinerary({ startMs, everyS: 60, ignition: false })
    .drive(30, 60)
    .drive(30, -60)
    .reports();
  const vehicle = await world.vehicle({ history: reports.toSpliced(21, 19), fix: null });
  const app = await open(`${vehicle.path}/trips`);
  await app.tap(app.button(/→/).first());
  await expect(app.text("20.0 km")).toBeVisible();

  await sendBacklog(world, vehicle, reports.slice(21, 40));
  expect((await app.download("Export as GPX")).match(/<trkpt/g)).toHaveLength(61);
  await expect(app.text("60.0 km")).toBeVisible();
});
