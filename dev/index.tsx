import AsyncStorage from "@react-native-async-storage/async-storage";
import { registerRootComponent } from "expo";
import { App } from "@/app";
import type { Adapters } from "@/composition/adapters";
import { createHttpBackend } from "@/infrastructure/http-backend";
import { createSocketFeed } from "@/infrastructure/socket-feed";
import { SERVER_URL } from "./stand-ins/addresses";
import {
  browserConnectivity,
  browserDownloads,
  browserLinks,
  signal,
} from "./stand-ins/browser-phone";
import { CacheInspector } from "./stand-ins/cache-inspector";
import { coverScreensLikeAPhone } from "./stand-ins/covered-screens";
import { DrawnMap } from "./stand-ins/map/drawn-map";
import { createScriptedPush } from "./stand-ins/scripted-push";
import { clearSystemBanners } from "./stand-ins/system-banner";

coverScreensLikeAPhone();

const { channel, onChange, openSettings } = createScriptedPush();

const adapters: Adapters = {
  platform: "android",
  // An exported bundle is named by its content. Under the dev server, any load may be a new build.
  buildId: String(__DEV__ ? Date.now() : document.currentScript?.getAttribute("src")),
  backend: createHttpBackend(SERVER_URL),
  liveFeed: createSocketFeed(SERVER_URL),
  connectivity: browserConnectivity,
  secrets: AsyncStorage,
  cache: AsyncStorage,
  preferences: AsyncStorage,
  push: channel,
  onPushTokenChange: onChange,
  clearNotifications: clearSystemBanners,
  MapView: (scene) => <DrawnMap {...scene} />,
  systemLinks: { ...browserLinks, openSettings },
  shareSheet: browserDownloads,
  haptics: (feel) => signal("haptics", feel),
  reportCrash: (error) => signal("crash", String(error)),
  // It serialises the fleet at every change, which makes a large one crawl.
  CacheInspector: new URLSearchParams(location.search).has("inspect") ? CacheInspector : undefined,
};

registerRootComponent(() => <App adapters={adapters} />);
