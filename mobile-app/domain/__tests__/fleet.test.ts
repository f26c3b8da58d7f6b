import { expect, test } from "vitest";
import { createFixtures } from "../../../test/fake-server/fixtures";
import { commandReceived, mergeListing, placeReceived, stateReceived } from "../fleet";

const { addVehicle: vehicle, readState: state, sendCommand: command } = createFixtures();

function after(...changes) {
  const vehicles = mergeListing({}, [vehicle]);
  for (const change of changes) change(vehicles);
  return vehicles;
}

test("a slow answer never undoes a newer state from the socket", () => {
  const alarmed = after(
    stateReceived({ ...state, revision: 2, alarm: true }),
    stateReceived(state),
  );
  expect(mergeListing(alarmed, [vehicle])[vehicle.id].state.alarm).toBe(true);
});

test("a later report counts even when a restored server gives it a lower revision", () => {
  const restored = { ...state, revision: 0, reportedAt: new Date(Date.now() + 1000).toISOString() };
  expect(after(stateReceived(restored))[vehicle.id].state).toBe(restored);
});

test("a position goes and comes with the access to it, although the revision stays", () => {
  const lookedUp = { lat: state.lat, lon: state.lon, place: null };
  const hidden = { ...vehicle.state, lat: null, lon: null };
  const asGuest = mergeListing(after(placeReceived(vehicle.id, lookedUp)), [
    { ...vehicle, role: "guest", historyFrom: state.reportedAt, state: hidden },
  ]);
  expect(asGuest[vehicle.id]).toMatchObject({ state: hidden, lookedUp: undefined });
  expect(mergeListing(asGuest, [vehicle])[vehicle.id].state).toEqual(vehicle.state);
});

test("a command that has ended is not reopened by the answer to sending it, nor by an older listing", () => {
  const done = after(commandReceived({ ...command, status: "done" }), commandReceived(command));
  expect(
    mergeListing(done, [{ ...vehicle, openCommand: command }])[vehicle.id].command.status,
  ).toBe("done");
});

test("a command from when the server's clock ran ahead does not hide the next one", () => {
  const ahead = { ...command, id: "ahead", status: "done", sentAt: command.expiresAt };
  expect(after(commandReceived(ahead), commandReceived(command))[vehicle.id].command).toBe(command);
});

test("an update leaves every other vehicle as the same object, so that its card does not render", () => {
  const vehicles = mergeListing({}, [vehicle, { ...vehicle, id: "other" }]);
  const { other } = vehicles;
  stateReceived({ ...state, revision: 2 })(vehicles);
  expect(vehicles.other).toBe(other);
});
