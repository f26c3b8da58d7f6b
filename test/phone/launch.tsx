import { ROUTES } from "@vanwarden/contract";
import { createFixtures } from "../fake-server/fixtures";

export const fixtures = createFixtures();

async function answer({ method, url, data }) {
  const [name, spec] = Object.entries(ROUTES).find(
    ([, route]) =>
      route.method === method && new RegExp(`^${route.path.replace(":id", "[^/]+")}$`).test(url),
  );
  globalThis.device.requests.push({ name, body: data && JSON.parse(data) });
  return {
    status: 200,
    headers: {},
    data: spec.download ? [...Buffer.from(fixtures[name])] : JSON.stringify(fixtures[name]),
  };
}

/** Text outside a Text crashes a phone, and passes in a browser. */
function bareTexts(node) {
  if (typeof node === "string") return [node];
  return node.type === "Text" ? [] : (node.children ?? []).flatMap(bareTexts);
}

/** Starts the real entry on a fresh phone. */
export function launch(device) {
  jest.resetModules();
  globalThis.device.reset(device);
  require("axios").defaults.adapter = answer;
  require("../../mobile-app/index");
  const testing = require("@testing-library/react-native/pure");
  const [[Root]] = require("expo").registerRootComponent.mock.calls;
  const screen = testing.render(require("react").createElement(Root));
  const patiently = { timeout: 20_000 };

  const phone = {
    screen,
    async sees(text) {
      await screen.findAllByText(text, {}, patiently);
      expect([screen.toJSON()].flat().flatMap(bareTexts)).toEqual([]);
    },
    async tap(name) {
      const find = () =>
        [...screen.queryAllByText(name), ...screen.queryAllByLabelText(name)].at(-1) ??
        screen.getByText(name);
      const target = await testing.waitFor(find, patiently);
      await testing.act(async () => testing.fireEvent.press(target));
    },
    type: async (label, text) =>
      testing.fireEvent.changeText(await screen.findByLabelText(label, {}, patiently), text),
    fire: (element, ...event) => testing.act(async () => testing.fireEvent(element, ...event)),
    async signIn() {
      await phone.type("Email", "fixture@example.com");
      await phone.type("Password", "a password");
      await phone.tap("Sign in");
    },
  };
  return phone;
}
