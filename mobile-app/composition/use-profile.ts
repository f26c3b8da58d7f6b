import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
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
  return useMutation({
    mutationFn: (body: ProfileChange) => call("changeProfile", { body }),
    onSuccess: (profile) => client.setQueryData(KEYS.profile, profile),
    // It may be only the answer that was lost.
    onError: () => void client.invalidateQueries({ queryKey: KEYS.profile }),
  }).mutateAsync;
}
