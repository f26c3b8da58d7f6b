import type { QueryClient } from "@tanstack/react-query";
import type { VehicleEvent } from "@vanwarden/contract";
import type { LiveListener } from "@/domain/ports/live-feed";
import { RETRY_EVERY_MS } from "./account-cache";
import { createLiveMessages } from "./live-updates";
import { KEYS } from "./query-keys";
import { refetchFleet } from "./use-fleet";

/** `checking` is a lost socket too recent to show: most end within a blink, and a banner would only flicker. */
export type SyncStatus = "live" | "checking" | "connecting" | "unreachable";

const CHECKING_FOR_MS = 700;

type Options = {
  client: QueryClient;
  listen(listener: LiveListener): () => void;
  onStatus(status: SyncStatus): void;
  onEvent(event: VehicleEvent): void;
};

/** Keeps the cache in sync with the server, by socket or else by polling, until it is stopped. */
export function startLiveSync({ client, listen, onStatus, onEvent }: Options): () => void {
  let status: SyncStatus = "connecting";
  let socketIsUp = false;
  let checkTimer: ReturnType<typeof setTimeout> | undefined;

  function setStatus(next: SyncStatus) {
    clearTimeout(checkTimer);
    status = next;
    onStatus(next);
    if (next === "checking")
      checkTimer = setTimeout(() => setStatus("connecting"), CHECKING_FOR_MS);
  }

  const unsubscribe = client.getQueryCache().subscribe((event) => {
    if (event.type !== "updated" || event.query.queryKey[0] !== KEYS.fleet[0]) return;
    if (event.action.type === "success" && !event.action.manual) setStatus("live");
    if (event.action.type === "error") setStatus("unreachable");
  });

  const poller = setInterval(() => {
    if (!socketIsUp)
      void client.invalidateQueries({ queryKey: KEYS.vehicles }, { cancelRefetch: false });
    if (!socketIsUp || status !== "live") void refetchFleet(client);
  }, RETRY_EVERY_MS);

  const disconnect = listen({
    messages: createLiveMessages(client, { isLive: () => status === "live", onEvent }),
    async onConnected(connected) {
      socketIsUp = connected;
      if (!connected && status === "live") setStatus("checking");
      // What was asked before the socket came up may miss what happened in between.
      if (!connected || client.isFetching({ queryKey: KEYS.fleet })) await refetchFleet(client);
      if (connected) await client.invalidateQueries();
    },
  });
  void client.invalidateQueries();

  return () => {
    disconnect();
    unsubscribe();
    clearInterval(poller);
    setStatus("connecting");
  };
}
