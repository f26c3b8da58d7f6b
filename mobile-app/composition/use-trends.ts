import { useQuery } from "@tanstack/react-query";
import { DAY_MS, MINUTE_MS, toInstant } from "@vanwarden/contract";
import { RETRY_EVERY_MS } from "./account-cache";
import { useAdapters } from "./adapters";
import { KEYS } from "./query-keys";
import { useVehicle } from "./use-fleet";
import { useServer } from "./use-server";

/** Asked for again soon after each report, and each minute for backlog, which no message announces. */
export function useTrends(id: string, days: number) {
  const call = useServer();
  const { backend } = useAdapters();
  const reportedMs = Date.parse(useVehicle(id)?.state?.reportedAt ?? "");
  return useQuery({
    queryKey: KEYS.trends(id, days),
    async queryFn() {
      const toMs = backend.now();
      const fromMs = toMs - days * DAY_MS;
      return {
        fromMs,
        toMs,
        hours: await call("readTrends", { id, query: { from: toInstant(fromMs) } }),
      };
    },
    refetchInterval({ state: { data, error } }) {
      // The server's time is known only to the second.
      const isBehind = error || !data || reportedMs > data.toMs - 1000;
      return isBehind ? RETRY_EVERY_MS : MINUTE_MS;
    },
  });
}
