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
import type { Account } from "./session";
import { type Standing, stayInStep } from "./stay-in-step";
import { useFleetQuery } from "./use-fleet";
import { useHasNetwork, useIsInForeground } from "./use-phone-state";

/** Only under `live` may anything on screen be taken for the present. */
export type Connection = "live" | "connecting" | "offline" | "unreachable";

const ConnectionContext = createContext<Connection>("live");

export function useConnection(): Connection {
  return useContext(ConnectionContext);
}

type Props = { account: Account; onEvent(event: VehicleEvent): void; children: ReactNode };

export function ConnectionKeeper({ account: { token, cache }, onEvent, children }: Props) {
  const { liveFeed } = useAdapters();
  const [standing, setStanding] = useState<Standing>("connecting");
  const hasNetwork = useHasNetwork();
  const inForeground = useIsInForeground(cache.save);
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
    if (!inForeground) return;
    return stayInStep({
      client: cache.queryClient,
      listen: (listener) => liveFeed(token, listener),
      onStanding: setStanding,
      onEvent: (event) => handleEvent(event),
    });
  }, [hasNetwork, inForeground, cache, liveFeed, token]);

  const shown = standing === "checking" ? "live" : standing;
  return (
    <ConnectionContext value={hasNetwork || shown === "live" ? shown : "offline"}>
      {children}
    </ConnectionContext>
  );
}
