import { DAY_MS, HOUR_MS, MINUTE_MS, rentalSchema, toInstant } from "@vanwarden/contract";
import { parse } from "csv-parse/sync";
import { describe, expect, test } from "vitest";
import { about } from "../support/about";
import { newVehicle, registerPhone } from "../support/accounts";
import { itinerary } from "../support/itinerary";
import { doorAlarm, range, reading, withCodes } from "../support/reports";
import { setUpWorld } from "../support/world";

const world = setUpWorld();
const startMs = Math.floor(Date.now() / DAY_MS - 60) * DAY_MS;
const minute = (n) => toInstant(startMs + n * MINUTE_MS);
const inHours = (n) => toInstant(world.clock.now() + n * HOUR_MS);

function deskFor(vehicle) {
  const { account, link } = vehicle;
  const ofRental =
    (route) =>
    ({ id }, body) =>
      account.attempt(route, { id, body }).then((answer) => answer.body);
  const handOver = async (body, idempotencyKey) => {
    const input = { body: { reference: "B-1", dueAt: inHours(24), ...body }, idempotencyKey };
    return (await account.attempt("handOver", { id: vehicle.id, ...input })).body;
  };
  return {
    ...vehicle,
    handOver,
    /** A whole rental, between these minutes of an itinerary. */
    past: (from, to, body) =>
      handOver({ startAt: minute(from), dueAt: minute(to), returnedAt: minute(to), ...body }),
    read: ofRental("readRental"),
    takeBack: ofRental("returnRental"),
    correct: ofRental("correctRental"),
    remove: ofRental("deleteRental"),
    invite: ofRental("inviteRenter"),
    list: async (query = {}) => (await account.call("listRentals", { query })).items,
    send: (reports) => link.backlog(reports).then(world.tripsSettled),
  };
}

const newDesk = async (options) => deskFor(await world.vehicle(options));
const shownTo = async (account) => (await account.call("listVehicles"))[0]?.rental;
const OVERLAP = { code: "rental_overlap" };

describe("hand-over and return", () => {
  test("each may be repeated after a lost answer, and shows on the vehicle", async () => {
    const desk = await newDesk();
    const rental = rentalSchema.parse(await desk.handOver({ reference: " B-7 " }, "key"));
    expect((await desk.handOver({}, "key")).id).toBe(rental.id);
    const { id, startAt, dueAt } = rental;
    expect(await shownTo(desk.account)).toEqual({ id, reference: "B-7", startAt, dueAt });

    world.clock.advance(MINUTE_MS);
    const { returnedAt } = await desk.takeBack(rental);
    world.clock.advance(MINUTE_MS);
    expect((await desk.takeBack(rental, {})).returnedAt).toBe(returnedAt);
    expect(await shownTo(desk.account)).toBeNull();
  });

  test("of simultaneous requests that would overlap, one succeeds", async () => {
    const desk = await newDesk();
    const answers = await Promise.all(range(1, 6).map(() => desk.handOver()));
    expect(answers.filter(({ code }) => code === OVERLAP.code)).toHaveLength(5);

    const [first, second] = [await desk.past(0, 10), await desk.past(30, 40)];
    const corrections = await Promise.all([
      desk.takeBack(first, { at: minute(25) }),
      desk.correct(second, { startAt: minute(15) }),
      desk.past(18, 22),
    ]);
    expect(corrections.filter(({ code }) => code === OVERLAP.code)).toHaveLength(2);
  });

  test("rentals may touch, and be entered in any order, but never overlap", async () => {
    const desk = await newDesk();
    const running = await desk.handOver({ reference: "Last", startAt: minute(100) });
    const first = await desk.past(0, 50);
    const between = await desk.handOver({ startAt: minute(50), dueAt: minute(100) });
    expect(between.returnedAt).toBe(minute(100));

    expect(await desk.past(-10, 1)).toMatchObject({ ...OVERLAP, rental: { id: first.id } });
    expect(await desk.handOver({ startAt: inHours(30), dueAt: inHours(40) })).toMatchObject(
      OVERLAP,
    );
    expect(await desk.correct(between, { returnedAt: null })).toMatchObject({
      ...OVERLAP,
      rental: { reference: "Last", returnedAt: null },
    });

    await desk.remove(running);
    expect((await desk.correct(between, { returnedAt: null })).returnedAt).toBeNull();
    expect((await desk.list()).map(({ id }) => id)).toEqual([between.id, first.id]);
  });

  test("impossible times are refused by name, and a hand-over may lie ahead", async () => {
    const desk = await newDesk();
    expect((await desk.handOver({ dueAt: inHours(-1) })).fields).toHaveProperty("dueAt");
    const rental = await desk.handOver({ startAt: inHours(2) });
    expect((await desk.takeBack(rental)).message).toMatch(/after the hand-over/);
    expect((await desk.takeBack(rental, { at: inHours(3) })).message).toMatch(/future/);

    const change = { reference: "B-2", startAt: inHours(-2), dueAt: inHours(5), includedKm: 0 };
    expect(await desk.correct(rental, change)).toMatchObject(change);
    expect(await desk.correct(rental, { includedKm: null })).toMatchObject({
      ...change,
      includedKm: null,
    });
  });
});

describe("the statement", () => {
  test("a changeover inside a trip gives each renter their own part", async () => {
    const desk = await newDesk();
    await desk.account.call("saveLimits", { id: desk.id, body: { speedAboveKmh: 100 } });
    const plan = itinerary({ startMs }).drive(30, 60).drive(60, 120);
    await desk.send([
      ...plan.park(30).carry(35, 35).park(30).reports(),
      ...[20, 70, 71].map((n) => ({ at: minute(n), events: doorAlarm().events })),
      { at: minute(72), events: withCodes(160).events },
    ]);
    const first = await desk.past(0, 20, { reference: "First", includedKm: 25 });
    const second = await desk.past(20, 170, { reference: "Second", includedKm: 50 });

    expect(first.statement).toMatchObject({
      drivenKm: about(20),
      excessKm: 0,
      maxKmh: 60,
      speeding: { times: 0 },
      alarms: [],
    });
    expect(second.statement).toEqual({
      status: "final",
      drivenKm: about(70),
      carriedKm: about(35),
      excessKm: about(20),
      maxKmh: 120,
      speeding: { limitKmh: 100, isDefaultLimit: false, times: 1, minutes: about(30) },
      countries: ["DE"],
      alarms: [{ code: 101, times: 3 }],
      reportedUntil: minute(170),
      gaps: [],
    });
    const { totals } = await desk.account.call("listTrips", { id: desk.id });
    expect(first.statement.drivenKm + second.statement.drivenKm).toBeCloseTo(totals.distanceKm, 9);

    const rentalAt = async (n) =>
      (await desk.account.call("readPastPosition", { id: desk.id, query: { at: minute(n) } }))
        .rental;
    expect(await Promise.all([19.99, 20, 170].map(rentalAt))).toEqual([
      { id: first.id, reference: "First" },
      { id: second.id, reference: "Second" },
      null,
    ]);

    await desk.account.call("saveLimits", { id: desk.id, body: { speedAboveKmh: null } });
    expect((await desk.correct(second, { startAt: minute(45) })).statement).toMatchObject({
      drivenKm: about(30),
      speeding: { limitKmh: 100, minutes: about(15) },
    });
  });

  test("it says what the unit still owes, and follows backlog without being asked", async () => {
    const vehicle = await world.unheardVehicle();
    const desk = deskFor({ ...vehicle, link: await world.link(vehicle.card) });
    const plan = itinerary({ startMs }).drive(10, 60).park(50).drive(50, 100).drive(50, -100);
    const reports = plan.park(200).reports();
    const during = (from, to) => reports.filter(({ at }) => at > minute(from) && at <= minute(to));
    const listed = expect.poll(async () => (await desk.list())[0].statement);

    expect((await desk.past(0, 300)).statement).toMatchObject({
      status: "awaiting_unit",
      reportedUntil: null,
    });
    await desk.send(during(-1, 40));
    await listed.toMatchObject({
      status: "awaiting_unit",
      reportedUntil: minute(40),
      drivenKm: about(10),
      gaps: [],
    });
    await desk.send(during(199, 320));
    await listed.toMatchObject({ status: "final", gaps: [{ from: minute(40), to: minute(200) }] });

    await desk.link.backlog(during(40, 199));
    const finals = [];
    while (finals.length === 0)
      finals.push(...(await desk.list()).filter(({ statement }) => statement.status === "final"));
    expect(finals[0].statement).toMatchObject({ drivenKm: about(110), gaps: [] });
  });

  test("it is not final while a unit that has come back may still owe a short backlog", async () => {
    const desk = await newDesk();
    const rental = await desk.handOver();
    const plan = itinerary({ startMs: world.clock.now() + 1000 });
    const drive = plan.drive(10, 60).drive(10, -60).reports();
    const parked = { state: reading(), fix: drive.at(-1).fix };
    world.clock.advance(22 * MINUTE_MS);
    await desk.takeBack(rental);
    const statement = () =>
      world.tripsSettled().then(async () => (await desk.read(rental)).statement);

    // The first connection breaks right after the present state.
    await (await world.link(desk.card)).report(parked);
    world.clock.advance(5 * MINUTE_MS);
    const link = await world.link(desk.card);
    await link.report(parked);
    expect(await statement()).toMatchObject({ status: "awaiting_unit", drivenKm: 0 });

    await link.backlog(drive);
    world.clock.advance(2 * MINUTE_MS);
    await link.report(parked);
    await world.link(desk.card);
    expect(await statement()).toMatchObject({ status: "final", drivenKm: about(20) });
  });

  test("a round trip with the antenna covered is a gap, and a night in a garage is none", async () => {
    const desk = await newDesk();
    const blind = { fixes: false };
    const plan = itinerary({ startMs }).drive(10, 60).idle(4, blind).park(600, blind).park(46);
    await desk.send(plan.drive(30, 60, blind).drive(30, -60, blind).park(1200).reports());
    const rental = await desk.past(0, 1900);
    const gaps = [{ from: minute(660), to: minute(720) }];
    expect(rental.statement).toMatchObject({ drivenKm: about(10), gaps });

    await desk.send([{ at: minute(1899), state: reading() }]);
    expect((await desk.read(rental)).statement).toMatchObject({ status: "final", gaps });
  });

  test("a unit that reports throughout leaves no gap, and one that is unplugged for an hour does", async () => {
    const vehicle = await world.unheardVehicle();
    const desk = deskFor({ ...vehicle, link: await world.link(vehicle.card) });
    const silent = { silent: true };
    const plan = itinerary({ startMs }).park(11).drive(30, 60, silent).drive(29, -60, silent);
    const reports = plan.park(130).reports();
    await desk.send(reports.filter(({ at }) => at < minute(191)));
    const [unplugged, complete] = [await desk.past(0, 100), await desk.past(100, 191)];
    expect(unplugged.statement.gaps).toEqual([{ from: minute(10), to: minute(70) }]);
    expect(complete.statement.status).toBe("awaiting_unit");

    await desk.send(reports.filter(({ at }) => at > minute(191)));
    expect((await desk.read(complete)).statement).toMatchObject({ status: "final", gaps: [] });
  });

  test("a running rental counts the trip under way", async () => {
    const desk = await newDesk();
    const rental = await desk.handOver({ startAt: minute(5), includedKm: 10 });
    await desk.send(itinerary({ startMs }).drive(30, 60).reports());
    expect((await desk.read(rental)).statement).toMatchObject({
      status: "running",
      drivenKm: about(25),
      excessKm: about(15),
      speeding: { limitKmh: 130, isDefaultLimit: true },
    });
  });

  test("a fleet's rentals come in pages, and as one CSV whose text stays text", async () => {
    const first = await newDesk();
    const second = deskFor(await newVehicle(first.account, world.databaseUrl, { name: "Fjord" }));
    await first.send(itinerary({ startMs }).drive(30, 60).reports());
    for (const n of range(0, 26)) {
      const body = { reference: `=B${n};"x"`, includedKm: 0.5 };
      await Promise.all([first, second].map((desk) => desk.past(n, n + 1, body)));
    }

    const page = await first.account.call("listRentals", {});
    const all = [...page.items, ...(await first.list({ cursor: page.nextCursor }))];
    expect(new Set(all.map(({ id }) => id)).size).toBe(54);
    expect(all.map(({ startAt }) => startAt)).toEqual(
      range(0, 53).map((n) => minute(26 - Math.floor(n / 2))),
    );
    expect(await first.list({ vehicleId: second.id })).toHaveLength(27);

    const query = { locale: "de-DE", timeZone: "Europe/Berlin" };
    const text = await first.account.call("exportRentals", { query });
    const rows = parse(text, { columns: true, delimiter: ";", bom: true });
    expect(rows).toHaveLength(54);
    expect(rows.findLast(({ Fahrzeug }) => Fahrzeug === "Big Blue")).toMatchObject({
      Referenz: `'=B0;"x"`,
      "Gefahren (km)": "1,00",
      "Darüber (km)": "0,50",
      Länder: "DE",
      Abrechnung: "endgültig",
    });
  });
});

describe("guests", () => {
  async function renterOf(desk, rental) {
    const account = await world.account();
    await account.call("acceptGrant", { body: { code: (await desk.invite(rental)).code } });
    return account;
  }

  test("a renter's access follows the rental, past its due time and through corrections", async () => {
    const desk = await newDesk();
    const rental = await desk.handOver({ startAt: inHours(-240), dueAt: inHours(1) });
    const renter = await renterOf(desk, rental);
    const unused = await desk.invite(rental);
    world.clock.advance(2 * HOUR_MS);
    expect(await shownTo(renter)).toMatchObject({ id: rental.id });

    const { startAt } = await desk.correct(rental, { startAt: inHours(-5) });
    expect(await renter.call("listGrants", {})).toMatchObject([{ from: startAt, until: null }]);

    await desk.takeBack(rental);
    expect(await renter.call("listVehicles")).toEqual([]);
    expect((await renter.attempt("acceptGrant", { body: unused })).status).toBe(404);
    expect((await desk.invite(rental)).code).toBe("rental_returned");

    await desk.correct(rental, { returnedAt: null });
    expect(await shownTo(renter)).toMatchObject({ id: rental.id });
    await desk.remove(rental);
    expect(await renter.call("listVehicles")).toEqual([]);
  });

  test("an unused invitation outlasts a postponed hand-over", async () => {
    const desk = await newDesk();
    const rental = await desk.handOver({ dueAt: inHours(500) });
    const { code } = await desk.invite(rental);
    await desk.correct(rental, { startAt: inHours(240) });
    world.clock.advance(241 * HOUR_MS);
    const renter = await world.account();
    await renter.call("acceptGrant", { body: { code } });
    expect(await shownTo(renter)).toMatchObject({ id: rental.id });
  });

  test("a guest finds no rental but their own", async () => {
    const desk = await newDesk();
    const other = await world.person(desk, "guest", { from: world.clock.now() - DAY_MS });
    const phone = await world.phone(other);
    const times = { startAt: inHours(-5), dueAt: inHours(-2), returnedAt: inHours(-2) };
    const before = await desk.handOver({ reference: "Secret before", ...times });
    const rental = await desk.handOver({ reference: "Secret now", startAt: times.returnedAt });
    const renter = await renterOf(desk, rental);

    async function seenBy(account) {
      const lookUp = (at) => ["readPastPosition", { id: desk.id, query: { at } }];
      const calls = [
        ["listVehicles"],
        ["listRentals"],
        ["exportRentals"],
        ["readRental", before],
        ["readRental", rental],
        lookUp(inHours(-3)),
        lookUp(inHours(-1)),
      ];
      const answers = await Promise.all(calls.map((call) => account.attempt(...call)));
      return JSON.stringify(answers).match(/Secret \w+/g);
    }
    expect(await seenBy(other)).toBeNull();
    expect(await seenBy(renter)).toEqual(Array(5).fill("Secret now"));
    for (const route of ["returnRental", "inviteRenter", "eraseRentalPositions", "deleteRental"]) {
      const tries = [
        [other, rental],
        [renter, before],
        [renter, rental],
      ];
      const answers = await Promise.all(tries.map(([who, { id }]) => who.attempt(route, { id })));
      expect(answers.map(({ status }) => status)).toEqual([404, 404, 403]);
    }
    expect(phone.heard.some(({ name }) => name === "vehicle:update")).toBe(true);
    expect(JSON.stringify(phone.heard)).not.toMatch(/Secret/);
  });

  test("an overdue rental alerts the owner and managers once for each due time, and no guest", async () => {
    const desk = await newDesk();
    const rental = await desk.handOver({ dueAt: inHours(1) });
    const people = {
      owner: desk.account,
      manager: await world.person(desk, "manager"),
      guest: await world.person(desk, "guest"),
    };
    for (const [token, account] of Object.entries(people)) await registerPhone(account, token);
    const phone = await world.phone(people.guest);
    const raised = expect.poll(() => desk.codes());

    world.clock.advance(2 * HOUR_MS);
    await raised.toEqual([390]);
    await desk.correct(rental, { dueAt: inHours(-0.5) });
    await desk.correct(rental, { dueAt: inHours(1) });
    world.clock.advance(2 * HOUR_MS);
    await raised.toEqual([390, 390]);

    await world.jobsDone();
    const pushes = world.pushesOf(desk);
    expect(pushes.map(({ token }) => token).sort()).toEqual([
      "manager",
      "manager",
      "owner",
      "owner",
    ]);
    expect(pushes[0]).toMatchObject({ message: "Rental overdue", silent: false });

    const [event] = await desk.events();
    await desk.link.report({ state: reading() });
    await expect.poll(() => phone.heard.at(-1)?.name).toBe("state:update");
    const calls = [
      ["listEvents", desk],
      ["exportEvents", desk],
      ["listFleetEvents"],
      ["readEvent", event],
    ];
    const answers = await Promise.all(calls.map((call) => people.guest.attempt(...call)));
    expect(JSON.stringify([answers, phone.heard])).not.toMatch(/"code":390|overdue/);
  });
});
