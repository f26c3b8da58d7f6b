import type { Connectivity, ShareSheet, SystemLinks } from "@/domain/ports/phone";
import { showSystemBanner } from "./system-banner";

/** Lets a test hear what a browser can't do. */
export function signal(name: "haptics" | "crash", detail: string): void {
  dispatchEvent(new CustomEvent(`vanwarden:${name}`, { detail }));
}

// Only changes count: navigator.onLine is false on a machine that has loopback alone.
export const browserConnectivity: Connectivity = (listener) => {
  const subscription = new AbortController();
  addEventListener("online", () => listener(true), { signal: subscription.signal });
  addEventListener("offline", () => listener(false), { signal: subscription.signal });
  return () => subscription.abort();
};

export const browserLinks: Omit<SystemLinks, "openSettings"> = {
  openDialer: async (number) => showSystemBanner("Phone", `A phone would offer to call ${number}.`),
  openDirections: async ({ lat, lon }) =>
    showSystemBanner("Maps", `A phone would show the way to ${lat.toFixed(5)}, ${lon.toFixed(5)}.`),
};

export const browserDownloads: ShareSheet = {
  async share({ name, mediaType, content }) {
    const href = URL.createObjectURL(new Blob([content.slice()], { type: mediaType }));
    Object.assign(document.createElement("a"), { href, download: name }).click();
    URL.revokeObjectURL(href);
  },
  shareText: async (text) => showSystemBanner("Shared", text),
  // A download leaves no copy with the app.
  forget: async () => {},
};
