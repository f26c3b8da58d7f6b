// What only a phone has. Everything above these is the code that ships.

globalThis.device = {
  reset(changes) {
    Object.assign(this, {
      build: {
        serverUrl: "https://vanwarden.example",
        sentryDsn: "https://key@sentry.example/1",
        hasAndroidMapKey: true,
      },
      keychain: new Map(),
      permission: "granted",
      hasPushKeys: true,
      launchTap: null,
      requests: [],
      ...changes,
    });
  },
};

jest.mock("expo", () => ({ ...jest.requireActual("expo"), registerRootComponent: jest.fn() }));
jest.mock("expo-constants", () => ({
  __esModule: true,
  default: {
    get expoConfig() {
      return { extra: globalThis.device.build };
    },
  },
}));
jest.mock("@sentry/react-native", () => ({ init: jest.fn(), captureException: jest.fn() }));
jest.mock("expo-linking", () => ({
  openURL: jest.fn(async () => true),
  openSettings: jest.fn(async () => {}),
}));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-localization", () => {
  const locales = [{ languageTag: "en-GB" }];
  return {
    getLocales: () => locales,
    useLocales: () => locales,
    useCalendars: () => [{ uses24hourClock: true, timeZone: "UTC", firstWeekday: 2 }],
  };
});

jest.mock("expo-secure-store", () => ({
  getItemAsync: async (key) => globalThis.device.keychain.get(key) ?? null,
  setItemAsync: async (key, text) => globalThis.device.keychain.set(key, text),
  deleteItemAsync: async (key) => globalThis.device.keychain.delete(key),
}));

jest.mock("expo-notifications", () => {
  const { device } = globalThis;
  const subscribe = () => ({ remove() {} });
  return {
    AndroidImportance: { NONE: 2, LOW: 4, DEFAULT: 5, MAX: 7 },
    setNotificationHandler() {},
    setNotificationChannelAsync: jest.fn(),
    getNotificationChannelAsync: async () => null,
    getPermissionsAsync: async () => ({
      status: device.permission,
      granted: device.permission === "granted",
      canAskAgain: true,
    }),
    requestPermissionsAsync: jest.fn(),
    getDevicePushTokenAsync: async () =>
      device.hasPushKeys
        ? { data: "native-token" }
        : Promise.reject(new Error("E_REGISTRATION_FAILED")),
    getLastNotificationResponse: () =>
      device.launchTap && { notification: { request: { content: { data: device.launchTap } } } },
    clearLastNotificationResponse() {},
    dismissAllNotificationsAsync: jest.fn(),
    addPushTokenListener: subscribe,
    addNotificationReceivedListener: subscribe,
    addNotificationResponseReceivedListener: subscribe,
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

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("react-native-reanimated", () => require("react-native-reanimated/mock"));

jest.mock("socket.io-client", () => {
  const socket = { on: () => socket, off: () => socket, disconnect() {} };
  return { io: () => socket };
});
