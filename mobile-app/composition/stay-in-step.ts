import type { QueryClient } from "@tanstack/react-query";
import type { VehicleEvent } from "@vanwarden/contract";
import type { LiveListener } from "@/domain/ports/live-feed";
import { RETRY_EVERY_MS } from "./account-cache";
import { createLiveMessages } from "./live-updates";
import { KEYS } from "./query-keys";
import { refetchFleet } from "./use-fleet";

/** `checking` is a doubt too young to show: most end within a blink, and a banner would only flicker. */
export type Standing = "live" | "checking" | "connecting" | "unreachable";

const DOUBT_SHOWN_AFTER_MS = 700;

type Options = {
  client: QueryClient;
  listen(listener: LiveListener): () => void;
  onStanding(standing: Standing): void;
  onEvent(event: VehicleEvent): void;
};

/** Keeps the cache in step with the server, by socket or else by polling, until it is stopped. */
export function stayInStep({ client, listen, onStanding, onEvent }: Options): () => void {
  let standing: Standing = "connecting";
  let socketIsUp = false;
  let doubt: ReturnType<typeof setTimeout> | undefined;

  function become(next: Standing) {
    clearTimeout(doubt);
    standing = next;
    onStanding(next);
    if (next === "checking") doubt = setTimeout(() => become("connecting"), DOUBT_SHOWN_AFTER_MS);
  }

  const unsubscribe = client.getQueryCache().subscribe((event) => {
    if (event.type !== "updated" || event.query.queryKey[0] !== KEYS.fleet[0]) return;
    if (event.action.type === "success" && !event.action.manual) become("live");
    if (event.action.type === "error") become("unreachable");
  });

  const poller = setInterval(() => {
    if (!socketIsUp)
      void client.invalidateQueries({ queryKey: KEYS.vehicles }, { cancelRefetch: false });
    if (!socketIsUp || standing !== "live") void refetchFleet(client);
  }, RETRY_EVERY_MS);

  const hangUp = listen({
    messages: createLiveMessages(client, { isInStep: () => standing === "live", onEvent }),
    async onConnected(connected) {
      socketIsUp = connected;
      if (!connected && standing === "live") become("checking");
      // What was asked before the socket came up may miss what happened in between.
      if (!connected || client.isFetching({ queryKey: KEYS.fleet })) await refetchFleet(client);
      if (connected) await client.invalidateQueries();
    },
  });
  void client.invalidateQueries();

  return () => {
    hangUp();
    unsubscribe();
    clearInterval(poller);
    become("connecting");
  };
}
