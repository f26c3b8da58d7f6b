import { useEffect, useState } from "react";
import type { BaseMap } from "../../console/map-routes";
import type { Viewport } from "../../tools/viewport";
import { CONSOLE_URL } from "../addresses";

// More than is in view, so that a drag uncovers land and not a blank.
const OVERSIZE = 3;

type Area = Record<"lat" | "lon" | "scale" | "width" | "height", number>;

/** The land and towns around a view. Until the next ones arrive, `transform` fits the last to it. */
export function useBaseMap(view: Viewport) {
  const [loaded, setLoaded] = useState<BaseMap & { area: Area }>();
  const { scale, width, height } = view;
  const { lat, lon } = view.centre;

  useEffect(() => {
    const area = { lat, lon, scale, width: width * OVERSIZE, height: height * OVERSIZE };
    const query = Object.entries(area).map((pair) => pair.join("="));
    const request = new AbortController();
    // Waits for a drag to rest. Offline, the map goes without.
    const timer = setTimeout(() => {
      fetch(`${CONSOLE_URL}/base-map?${query.join("&")}`, { signal: request.signal })
        .then((response) => response.json())
        .then(
          (map: BaseMap) => setLoaded({ ...map, area }),
          () => {},
        );
    }, 60);
    return () => {
      clearTimeout(timer);
      request.abort();
    };
  }, [lat, lon, scale, width, height]);

  if (!loaded) return null;
  const { area, ...map } = loaded;
  const { x, y } = view.toPixel(area);
  return {
    ...map,
    transform: `translate(${x} ${y}) scale(${scale / area.scale}) translate(${-area.width / 2} ${-area.height / 2})`,
    size: { width: area.width, height: area.height },
  };
}
