import { useQuery, useQueryClient } from "@tanstack/react-query";
import { theftReported } from "@/domain/fleet";
import { useAdapters } from "./adapters";
import { KEYS } from "./query-keys";
import { useChangeFleet } from "./use-fleet";
import { useServer } from "./use-server";

// By its time, so that a link that has been replaced is never shown.
const keyOf = (id: string, reportedAt: string) => [...KEYS.vehicle(id), "theft-link", reportedAt];

export function useTheftLink(id: string, reportedAt: string) {
  const call = useServer();
  const { backend } = useAdapters();
  return useQuery({
    queryKey: keyOf(id, reportedAt),
    queryFn: () => call("readTheftLink", { id }),
    select: (link) => ({ ...link, url: backend.urlOf(link.path) }),
  });
}

export function useChangeTheftLink(id: string) {
  const call = useServer();
  const client = useQueryClient();
  const changeFleet = useChangeFleet();
  return {
    async make() {
      const link = await call("makeTheftLink", { id });
      const { reportedAt, expiresAt } = link;
      client.setQueryData(keyOf(id, reportedAt), link);
      changeFleet(theftReported(id, { reportedAt, expiresAt }));
    },
    async end() {
      await call("endTheftLink", { id });
      changeFleet(theftReported(id, undefined));
    },
  };
}
