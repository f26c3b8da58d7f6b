import { execFile } from "node:child_process";
import { cp, mkdtemp, readdir, readFile, rm, symlink } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";
import { promisify } from "node:util";
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from "vitest";
import { exportWithExpo, runExpo } from "../../dev/tools/expo";
import appConfig from "../../mobile-app/app.config";
import { scratchFolder } from "../support/scratch";

const RELEASE = { VANWARDEN_SERVER_URL: "https://vanwarden.example" };
const HERMES_MAGIC = "c61fbc03c103191f";

/** Unoptimised, which finds the same faults in a seventh of the time. */
function compileForHermes(bundle: string) {
  const system = { linux: "linux64", darwin: "osx", win32: "win64" }[process.platform];
  const hermesc = resolve(`node_modules/hermes-compiler/hermesc/${system}-bin/hermesc`);
  return promisify(execFile)(hermesc, ["-emit-binary", "-O0", "-w", `-out=${bundle}.hbc`, bundle]);
}

describe("the export for iOS and Android", () => {
  let folder: string;
  let bundles: string[];

  beforeAll(async () => {
    folder = await mkdtemp(join(tmpdir(), "vanwarden-"));
    await exportWithExpo(
      "mobile-app",
      ["--source-maps", "--no-bytecode", "--no-minify", "--output-dir", folder],
      RELEASE,
    );
    const files = await readdir(folder, { recursive: true });
    bundles = files.filter((name) => name.endsWith(".js")).map((name) => join(folder, name));
  }, 480_000);
  afterAll(() => rm(folder, { recursive: true }));

  test("holds nothing of dev, test or the server", async () => {
    expect(bundles).toHaveLength(2);
    for (const bundle of bundles) {
      const { sources } = JSON.parse(await readFile(`${bundle}.map`, "utf8"));
      const ours = sources.filter((path) => !path.includes("node_modules"));

      expect(ours).toContainEqual(expect.stringContaining("infrastructure/push-channel.ts"));
      expect(ours.filter((path) => /(^|\/)(dev|test|bench|server|__tests__)\//.test(path))).toEqual(
        [],
      );
      expect(sources.filter((path) => /react-native-web\/|@dev-plugins/.test(path))).toEqual([]);
    }
  });

  // React Native ships no hermesc for Linux on Arm.
  test.skipIf(process.platform === "linux" && process.arch !== "x64")(
    "compiles to Hermes bytecode",
    async () => {
      await Promise.all(bundles.map(compileForHermes));
      for (const bundle of bundles)
        expect((await readFile(`${bundle}.hbc`)).toString("hex", 0, 8)).toBe(HERMES_MAGIC);
    },
    120_000,
  );
});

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
