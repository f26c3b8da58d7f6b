import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "@vanwarden/contract";
import { driveAt, fixAt } from "../support/reports";
import { expect, test } from "./support/fixtures";

const exported = (app) => app.download("Export as CSV");

/** The van lives through that time at once, with its battery kept charged. */
async function reportAfter(world, { unit }, ms, fix = unit.fix) {
  world.clock.advance(ms);
  unit.firmware.fix = fix;
  // A later tick would count the night as heating, and two nights alone flatten the battery.
  unit.firmware.tick();
  unit.firmware.act(({ reading }) => Object.assign(reading, { batteryV: 12.7 }));
  unit.firmware.tick();
  unit.firmware.board.reading.batteryV = 12.7;
  unit.firmware.report(true);
  await unit.settled();
}

test("a timer heats on a cold morning, but not once the van stands somewhere else", async ({
  world,
  open,
}) => {
  const van = await world.vehicle({ state: { interiorTempC: 2 } });
  const app = await open(`${van.path}/heater`);
  await app.tap("Add a timer");
  await app.fill({ "Start time": "6.45 am", "Last day": "1.1.2020" });
  await app.tap("Save");
  await expect(app.text(/^Enter a day from today to/)).toBeVisible();
  await app.fill({ "Last day": new Date(Date.now() + 9 * DAY_MS).toISOString().slice(0, 10) });
  await app.tap("Save");
  await expect(app.text(/^Next start: To(day|morrow), 06:45$/).first()).toBeVisible();

  async function sleepUntilNextStart(fix) {
    const [{ nextAt }] = await world.account.call("listHeaterTimers", { id: van.id });
    await reportAfter(world, van, Date.parse(nextAt) - MINUTE_MS - world.clock.now(), fix);
    world.clock.advance(MINUTE_MS);
  }
  await sleepUntilNextStart();
  await expect(app.text("Heating")).toBeVisible();

  await reportAfter(world, van, HOUR_MS);
  await expect(app.button("Start heater")).toBeVisible();
  await sleepUntilNextStart(fixAt(45.92, 6.127));
  await expect(app.page.getByText("Heater timer skipped: the vehicle has moved")).toBeVisible();
  expect((await van.state()).heaterOn).toBe(false);
  await app.tap("Start here from now on");
  await expect(app.text("Will be skipped")).toBeHidden();

  await app.tap(app.page.getByRole("switch", { name: "Timer at 06:45" }));
  await expect(app.text(/^Next start/)).toHaveCount(0);
  await app.tap(app.button(/^Change the timer at 06:45/));
  await app.tap("Delete timer");
  await app.tap(app.dialog.getByRole("button", { name: "Delete timer" }));
  await expect(app.text(/^Let the heater start by itself/)).toBeVisible();
});

test("the police follow a stolen van by its link, until the owner ends it", async ({
  world,
  open,
  page: police,
}) => {
  const van = await world.vehicle({ names: { plate: "FR-HB 207" } });
  const app = await open(`${van.path}/settings`);
  await app.tap("Report stolen");
  await app.tap("Make a link for the police");
  const url = await app.text(/^http.*\/stolen\//).textContent();
  await app.tap("Back");
  await app.tab("Dashboard");
  await app.tap(app.button(/^Reported stolen/));
  await app.tap("Share link");
  await expect(app.page.getByText(`FR-HB 207 has been stolen. Its position: ${url}`)).toBeVisible();

  for (const n of [0, 1, 2, 3])
    await reportAfter(world, van, 30 * SECOND_MS, fixAt(45.905 + n * 0.005, 6.127, 67));
  const loaded = new Set();
  police.on("request", (request) => loaded.add(request.url()));
  await expect(async () => {
    await police.goto(url);
    expect(await police.getByRole("img", { name: /North is up/ }).count()).toBe(1);
  }).toPass();
  await expect(police.getByText("45.92000, 6.12700")).toBeVisible();
  await expect(police.locator("header")).toHaveCSS("background-color", "rgb(194, 35, 26)");

  await app.tap("End link");
  await app.tap(app.dialog.getByRole("button", { name: "End link" }));
  await expect(app.button("Make a link for the police")).toBeVisible();
  // Lets the time until the page reloads itself pass at once.
  const tools = await police.context().newCDPSession(police);
  const policy = "pauseIfNetworkFetchesPending";
  await tools.send("Emulation.setVirtualTimePolicy", { policy, budget: 25 * SECOND_MS });
  await expect(police.getByText("This link is not valid")).toBeVisible();
  expect([...loaded]).toEqual([url]);
});

test("miles and °F are two choices, which screens, filters and exports follow", async ({
  world,
  open,
}) => {
  const start = Date.now() - 5 * HOUR_MS;
  const history = [...driveAt(97, start, 20), ...driveAt(120, start + HOUR_MS, 10, 48.2908)];
  const van = await world.vehicle({ fix: null, history, state: { interiorTempC: 20 } });
  van.act((board) => board.note(504));
  const app = await open("/account");
  const choose = async (name, saved) => {
    await app.tap(app.radio(name));
    await expect.poll(() => world.account.call("readProfile")).toMatchObject(saved);
    await app.tab("Vehicles");
    await app.tap(app.text("Big Blue"));
  };
  await choose("Miles", { distanceIn: "miles", temperatureIn: "celsius" });
  await expect(app.button(/20\s?°C/).last()).toBeVisible();
  await app.tab("Trips");
  await expect(app.text(/^2 trips · 32\.5\smi/)).toBeVisible();
  // The first trip's 97 km/h reads 60 mph, which is not over 60.
  await app.fill({ "Over mph": "60" });
  await expect(app.text(/^1 trip · 12\.4\smi/)).toBeVisible();
  expect(await exported(app)).toMatch(/Distance \(mi\).*Top speed \(mph\).*\r\n.*,74\.6,.*\r\n$/);

  await app.tap("Back");
  await app.tab("Account");
  await choose("°F", { distanceIn: "miles", temperatureIn: "fahrenheit" });
  await expect(app.button(/68\s?°F/).last()).toBeVisible();
  await app.tab("Events");
  expect(await exported(app)).toMatch(/Interior \(°F\).*Target temperature reached/s);
});
