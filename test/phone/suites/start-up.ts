import { newDevice } from "../device";
import { launch, platform, signedIn } from "../launch";

test("a build without push keys or a map key still works, and says what it lacks", async () => {
  const { app } = await signedIn({ pushToken: null, build: { hasAndroidMapKey: false } });
  await app.tap("Big Blue");
  await app.sees("Alerts won't reach a closed app");
  await app.tap("Map");
  await app.sees("45.90000, 6.13000");
  expect(app.screen.UNSAFE_queryAllByType("MapView")).toHaveLength(platform === "ios" ? 1 : 0);
});

test("a token that outlived a reinstall is erased, not used", async () => {
  const keychain = new Map([["sign-in", JSON.stringify({ token: "old", userId: "old" })]]);
  const app = await launch(newDevice({ keychain }));
  await app.sees("Forgot password");
  expect([...keychain]).toEqual([]);
});

test("Sentry starts from the build's DSN, and gets no email, token or position", async () => {
  const app = await launch(newDevice());
  await app.sees("Sign in");
  const [[options]] = require("@sentry/react-native").init.mock.calls;
  expect(options).toMatchObject({
    dsn: "https://key@sentry.example/1",
    maxBreadcrumbs: 0,
    sendDefaultPii: false,
    enableAutoSessionTracking: false,
  });

  const secrets = ["desk@example.com", "4f".repeat(32), "45.8992"];
  const value = `Failed for ${secrets.join(" ")}`;
  const sent = JSON.stringify(
    options.beforeSend({
      message: value,
      user: { email: secrets[0] },
      extra: { value },
      exception: { values: [{ value }] },
    }),
  );
  expect(sent).toContain("Failed for");
  for (const secret of secrets) expect(sent).not.toContain(secret);
});
