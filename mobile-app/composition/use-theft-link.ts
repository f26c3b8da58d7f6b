import { useQuery, useQueryClient } from "@tanstack/react-query";
import { theftReported } from "@/domain/fleet";
import { useAdapters } from "./adapters";
import { KEYS } from "./query-keys";
import { useChangeFleet } from "./use-fleet";
import { useServer } from "./use-server";

export function useTheftLink(id: string, reportedAt: string) {
  const call = useServer();
  const { backend } = useAdapters();
  return useQuery({
    queryKey: KEYS.theftLink(id, reportedAt),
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
      client.setQueryData(KEYS.theftLink(id, reportedAt), link);
      changeFleet(theftReported(id, { reportedAt, expiresAt }));
    },
    async end() {
      await call("endTheftLink", { id });
      changeFleet(theftReported(id, undefined));
    },
  };
}
