import { type QueryClient, useQuery, useQueryClient } from "@tanstack/react-query";
import type { Settings, SettingsChange } from "@vanwarden/contract";
import { KEYS } from "./query-keys";
import { useServer } from "./use-server";

/** The unit's confirmation can overtake the answer to the save that asked for it. */
function newerSettings(client: QueryClient, received: Settings): Settings {
  const known = client.getQueryData<Settings>(KEYS.settings(received.vehicleId));
  return known && known.updatedAt > received.updatedAt ? known : received;
}

export function storeSettings(client: QueryClient, received: Settings): void {
  client.setQueryData(KEYS.settings(received.vehicleId), newerSettings(client, received));
}

export function useSettings(id: string) {
  const call = useServer();
  return useQuery({
    queryKey: KEYS.settings(id),
    async queryFn({ client, queryKey }) {
      const before = client.getQueryData(queryKey);
      const received = await call("readSettings", { id });
      return client.getQueryData(queryKey) === before ? received : newerSettings(client, received);
    },
  });
}

export function useSaveSettings(id: string) {
  const call = useServer();
  const client = useQueryClient();
  return async (body: SettingsChange) => {
    const saved = await call("saveSettings", { id, body });
    storeSettings(client, saved);
    return saved;
  };
}
