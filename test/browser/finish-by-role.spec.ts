import { DAY_MS, HOUR_MS, toInstant } from "@vanwarden/contract";
import { setGasSensorFault } from "../../dev/unit/appliances";
import { moveZone } from "../../dev/unit/security";
import { de as words } from "../../mobile-app/i18n/de";
import { newAccount, newVehicle } from "../support/accounts";
import { offerOf } from "../support/people";
import { fixAt } from "../support/reports";
import { expect, test } from "./support/fixtures";
import { inspectorOf, LONG_NAME } from "./support/inspector";

// The longest texts on the smallest phone.
test.use({ locale: "de-DE", viewport: { width: 320, height: 568 } });

const { cancel, save } = words.common;

test("an owner's screens are whole, and Disarm stays in view under any number of troubles", async ({
  world,
  open,
}) => {
  test.slow();
  const { id, path, act } = await world.vehicle({
    names: { name: LONG_NAME },
    state: { armMode: "armed" },
  });
  const app = await open(`${path}?push=denied`);
  const { inspect, enter, visit, back } = inspectorOf(app, words);
  const disarm = app.button(words.commands.names.disarm);
  const whileQuiet = await disarm.boundingBox();

  await app.tap(words.heater.title);
  await enter("timer", words.timers.add, words.timers.weekdays);
  await visit("timers", save, app.page.getByRole("switch"));

  await app.tab(words.tabs.Settings);
  await app.tap(words.limits.title);
  await app.tap(words.limits.presets.pet);
  await app.tap(app.page.getByRole("switch", { name: words.limits.names.countries }));
  await visit("limits", app.text(words.countries.eu), "Österreich", save);
  await expect(app.button(save)).toBeHidden();
  await back();
  await enter("ferry", words.temporaryMode.title, words.temporaryMode.ferry.muted);
  await visit("ferry-on", words.temporaryMode.ferry.start, words.temporaryMode.ferry.end);
  await app.tap(words.theft.title);
  await visit("stolen", words.theft.make, /\/stolen\//);
  await visit("exceptions", words.alertChoices.exceptions, words.alertChoices.intro);
  await enter("position-history", words.retention.title, words.retention.keep);
  await back();

  await app.tab(words.tabs.Dashboard);
  const dueAt = toInstant(world.clock.now() + DAY_MS);
  await world.account.call("handOver", { id, body: { reference: "B-1", dueAt } });
  act((board) => setGasSensorFault(board, true));
  act((board) => moveZone(board, "side_door", true));
  await inspect("dashboard-troubles", words.status.alarm);
  await expect(disarm).toBeInViewport({ ratio: 1 });
  expect(await disarm.boundingBox()).toEqual(whileQuiet);

  await enter("alarm", /^Alarm/, words.alarms.whereThen);
  await expect(disarm).toBeInViewport({ ratio: 1 });
  await visit("close-alarm", words.alarms.close, words.alarms.stillOn);
  await enter("alarm-closed", disarm, app.page.getByRole("status").getByText(words.alarms.closed));
});

test("a guest's and a buyer's first screens are whole", async ({ world, open }) => {
  const seller = await newAccount(world.url);
  const lent = await newVehicle(seller, world.databaseUrl, { name: LONG_NAME });
  const offer = offerOf(world.clock, lent, "guest", { from: world.clock.now() + DAY_MS });
  const { code } = await seller.call("createGrant", { body: offer });
  const sold = await newVehicle(seller, world.databaseUrl);
  await seller.call("removeVehicle", { id: sold.id });

  const app = await open("/");
  const { enter } = inspectorOf(app, words);
  await app.tap(words.join.entry);
  await app.fill({ [words.invite.code]: code });
  await enter("invitation", words.join.next, words.join.watched);
  await enter("guest-waiting", words.join.accept, words.people.end.leave.action);

  await app.tap(words.fleet.add);
  const { serial, pin, name } = words.fields;
  await app.fill({ [serial]: sold.card.serial, [pin]: sold.card.pin, [name]: "Gebraucht" });
  await enter("buyers-pin", words.fleet.add, words.pin.writeDown);
});

test("the screens for a forgotten password are whole", async ({ fake, launch }) => {
  fake.fixtures.readServer.sendsMail = true;
  const app = await launch(fake.url);
  const { enter } = inspectorOf(app, words);
  await enter("forgot-password", words.mail.forgot.title, words.mail.forgot.intro);
  await app.fill({ [words.fields.email]: "owner@example.com" });
  await enter("reset-password", words.mail.forgot.send, words.mail.reset.noMail);
});

test.describe("in the dark", () => {
  test.use({ colorScheme: "dark" });

  test("a desk's screens are whole", async ({ world, open }) => {
    test.slow();
    const names = { name: LONG_NAME, plate: "GAP-WM 2027" };
    const { id } = await world.vehicle({ names, fix: fixAt(47.46, 11.11) });
    await world.tracker("osmand", { names: { name: "Spare phone" } });
    const [startAt, dueAt] = [DAY_MS, HOUR_MS].map((ms) => toInstant(world.clock.now() - ms));
    const body = { reference: "Buchung 2027-0142", startAt, dueAt, includedKm: 12_500 };
    await world.account.call("handOver", { id, body });

    const app = await open("/?push=denied");
    const { inspect, enter, visit, back } = inspectorOf(app, words);
    await inspect("attention", /Garmisch-Partenkirchen, Deutschland$/);
    await visit("fleet-events", words.tabs.Events, app.heading(words.common.today));

    await app.tap(/^Großglockner/);
    await app.tap(/^Überfällig/);
    await enter("rental", words.rentals.invite, words.invite.share);
    await enter("return", words.rentals.return, words.rentals.confirmReturn);
    await enter("statement", words.rentals.confirmReturn, words.rentals.undoReturn);
    await visit("erase", words.erasure.rental, words.erasure.goes, cancel);
    await back();

    await app.tab(words.tabs.Settings);
    await enter("rentals", words.rentals.title, body.reference);
    await visit("hand-over", words.rentals.handOver, words.rentals.includedHint);
    await back();
    await enter("people", words.people.title, words.people.withAccess);
    await visit("invite", words.invite.title, words.invite.noteHint);
    await back();

    const firstBox = app.page.getByRole("checkbox").first();
    await enter("apply-values", words.apply.title, words.apply.groups.limits);
    await app.tap(firstBox);
    await enter("apply-vehicles", words.apply.chooseVehicles, words.apply.allOthers);
    await app.tap(firstBox);
    await enter("apply-progress", words.apply.toOne, words.common.done);
  });
});
