import { type DownloadRoute, ROUTES, type RouteInput } from "@vanwarden/contract";
import { useAdapters } from "./adapters";
import { useServer } from "./use-server";

const EXTENSIONS = { exportTrips: "csv", exportTrack: "gpx" };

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
    const name = `${title.match(/[\p{L}\p{N}]+/gu)?.join("-")}.${EXTENSIONS[route]}`;
    await shareSheet.share({ name, mediaType: ROUTES[route].download, content });
  };
}
