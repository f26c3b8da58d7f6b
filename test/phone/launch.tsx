import { newDevice } from "./device";

export const { world } = globalThis;
export const platform = process.env.EXPO_OS;
const PATIENCE_MS = 10_000;

let running;
let timers = [];

function clearTimers() {
  for (const { value } of timers.flatMap((spy) => spy.mock.results)) clearTimeout(value);
}

/** An answer that reaches a killed app can still set a timer, which would keep Jest's worker alive. */
function releaseTimers() {
  clearTimers();
  for (const spy of timers.splice(0)) spy.mockRestore();
}

afterAll(releaseTimers);
beforeEach(() => void jest.spyOn(console, "error").mockClear());
afterEach(async () => {
  await running?.kill();
  expect(console.error).not.toHaveBeenCalled();
});

export async function eventually(check) {
  for (let waitedMs = 0; waitedMs < PATIENCE_MS; waitedMs += 20) {
    try {
      return await check();
    } catch {
      await world.sleep(20);
    }
  }
  return check();
}

/** Text outside a Text crashes a phone, and passes in a browser. */
function bareTexts(node) {
  if (typeof node === "string") return [node];
  return node.type === "Text" ? [] : (node.children ?? []).flatMap(bareTexts);
}

const isDisabled = (node) => node && (node.props.disabled || isDisabled(node.parent));

/** Starts the real entry on that phone, as a new process. */
export async function launch(device, changes = {}) {
  await running?.kill();
  releaseTimers();
  globalThis.device = Object.assign(device, changes);
  jest.resetModules();
  const { act, fireEvent, render } = require("@testing-library/react-native/pure");
  // After that import, which would take these spies for fake timers.
  timers = ["setTimeout", "setInterval"].map((name) => jest.spyOn(globalThis, name));

  const { File, Paths } = require("expo-file-system");
  for (const { uri, text } of device.cacheFiles) new File(uri).write(text);
  const fetch = (...request) =>
    device.isOnline ? world.network.fetch(...request) : Promise.reject(new Error("No network"));
  Object.assign(require("axios").defaults, { adapter: "fetch", env: { ...world.network, fetch } });

  require("../../mobile-app/index");
  const [[Root]] = require("expo").registerRootComponent.mock.calls;
  // Answers come when the server gives them, not inside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  const screen = render(require("react").createElement(Root));

  const find = (name, isReady = (_node) => true) =>
    eventually(() => {
      const found = screen.queryAllByLabelText(name).at(-1) ?? screen.queryAllByText(name).at(-1);
      return found && isReady(found) ? found : Promise.reject();
    }).catch(() => {
      const texts = screen.queryAllByText(/./).map(({ props }) => props.children);
      throw new Error(`No ${name} among: ${texts.join(" | ")}`);
    });

  const app = {
    screen,
    fire: fireEvent,
    async sees(text) {
      await find(text);
      expect([screen.toJSON()].flat().flatMap(bareTexts)).toEqual([]);
    },
    async tap(name) {
      const target = await find(name, (node) => !isDisabled(node));
      // No finger is quicker than the effects of the render that drew its target.
      await new Promise(setImmediate);
      fireEvent.press(target);
    },
    type: async (label, text) => void fireEvent.changeText(await find(label), text),
    async visit(link, text, inside = () => {}) {
      await app.tap(link);
      await app.sees(text);
      await inside();
      await app.tap("Back");
    },
    async signIn({ user, password }) {
      await app.type("Email", user.email);
      await app.type("Password", password);
      await app.tap("Sign in");
    },
    leaveAndReturn() {
      act(() => void device.emit("change", "background"));
      device.emit("change", "active");
      device.emit("focus");
    },
    /** The app goes to the background, and the system ends its process. */
    async kill() {
      running = undefined;
      device.emit("change", "background");
      await world.sleep(50);
      device.cacheFiles = Paths.cache
        .list()
        .filter((entry) => entry instanceof File)
        .map((file) => ({ uri: file.uri, text: file.textSync() }));
      screen.unmount();
      clearTimers();
      expect(require("@sentry/react-native").captureException).not.toHaveBeenCalled();
    },
  };
  running = app;
  return app;
}

export async function signedIn(changes = {}) {
  const device = newDevice(changes);
  const app = await launch(device);
  const { account, van } = await world.owner();
  await app.signIn(account);
  return { app, device, account, van };
}
