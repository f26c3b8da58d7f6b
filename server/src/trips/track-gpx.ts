import { printable, type TrackPoint } from "@vanwarden/contract";
import escapeMarkup from "escape-html";

function trackPoint({ lat, lon, t }: TrackPoint): string {
  return `<trkpt lat="${lat.toFixed(7)}" lon="${lon.toFixed(7)}"><time>${t}</time></trkpt>\n`;
}

export function* trackGpx(vehicleName: string, pages: Iterable<TrackPoint[]>, isErased: boolean) {
  const note = isErased ? "<desc>Positions of this trip were erased.</desc>" : "";
  yield `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Vanwarden" xmlns="http://www.topografix.com/GPX/1/1">
<trk><name>${escapeMarkup(printable(vehicleName))}</name>${note}<trkseg>
`;
  for (const points of pages) yield points.map(trackPoint).join("");
  yield "</trkseg></trk>\n</gpx>\n";
}
