import type { ExpoConfig } from "expo/config";

const [LIGHT, DARK, GREEN] = ["#F2F1EC", "#101315", "#11703E"];

const usesApi = (category: string, ...reasons: string[]) => ({
  NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
  NSPrivacyAccessedAPITypeReasons: reasons,
});

const collects = (linkedToUser: boolean) => (type: string) => ({
  NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
  NSPrivacyCollectedDataTypeLinked: linkedToUser,
  NSPrivacyCollectedDataTypeTracking: false,
  NSPrivacyCollectedDataTypePurposes: ["NSPrivacyCollectedDataTypePurposeAppFunctionality"],
});

/** The stores want a higher number with each upload, so by default it counts minutes. */
function buildNumber(given: string | undefined): number {
  if (!given) return Math.floor((Date.now() - Date.UTC(2026, 0)) / 60_000);
  if (!/^\s*[1-9]\d{0,8}\s*$/.test(given)) {
    throw new Error("VANWARDEN_BUILD_NUMBER must be a whole number of up to nine digits.");
  }
  return Number(given);
}

export default function appConfig(): ExpoConfig {
  const { env } = process;
  const appId = env.VANWARDEN_APP_ID || "com.vanwarden.app";
  const build = buildNumber(env.VANWARDEN_BUILD_NUMBER);
  // The app checks again as it starts, because not every step of a native build sets NODE_ENV.
  if (env.NODE_ENV === "production" && !/^\s*https:\/\//i.test(env.VANWARDEN_SERVER_URL ?? "")) {
    throw new Error("Set VANWARDEN_SERVER_URL to the server's HTTPS address for a release build.");
  }

  return {
    name: "Vanwarden",
    slug: "vanwarden",
    scheme: "vanwarden",
    version: "1.0.0",
    platforms: ["ios", "android"],
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    icon: "./assets/icon.png",
    ios: {
      bundleIdentifier: appId,
      buildNumber: String(build),
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      entitlements: { "com.apple.developer.usernotifications.time-sensitive": true },
      privacyManifests: {
        NSPrivacyTracking: false,
        NSPrivacyAccessedAPITypes: [
          usesApi("UserDefaults", "CA92.1"),
          usesApi("FileTimestamp", "C617.1", "0A2A.1", "3B52.1"),
          usesApi("SystemBootTime", "35F9.1"),
          usesApi("DiskSpace", "E174.1", "85F4.1"),
        ],
        NSPrivacyCollectedDataTypes: [
          ...[
            "EmailAddress",
            "Name",
            "UserID",
            "DeviceID",
            "PreciseLocation",
            "OtherUserContent",
          ].map(collects(true)),
          ...["CrashData", "PerformanceData", "OtherDiagnosticData"].map(collects(false)),
        ],
      },
    },
    android: {
      package: appId,
      versionCode: build,
      googleServicesFile: env.VANWARDEN_GOOGLE_SERVICES_FILE,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: "./assets/adaptive-icon.png",
        monochromeImage: "./assets/adaptive-icon.png",
        backgroundColor: DARK,
      },
      blockedPermissions: [
        "SYSTEM_ALERT_WINDOW",
        "READ_EXTERNAL_STORAGE",
        "WRITE_EXTERNAL_STORAGE",
        "USE_BIOMETRIC",
        "USE_FINGERPRINT",
      ].map((name) => `android.permission.${name}`),
    },
    plugins: [
      // Built with Xcode 27, an app without a scene manifest crashes at launch.
      ["expo-build-properties", { ios: { enableSceneSupport: true } }],
      ["expo-dev-client", { addGeneratedScheme: false }],
      "./plugins/with-fresh-push-tap.ts",
      [
        "expo-splash-screen",
        {
          image: "./assets/splash-light.png",
          imageWidth: 200,
          backgroundColor: LIGHT,
          dark: { image: "./assets/splash-dark.png", backgroundColor: DARK },
        },
      ],
      [
        "expo-notifications",
        { icon: "./assets/notification-icon.png", color: GREEN, defaultChannel: "alarm" },
      ],
      ["expo-secure-store", { faceIDPermission: false }],
      ["expo-localization", { supportedLocales: ["en", "de"] }],
      ["react-native-maps", { androidGoogleMapsApiKey: env.VANWARDEN_ANDROID_MAP_KEY }],
      // With the plugin, a native build uploads its source maps, and fails without Sentry's token.
      ...(env.SENTRY_AUTH_TOKEN ? ["@sentry/react-native/expo"] : []),
    ],
    extra: {
      builtAt: Date.now(),
      serverUrl: env.VANWARDEN_SERVER_URL,
      sentryDsn: env.VANWARDEN_SENTRY_DSN,
      hasAndroidMapKey: Boolean(env.VANWARDEN_ANDROID_MAP_KEY),
    },
  };
}
