import type { QueryClient } from "@tanstack/react-query";
import type { Device } from "@vanwarden/contract";
import { type ComponentType, createContext, type ReactNode } from "react";
import type { Backend } from "@/domain/ports/backend";
import type { LiveFeed } from "@/domain/ports/live-feed";
import type { MapScene } from "@/domain/ports/map-scene";
import type {
  Connectivity,
  CrashReporter,
  Haptics,
  ShareSheet,
  SystemLinks,
} from "@/domain/ports/phone";
import type { PushChannel } from "@/domain/ports/push-channel";
import type { TextStore } from "@/domain/ports/text-store";
import { useRequiredContext } from "./required-context";

/** Everything outside the app, handed in by its entry. */
export type Adapters = {
  platform: Device["platform"];
  /** Differs from one build of the app to the next. */
  buildId: string;
  backend: Backend;
  liveFeed: LiveFeed;
  connectivity: Connectivity;
  secrets: TextStore;
  cache: TextStore;
  preferences: TextStore;
  push: PushChannel;
  onPushTokenChange(listener: () => void): () => void;
  clearNotifications(): Promise<void>;
  /** Null in a build that can't draw maps. */
  MapView: ComponentType<MapScene<ReactNode>> | null;
  systemLinks: SystemLinks;
  shareSheet: ShareSheet;
  haptics: Haptics;
  reportCrash: CrashReporter;
  hideSplash?(): void;
  CacheInspector?: ComponentType<{ client: QueryClient }>;
};

export const AdaptersContext = createContext<Adapters | null>(null);

export const useAdapters = () => useRequiredContext(AdaptersContext);
