import { type QueryClient, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import type { Settings, SettingsChange } from "@vanwarden/contract";
import { KEYS } from "./query-keys";
import { useServer } from "./use-server";

/** The unit's confirmation can overtake the answer to the save that asked for it. */
function newerSettings(client: QueryClient, heard: Settings): Settings {
  const known = client.getQueryData<Settings>(KEYS.settings(heard.vehicleId));
  return known && known.updatedAt > heard.updatedAt ? known : heard;
}

export function storeSettings(client: QueryClient, heard: Settings): void {
  client.setQueryData(KEYS.settings(heard.vehicleId), newerSettings(client, heard));
}

export function useSettings(id: string) {
  const call = useServer();
  return useQuery({
    queryKey: KEYS.settings(id),
    async queryFn({ client, queryKey }) {
      const before = client.getQueryData(queryKey);
      const heard = await call("readSettings", { id });
      return client.getQueryData(queryKey) === before ? heard : newerSettings(client, heard);
    },
  });
}

export function useSaveSettings(id: string) {
  const call = useServer();
  const client = useQueryClient();
  return useMutation({
    mutationFn: (body: SettingsChange) => call("saveSettings", { id, body }),
    onSuccess: (saved) => storeSettings(client, saved),
  });
}
