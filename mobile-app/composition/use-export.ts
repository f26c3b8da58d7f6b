import { type DownloadRoute, ROUTES, type RouteInput } from "@vanwarden/contract";
import { useAdapters } from "./adapters";
import { useServer } from "./use-server";

const EXTENSIONS = { "text/csv": "csv", "application/gpx+xml": "gpx" };

/** Downloads a file and hands it to the share sheet, named after `title`. */
export function useExport() {
  const call = useServer();
  const { shareSheet } = useAdapters();
  return async <Name extends DownloadRoute>(
    route: Name,
    input: RouteInput<Name>,
    title: string,
  ) => {
    const content = (await call(route, input)) as Uint8Array;
    const mediaType = ROUTES[route].download;
    const name = `${title.match(/[\p{L}\p{N}]+/gu)?.join("-")}.${EXTENSIONS[mediaType]}`;
    await shareSheet.share({ name, mediaType, content });
  };
}
