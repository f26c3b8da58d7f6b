import AsyncStorage from "@react-native-async-storage/async-storage";
import { languageOfTag } from "@vanwarden/contract";
import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { getLocales } from "expo-localization";
import * as SplashScreen from "expo-splash-screen";
import { Platform } from "react-native";
import { App } from "@/app";
import type { Adapters } from "@/composition/adapters";
import { checkServerAddress } from "@/domain/server-address";
import { DICTIONARIES } from "@/i18n/translator";
import { createConnectivity } from "@/infrastructure/connectivity";
import { startCrashReporter } from "@/infrastructure/crash-reporter";
import { fileCache } from "@/infrastructure/file-cache";
import { haptics } from "@/infrastructure/haptics";
import { createHttpBackend } from "@/infrastructure/http-backend";
import { NativeMap } from "@/infrastructure/native-map";
import {
  clearNotifications,
  createPushChannel,
  onPushTokenChange,
} from "@/infrastructure/push-channel";
import { secureStore } from "@/infrastructure/secure-store";
import { shareSheet } from "@/infrastructure/share-sheet";
import { createSocketFeed } from "@/infrastructure/socket-feed";
import { systemLinks } from "@/infrastructure/system-links";

// Otherwise a blank frame shows while the fonts and the saved data load.
void SplashScreen.preventAutoHideAsync();

const build: {
  builtAt?: number;
  serverUrl?: string;
  sentryDsn?: string;
  hasAndroidMapKey?: boolean;
} = Constants.expoConfig?.extra ?? {};
const reportCrash = startCrashReporter(build.sentryDsn);
const serverUrl = checkServerAddress(build.serverUrl, !__DEV__);
const platform = Platform.OS === "ios" ? "ios" : "android";

const adapters: Adapters = {
  platform,
  buildId: String(build.builtAt),
  backend: createHttpBackend(serverUrl),
  liveFeed: createSocketFeed(serverUrl),
  connectivity: createConnectivity(serverUrl),
  secrets: secureStore,
  cache: fileCache,
  preferences: AsyncStorage,
  // The system's settings show these names, so they follow the phone's language.
  push: createPushChannel(DICTIONARIES[languageOfTag(getLocales()[0].languageTag)].alerts.channels),
  onPushTokenChange,
  clearNotifications,
  // Android crashes on a map without a key. Wrapped, its library loads only when a map is shown.
  MapView:
    platform === "ios" || build.hasAndroidMapKey ? (scene) => <NativeMap {...scene} /> : null,
  systemLinks,
  shareSheet,
  haptics,
  reportCrash,
  hideSplash: SplashScreen.hide,
};

registerRootComponent(() => <App adapters={adapters} />);
