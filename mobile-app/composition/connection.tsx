import { useQuery } from "@tanstack/react-query";
import type { VehicleEvent } from "@vanwarden/contract";
import {
  createContext,
  type ReactNode,
  useContext,
  useEffect,
  useEffectEvent,
  useState,
} from "react";
import { useAdapters } from "./adapters";
import { type SyncStatus, startLiveSync } from "./live-sync";
import type { Account } from "./session";
import { useFleetQuery } from "./use-fleet";
import { useHasNetwork, useIsDrawn, useIsInForeground } from "./use-phone-state";

/** Only under `live` may anything on screen be taken for the present. */
export type Connection = "live" | "connecting" | "offline" | "unreachable";

const ConnectionContext = createContext<Connection>("live");

export function useConnection(): Connection {
  return useContext(ConnectionContext);
}

type Props = { account: Account; onEvent(event: VehicleEvent): void; children: ReactNode };

export function ConnectionProvider({ account: { token, cache }, onEvent, children }: Props) {
  const { liveFeed } = useAdapters();
  const [status, setStatus] = useState<SyncStatus>("connecting");
  const hasNetwork = useHasNetwork();
  const inForeground = useIsInForeground(cache.save);
  const isDrawn = useIsDrawn();
  const handleEvent = useEffectEvent(onEvent);
  useQuery({
    ...useFleetQuery(),
    refetchInterval: false,
    refetchOnMount: false,
    notifyOnChangeProps: [],
  });

  // A suspended socket can look connected, so each return to the app or the network starts afresh.
  // It also tries while the system reports no network, which can be wrong after a resume.
  // biome-ignore lint/correctness/useExhaustiveDependencies: a change of network restarts it
  useEffect(() => {
    if (!inForeground || !isDrawn) return;
    return startLiveSync({
      client: cache.queryClient,
      listen: (listener) => liveFeed(token, listener),
      onStatus: setStatus,
      onEvent: (event) => handleEvent(event),
    });
  }, [hasNetwork, inForeground, isDrawn, cache, liveFeed, token]);

  const shown = status === "checking" ? "live" : status;
  return (
    <ConnectionContext value={hasNetwork || shown === "live" ? shown : "offline"}>
      {children}
    </ConnectionContext>
  );
}
