import { useQuery, useQueryClient } from "@tanstack/react-query";
import type { ProfileChange } from "@vanwarden/contract";
import { RETRY_EVERY_MS } from "./account-cache";
import { KEYS } from "./query-keys";
import { useServer } from "./use-server";

/** No message announces a change from another phone, so it is asked for again while somebody is looking. */
export function useProfile(isWatched = false) {
  const call = useServer();
  return useQuery({
    queryKey: KEYS.profile,
    queryFn: () => call("readProfile", {}),
    ...(isWatched && { refetchInterval: RETRY_EVERY_MS }),
  });
}

export function useChangeProfile() {
  const call = useServer();
  const client = useQueryClient();
  return async (body: ProfileChange) =>
    client.setQueryData(KEYS.profile, await call("changeProfile", { body }));
}
