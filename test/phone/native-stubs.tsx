// What only a phone has. Everything above these is the code that ships.

jest.mock("expo", () => ({ ...jest.requireActual("expo"), registerRootComponent: jest.fn() }));
jest.mock("expo-constants", () => ({
  __esModule: true,
  default: {
    get expoConfig() {
      return { extra: globalThis.device.build, android: { package: "com.vanwarden.app" } };
    },
  },
}));
jest.mock("@sentry/react-native", () => ({ init: jest.fn(), captureException: jest.fn() }));
jest.mock("expo-linking", () => ({
  openURL: jest.fn(async () => true),
  openSettings: jest.fn(async () => {}),
  sendIntent: jest.fn(async () => {}),
}));
jest.mock("expo-splash-screen", () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-localization", () => {
  const locales = [{ languageTag: "en-GB" }];
  return {
    getLocales: () => locales,
    useLocales: () => locales,
    useCalendars: () => [{ uses24hourClock: true, timeZone: "UTC", firstWeekday: 2 }],
  };
});

jest.mock("react-native/Libraries/AppState/AppState", () => ({
  __esModule: true,
  default: {
    currentState: "active",
    addEventListener: (name, listener) => globalThis.device.subscribe(name, listener),
  },
}));

jest.mock("expo-secure-store", () => {
  const { keychain } = globalThis.device;
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, text) => keychain.set(key, text),
    deleteItemAsync: async (key) => keychain.delete(key),
  };
});

jest.mock("@react-native-async-storage/async-storage", () => {
  const { storage } = globalThis.device;
  return {
    getItem: async (key) => storage.get(key) ?? null,
    setItem: async (key, text) => storage.set(key, text),
    removeItem: async (key) => storage.delete(key),
  };
});

jest.mock("@react-native-community/netinfo", () => ({
  configure() {},
  addEventListener(listener) {
    const { device } = globalThis;
    const report = () => listener({ isConnected: device.isOnline });
    report();
    return device.subscribe("network", report).remove;
  },
}));

jest.mock("expo-notifications", () => {
  const { device } = globalThis;
  return {
    ...jest.requireActual("expo-notifications/src/NotificationChannelManager.types"),
    setNotificationHandler: jest.fn(),
    async setNotificationChannelAsync(id, channel) {
      // Android keeps a channel as it was first made, and lets only the user exempt it.
      device.channels[id] ??= { sound: "default", ...channel, bypassDnd: false };
    },
    getNotificationChannelAsync: async (id) => device.channels[id] ?? null,
    getPermissionsAsync: async () => ({
      status: device.permission,
      granted: device.permission === "granted",
      canAskAgain: true,
      ...(process.env.EXPO_OS === "ios"
        ? { ios: { allowsSound: device.allowsSound } }
        : { android: { interruptionFilter: device.interruptionFilter } }),
    }),
    requestPermissionsAsync: jest.fn(),
    async getDevicePushTokenAsync() {
      if (!device.pushToken) throw new Error("E_REGISTRATION_FAILED");
      device.emit("token", { data: device.pushToken });
      return { data: device.pushToken };
    },
    getLastNotificationResponse: () => device.launchTap,
    clearLastNotificationResponse() {
      device.launchTap = null;
    },
    dismissAllNotificationsAsync: jest.fn(),
    addPushTokenListener: (listener) => device.subscribe("token", listener),
    addNotificationReceivedListener: (listener) => device.subscribe("push", listener),
    addNotificationResponseReceivedListener: (listener) => device.subscribe("tap", listener),
  };
});

jest.mock("react-native-maps", () => ({
  __esModule: true,
  default: "MapView",
  Marker: "Marker",
  Circle: "Circle",
  Polyline: "Polyline",
}));

jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: sized(800),
    measureFirstChildLayout: sized(800),
    measureItemLayout: sized(100),
  };
});

jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("react-native-reanimated", () => require("react-native-reanimated/mock"));
