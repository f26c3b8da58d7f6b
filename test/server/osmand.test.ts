import { HOUR_MS, toInstant } from "@vanwarden/contract";
import { expect, test } from "vitest";
import { recordingLog } from "../support/log";
import { range, stepsFrom } from "../support/reports";
import { osmandVehicle } from "../support/trackers";
import { setUpWorld } from "../support/world";

const { log, lines } = recordingLog();
const world = setUpWorld({ log });

const post = (body, query = "") => fetch(`${world.url}/osmand${query}`, { method: "POST", body });
const AT = { lat: 48.1, lon: 11.5, speed: 19.44, accuracy: 7 };
const coords = { latitude: 48.1, longitude: 11.5, speed: 10, accuracy: 7 };

test.each([
  ["a query", (id) => fetch(`${world.url}/osmand?${new URLSearchParams({ id, ...AT })}`)],
  [
    "a posted query",
    (id) => post("", `/?${new URLSearchParams({ id: ` ${id.toUpperCase()}`, ...AT })}`),
  ],
  ["a form", (deviceid) => post(new URLSearchParams({ deviceid, ...AT }))],
  [
    "JSON",
    (id) =>
      post(
        JSON.stringify({ device_id: id, location: { timestamp: toInstant(Date.now()), coords } }),
      ),
  ],
])("a position in %s is stored, and gets an empty 200", async (_, send) => {
  const { card, state } = await osmandVehicle(world);
  const answer = await send(card.key);
  expect([answer.status, await answer.text()]).toEqual([200, ""]);
  expect(await state()).toMatchObject({ lat: 48.1, lon: 11.5, kmh: 36, accuracyM: 7 });
});

test("positions that were kept out of signal make one trip, however often they are sent", async () => {
  const { report, trips } = await osmandVehicle(world);
  const steps = range(0, 10).map(stepsFrom(Date.now() - HOUR_MS));
  await Promise.all(
    [...steps.toReversed(), ...steps].map(({ at, fix: { lat, lon } }) =>
      report({ timestamp: at, lat, lon }),
    ),
  );
  await world.tripsSettled();
  expect(await trips()).toMatchObject([{ distanceKm: expect.closeTo(11.12, 1) }]);
});

test("an impossible position is taken and left out, so that the app goes on to its next", async () => {
  const { report, state } = await osmandVehicle(world);
  await report(AT);
  for (const odd of [
    { lat: 999 },
    { lat: 0, lon: 0 },
    { timestamp: 1e300 },
    { timestamp: -5 },
    { speed: 1e308 },
    { accuracy: 1e300 },
  ])
    expect((await report({ ...AT, ...odd })).status).toBe(200);
  expect(await state()).toMatchObject({ lat: 48.1, lon: 11.5, accuracyM: 7 });
});

test("only the tracker's own key is taken, only here, and no id reaches the log", async () => {
  const [{ card, report, state }, native] = [
    await osmandVehicle(world),
    await world.unheardVehicle(),
  ];
  for (const id of ["", card.serial, `${card.key}0`, native.card.key, "\0"])
    expect((await report({ ...AT, id })).status).toBe(401);
  await expect(world.link(card)).rejects.toThrow("401");

  expect((await report({ ...AT, lat: "{0}" })).status).toBe(400);
  expect((await post(`{"device_id": "${card.key}" x`)).status).toBe(400);
  expect((await post(`id=${card.key}&${"x".repeat(20_000)}`)).status).toBe(413);
  expect(await state()).toBeNull();
  expect(lines.join()).not.toContain(card.key);
});
