import { useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import { KEYS } from "./query-keys";

/** Fetches everything on screen again, for pull-to-refresh and "Try again". */
export function useRefresh() {
  const client = useQueryClient();
  // Not a mutation, whose state comes a tick late: RefreshControl would snap back meanwhile.
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    async onRefresh() {
      setRefreshing(true);
      await Promise.all(
        [KEYS.fleet, KEYS.profile, KEYS.vehicles].map((queryKey) =>
          client.invalidateQueries({ queryKey }),
        ),
      );
      setRefreshing(false);
    },
  };
}
