import { cp, readdir, readFile, symlink } from "node:fs/promises";
import { join, resolve } from "node:path";
import { expect, onTestFinished, test, vi } from "vitest";
import { exportWithExpo, runExpo } from "../../dev/tools/expo";
import appConfig from "../../mobile-app/app.config";
import { scratchFolder } from "../support/scratch";

const RELEASE = { VANWARDEN_SERVER_URL: "https://vanwarden.example" };

test("the phone's entry exports for iOS and Android with nothing of dev, test or the server inside", async () => {
  const folder = await scratchFolder();
  await exportWithExpo(
    "mobile-app",
    ["--source-maps", "--no-bytecode", "--no-minify", "--output-dir", folder],
    RELEASE,
  );

  for (const platform of ["ios", "android"]) {
    const bundles = join(folder, "_expo/static/js", platform);
    const map = (await readdir(bundles)).find((name) => name.endsWith(".map"));
    const { sources } = JSON.parse(await readFile(join(bundles, map), "utf8"));
    const ours = sources.filter((path) => !path.includes("node_modules"));

    expect(ours).toContainEqual(expect.stringContaining("infrastructure/push-channel.ts"));
    expect(ours.filter((path) => /(^|\/)(dev|test|bench|server|__tests__)\//.test(path))).toEqual(
      [],
    );
    expect(sources.filter((path) => /react-native-web\/|@dev-plugins/.test(path))).toEqual([]);
  }
}, 480_000);

test("a release build refuses a server address that isn't HTTPS", async () => {
  await expect(
    exportWithExpo("mobile-app", ["--output-dir", await scratchFolder()], {
      VANWARDEN_SERVER_URL: "http://vanwarden.example",
    }),
  ).rejects.toThrow("HTTPS address");
});

test("each build gets a higher number than the last, unless one is given", () => {
  const numberAt = (time) => {
    vi.setSystemTime(time);
    return appConfig().android.versionCode;
  };
  onTestFinished(() => vi.useRealTimers().unstubAllEnvs());
  expect(numberAt("2027-03-01T10:01Z")).toBeGreaterThan(numberAt("2027-03-01T10:00Z"));
  vi.stubEnv("VANWARDEN_BUILD_NUMBER", "1.2");
  expect(appConfig).toThrow("whole number");
});

test("expo prebuild writes our identity, entitlement and privacy manifest, and only the permissions in use", async () => {
  const folder = await scratchFolder();
  for (const name of ["package.json", "app.config.ts", "assets", "plugins"])
    await cp(join("mobile-app", name), join(folder, name), { recursive: true });
  await symlink(resolve("node_modules"), join(folder, "node_modules"));
  await runExpo(folder, ["prebuild", "--no-install"], {
    ...RELEASE,
    VANWARDEN_ANDROID_MAP_KEY: "map-key",
    VANWARDEN_BUILD_NUMBER: "42",
  });
  const read = (path) => readFile(join(folder, path), "utf8");

  const manifest = await read("android/app/src/main/AndroidManifest.xml");
  const granted = [
    ...manifest.matchAll(
      /<uses-permission android:name="android.permission.(\w+)"(?![^>]*node="remove")/g,
    ),
  ];
  expect(granted.map(([, name]) => name)).toEqual(["INTERNET", "VIBRATE"]);
  for (const setting of [
    'allowBackup="false"',
    'scheme="vanwarden"',
    'value="map-key"',
    "@drawable/notification_icon",
  ])
    expect(manifest).toContain(setting);
  expect(await read("android/app/build.gradle")).toMatch(
    /applicationId 'com\.vanwarden\.app'.*versionCode 42\n/s,
  );
  expect(await read("android/app/src/main/java/com/vanwarden/app/MainActivity.kt")).toMatch(
    /removeExtra\("google\.message_id"\)\s+super\.onCreate/,
  );
  expect(await read("android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml")).toContain(
    "<monochrome",
  );
  expect(await readdir(join(folder, "android/app/src/main/res/drawable-night-xhdpi"))).toContain(
    "splashscreen_logo.png",
  );

  const info = await read("ios/Vanwarden/Info.plist");
  expect(info).toContain("<string>vanwarden</string>");
  expect(info).toMatch(/CFBundleVersion<\/key>\s*<string>42</);
  expect(info).toMatch(/UIApplicationSceneManifest.*ExpoAppSceneDelegate/s);
  // The development client's, which a build phase takes out of every build but Debug.
  expect(info.match(/\w+UsageDescription/g)).toEqual(["NSLocalNetworkUsageDescription"]);
  expect(await read("ios/Vanwarden.xcodeproj/project.pbxproj")).toContain(
    "Delete :NSLocalNetworkUsageDescription",
  );
  expect(info).toMatch(/NSAllowsArbitraryLoads<\/key>\s*<false/);
  expect(await read("ios/Vanwarden/Vanwarden.entitlements")).toMatch(
    /aps-environment.*usernotifications\.time-sensitive/s,
  );
  expect(await read("ios/Vanwarden/PrivacyInfo.xcprivacy")).toMatch(
    /CA92\.1.*C617\.1.*35F9\.1.*E174\.1.*EmailAddress.*PreciseLocation.*CrashData/s,
  );
  expect(
    await readdir(join(folder, "ios/Vanwarden/Images.xcassets/AppIcon.appiconset")),
  ).toContainEqual(expect.stringMatching(/1024.*png$/));
}, 180_000);
