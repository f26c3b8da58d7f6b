import { useReactQueryDevTools } from "@dev-plugins/react-query";
import type { QueryClient } from "@tanstack/react-query";

export function CacheInspector({ client }: { client: QueryClient }) {
  useReactQueryDevTools(client);
  return null;
}
