import { setGasLeak, setGasSensorFault } from "../../dev/unit/appliances";
import { disturb, moveZone, pressFob } from "../../dev/unit/security";
import { expect, test } from "./support/fixtures";

test.use({ viewport: { width: 320, height: 568 } });

/** A finger on the middle of a button. */
async function fingerOn(button) {
  await expect(button).toBeEnabled();
  await button.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await button.boundingBox();
  const screen = await button.page().context().newCDPSession(button.page());
  const at = (drift) => [{ x: x + width / 2, y: y + height / 2 + drift }];
  const touch = (type, touchPoints) =>
    screen.send("Input.dispatchTouchEvent", { type, touchPoints });
  return {
    down: () => touch("touchStart", at(0)),
    drift: (px) => touch("touchMove", at(px)),
    lift: () => touch("touchEnd", []),
  };
}

test("Stop waiting frees Panic at once, and its toast leaves Back free", async ({
  world,
  open,
}) => {
  const vehicle = await world.vehicle();
  vehicle.unit.temper = "ignores";
  const app = await open(vehicle.path);
  await app.tap("Arm");
  await expect(app.button(/^Panic/)).toBeDisabled();
  await app.tap("Stop waiting");
  await expect(app.button(/^Panic/)).toBeEnabled();
  await expect(app.button(/^Panic/)).toBeInViewport({ ratio: 1 });
  await expect(app.text(/^The unit may still have acted/)).toBeVisible();

  const back = await app.button("Back").boundingBox();
  expect((await app.toast.boundingBox()).x).toBeGreaterThan(back.x + back.width);
});

test("in a gas alarm the red band leads to one tap that closes the valve, past an open command", async ({
  world,
  open,
}) => {
  const vehicle = await world.vehicle({ state: { gasValveOpen: true } });
  vehicle.unit.temper = "ignores";
  const { body } = await vehicle.command("arm");
  const app = await open(vehicle.path);
  await expect(app.text("Waiting for confirmation…")).toBeVisible();
  vehicle.act((board) => {
    setGasLeak(board, true);
    board.reading.gasValveOpen = true;
  });
  vehicle.unit.temper = "obeys";

  await app.tap(/^Gas alarm/);
  await expect(app.button("Close valve")).toBeInViewport({ ratio: 1 });
  await app.tap("Close valve");
  await expect(app.text("The gas valve is closed")).toBeVisible();
  expect(await vehicle.statusOf(body)).toBe("timeout");
});

test("a double tap on Arm arms, and a press that the fob overtakes does nothing", async ({
  world,
  open,
}) => {
  const vehicle = await world.vehicle();
  const app = await open(vehicle.path);
  const finger = await fingerOn(app.button("Arm"));
  await finger.down().then(finger.lift);
  await app.page.waitForTimeout(250);
  await finger.down().then(finger.lift);
  await expect(app.button("Disarm")).toBeEnabled();
  expect(await vehicle.codes()).toEqual([201]);

  await finger.down();
  await app.page.waitForTimeout(100);
  vehicle.act(pressFob);
  await expect(app.button("Arm")).toBeEnabled();
  await finger.lift();
  await app.tap("Stay Home");
  await expect.poll(vehicle.codes).toEqual([211, 204, 201]);
});

test("by touch, Panic outlasts a shaking thumb, and the lifting of it", async ({ world, open }) => {
  const vehicle = await world.vehicle();
  const app = await open(vehicle.path);
  for (const drifts of [[], [-15, -30, 20]]) {
    const finger = await fingerOn(app.button(/^Panic · hold/));
    await finger.down();
    for (const px of drifts) await finger.drift(px);
    await expect(app.button("Stop panic")).toBeVisible();
    await app.page.waitForTimeout(700);
    await finger.lift();
    await expect(app.button("Stop panic")).toBeEnabled();
    expect((await vehicle.state()).panic).toBe(true);
    await finger.down().then(finger.lift);
    await expect(app.text("Disarmed")).toBeVisible();
  }
});

test("'Arm anyway' names the change of mode, and asks again about a zone that opened meanwhile", async ({
  world,
  open,
}) => {
  const vehicle = await world.vehicle();
  vehicle.act((board) => {
    moveZone(board, "trunk", true);
    board.reading.armMode = "stay_home";
  });
  const app = await open(vehicle.path);
  await expect(app.text(/^Trunk open/)).toBeVisible();
  await app.tap("Stay Home");
  await expect(app.dialog).toContainText("Switch from Stay Home to Armed?");

  vehicle.act((board) => moveZone(board, "hood", true));
  await vehicle.unit.settled();
  await app.tap("Arm anyway");
  await expect(app.dialog).toContainText("Hood");
  expect((await vehicle.state()).armMode).toBe("stay_home");
  await app.tap("Arm anyway");
  await expect(app.button(/^Alarm.* · Armed/)).toBeVisible();
});

test("a question names its vehicle, and another's push closes it unanswered", async ({
  world,
  open,
}) => {
  const asked = await world.vehicle({ names: { name: "Adria" } });
  const alarmed = await world.vehicle({ state: { armMode: "armed" } });
  const app = await open(`${asked.path}/gas`);
  await app.tap("Open valve");
  await expect(app.dialog).toContainText("Adria");
  await expect(app.dialog.getByRole("button", { name: "Open valve" })).toBeEnabled();

  alarmed.act((board) => disturb(board, "shock"));
  // The system's banner lies above the app's dialogs.
  await app.button(/^Notification: Big Blue/).dispatchEvent("click");
  await expect(app.dialog).toHaveCount(0);
  await expect(app.heading("Shock alarm")).toBeVisible();
  expect(await asked.codes()).toEqual([]);
});

test("a gas fault shows on Dashboard and Gas until it clears", async ({ world, open }) => {
  const vehicle = await world.vehicle();
  vehicle.act((board) => board.note(632));
  const app = await open(vehicle.path);
  await expect(app.text("Gas sensor fault")).toBeVisible();
  await app.tap("Gas");
  await expect(app.text("Fault")).toBeVisible();
  await expect(app.text("Gas sensor fault")).toBeVisible();

  vehicle.act((board) => setGasSensorFault(board, false));
  await expect(app.text("No gas alarm")).toBeVisible();
  await expect(app.text("Gas sensor fault")).toHaveCount(0);
});
