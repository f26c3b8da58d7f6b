import { MINUTE_MS } from "@vanwarden/contract";
import { simulateHistory } from "../../dev/demo/history";
import { ROADS, townsOf } from "../../dev/demo/roads";
import { seededRandom } from "../../dev/tools/random";
import { setGasLeak } from "../../dev/unit/appliances";
import { closedZone, FULLY_FITTED, parkedReading } from "../../dev/unit/motor-home";
import { moveZone } from "../../dev/unit/security";
import { DICTIONARIES } from "../../mobile-app/i18n/translator";
import { newVehicle } from "../support/accounts";
import { range } from "../support/reports";
import { expect, test } from "./support/fixtures";
import { inspectorOf, LONG_NAME } from "./support/inspector";

const TWENTY_ZONES = [
  ...parkedReading().zones,
  ...range(1, 11).map((n) =>
    closedZone(
      `extra-${n}`,
      ["window", "additional", "trunk"][n % 3],
      `Outside storage compartment ${n}`,
    ),
  ),
];

for (const [colorScheme, locale, width] of [
  ["light", "de-DE", 320],
  ["dark", "en-US", 390],
]) {
  test.describe(`${colorScheme}, ${locale}, ${width} px`, () => {
    test.use({ colorScheme, locale, viewport: { width, height: width === 320 ? 640 : 844 } });
    const words = DICTIONARIES[locale.slice(0, 2)];

    test("no screen clips its text or has a serious accessibility fault", async ({
      world,
      open,
      launch,
    }) => {
      test.slow();
      const past = simulateHistory({
        fittings: FULLY_FITTED,
        road: townsOf(ROADS.blackForest),
        days: 5,
        untilMs: Date.now(),
        random: seededRandom("finish"),
      });
      const silent = await world.vehicle({
        names: { name: "Winter store" },
        state: { armMode: "stay_home", batteryV: 11.4 },
      });
      silent.unit.stop();
      world.clock.advance(11 * MINUTE_MS);
      await newVehicle(world.account, world.databaseUrl, { name: "New" });
      await world.tracker("osmand", { names: { name: "Spare phone" } });
      const vehicle = await world.vehicle({
        names: { name: LONG_NAME, plate: "GAP-WM 2027" },
        state: { zones: structuredClone(TWENTY_ZONES) },
        fix: past.fix,
        history: past.reports,
      });

      const signedOut = await launch(world.url);
      const atSignIn = inspectorOf(signedOut, words);
      await atSignIn.enter("sign-in", words.signIn.submit, signedOut.toast);
      await atSignIn.enter("create-account", words.signIn.create, words.fields.displayName);

      const app = await open("/?push=denied");
      const { inspect, visit } = inspectorOf(app, words);
      await inspect("vehicles", app.text(LONG_NAME));
      await visit(
        "fleet-map",
        words.fleet.showMap,
        words.modes.names.disarmed,
        words.fleet.showList,
      );
      await visit("add-vehicle", words.fleet.add, words.fields.serial);
      const listed = await world.account.call("listVehicles");
      const { openAlarm } = listed.find(({ id }) => id === silent.id);
      await world.account.call("closeAlarm", { id: openAlarm.id, body: {} });
      await visit("dashboard-offline", /^Winter store/, words.status.offline);
      await visit("dashboard-position", /^Spare phone/, words.tracker.limits);
      await visit("dashboard-new", /^New/, words.status.newDetail);

      await app.tap(/^Großglockner/);
      vehicle.act((board) => moveZone(board, "trunk", true));
      await inspect("dashboard", app.button(/Trunk|Heckgarage/));
      await visit(
        "arm-anyway",
        words.commands.names.arm,
        words.commands.openZones,
        words.commands.armAnyway,
      );
      await visit("heater", words.heater.title, words.heater.garage);
      await visit("gas", words.gas.title, words.gas.reading);
      await visit("zones", words.zones.additional, words.zones.guardHint);
      await visit("trend", new RegExp(`^${words.sensors.outsideTempC}`), words.trends.mean);
      vehicle.act((board) => moveZone(board, "side_door", true));
      vehicle.act((board) => setGasLeak(board, true));
      await inspect("dashboard-gas", app.text(words.status.gasAdvice));
      await visit("event", app.text(words.status.gasAdvice), words.events.source);

      await app.tab(words.tabs.Map);
      await inspect("map", app.button(words.map.open));
      await app.tab(words.tabs.Events);
      await inspect("events", app.heading(words.common.today));
      await visit("calendar", words.dates.any, words.dates.hint, words.common.cancel);
      await app.tab(words.tabs.Trips);
      await inspect("trips", app.button(/→/));
      await visit("trip", app.button(/→/).first(), words.trips.dragHint);
      await app.tap(words.lookup.title);
      await app.fill({ [words.lookup.time]: "0:00" });
      await visit("look-up", words.lookup.submit, words.lookup.nearestFix);
      await app.tab(words.tabs.Settings);
      await inspect("settings", app.text(words.settings.shockSens));
      await visit("rename", words.settings.rename, words.fields.plate);
      await visit("remove", words.settings.remove, words.removal.exportTrips, words.common.cancel);

      await app.tap(words.common.back);
      await app.tab(words.tabs.Account);
      await inspect("account", app.text(world.account.user.email));
      await visit("profile", words.account.edit, words.fields.email);
      await visit("password", words.account.changePassword, words.fields.newPassword);
      await visit("delete", words.account.delete, words.account.deleteIntro);
      await app.tab(words.tabs.Vehicles);
      await app.page.context().setOffline(true);
      await inspect("vehicles-offline", app.text(words.connection.offline));
    });
  });
}

test.describe("a wide window", () => {
  test.use({ viewport: { width: 1200, height: 800 } });

  test("keeps the content in a readable column in the middle", async ({ fake }) => {
    const app = await fake.open();
    expect(await app.button(/^Panic/).boundingBox()).toMatchObject({ x: 280, width: 640 });
  });
});
