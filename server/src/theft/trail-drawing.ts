import type { Coordinates } from "@vanwarden/contract";

const [WIDTH, HEIGHT, MARGIN] = [360, 270, 36];
const METRES_PER_DEGREE = 111_200;
/** A smaller trail is a parked vehicle's drift. */
const SHORTEST_TRAIL_M = 100;
const LONGEST_BAR = 100;

function extentOf(values: number[]) {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  return { middle: (min + max) / 2, size: max - min };
}

function scaleBar(metresPerPixel: number): string {
  const longestM = LONGEST_BAR * metresPerPixel;
  const power = 10 ** Math.floor(Math.log10(longestM));
  const metres = Math.floor(longestM / power) * power;
  const label = metres < 1000 ? `${metres} m` : `${metres / 1000} km`;
  const length = Math.round(metres / metresPerPixel);
  return `<path class="bar" d="M12 ${HEIGHT - 17}v5h${length}v-5"/>
<text x="${length + 18}" y="${HEIGHT - 11}">${label}</text>`;
}

/** An SVG of the way to `last`, with north up. Null if the vehicle has not moved. */
export function drawTrail(trail: Coordinates[], last: Coordinates): string | null {
  const widthOfDegree = Math.cos((last.lat * Math.PI) / 180);
  const offsets = [...trail, last].map(({ lat, lon }) => ({
    // The short way round, also across the 180th meridian.
    east: (((lon - last.lon + 540) % 360) - 180) * widthOfDegree * METRES_PER_DEGREE,
    south: (last.lat - lat) * METRES_PER_DEGREE,
  }));
  const across = extentOf(offsets.map(({ east }) => east));
  const down = extentOf(offsets.map(({ south }) => south));
  if (Math.max(across.size, down.size) < SHORTEST_TRAIL_M) return null;

  const metresPerPixel = Math.max(
    across.size / (WIDTH - 2 * MARGIN),
    down.size / (HEIGHT - 2 * MARGIN),
  );
  const points = offsets.map(({ east, south }) => {
    const x = WIDTH / 2 + (east - across.middle) / metresPerPixel;
    const y = HEIGHT / 2 + (south - down.middle) / metresPerPixel;
    return `${x.toFixed(1)},${y.toFixed(1)}`;
  });
  return `<svg viewBox="0 0 ${WIDTH} ${HEIGHT}" role="img" aria-labelledby="drawing">
<polyline points="${points.join(" ")}"/>
<circle class="start" r="5" transform="translate(${points[0]})"/>
<circle class="last" r="8" transform="translate(${points.at(-1)})"/>
${scaleBar(metresPerPixel)}
</svg>`;
}
