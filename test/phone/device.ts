import { randomUUID } from "node:crypto";
import { EventEmitter } from "node:events";

/** A phone's own state, which outlives the app's process. Its events are the system's. */
export function newDevice({ build, ...changes } = {}) {
  return Object.assign(new EventEmitter(), {
    build: {
      serverUrl: globalThis.world.url,
      sentryDsn: "https://key@sentry.example/1",
      hasAndroidMapKey: true,
      ...build,
    },
    keychain: new Map(),
    storage: new Map(),
    cacheFiles: [],
    isOnline: true,
    pushToken: randomUUID(),
    permission: "granted",
    allowsSound: true,
    interruptionFilter: 1,
    channels: {},
    launchTap: null,
    ...changes,

    subscribe(name, listener) {
      this.on(name, listener);
      return { remove: () => this.off(name, listener) };
    },
  });
}
