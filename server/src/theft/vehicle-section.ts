import {
  type Coordinates,
  type Language,
  measured,
  OFFLINE_AFTER_MS,
  type Place,
  roundAge,
  SECOND_MS,
} from "@vanwarden/contract";
import escapeHtml from "escape-html";
import type { Point } from "../geo/fix";
import { thinTrack } from "../trips/rules/thin-track";
import { inBoth, WORDS, type Wording } from "./page-words";
import { drawTrail } from "./trail-drawing";

export type StolenVehicle = {
  name: string;
  plate: string | null;
  reportedAt: string;
  expiresAt: string;
};

type LastPosition = Coordinates & {
  fixAt: string;
  kmh: number | null;
  accuracyM: number | null;
  place: Place | null;
  trail: Point[];
};

const LISTED_POINTS = 10;
const AGES = { en: new Intl.RelativeTimeFormat("en"), de: new Intl.RelativeTimeFormat("de") };

function describeAge(ms: number): Wording {
  const { count, unit } = roundAge(ms);
  const seconds = Math.max(1, Math.floor(ms / SECOND_MS));
  const inWords = (language: Language) =>
    count > 0 ? AGES[language].format(-count, unit) : AGES[language].format(-seconds, "seconds");
  return { en: inWords("en"), de: inWords("de") };
}

/** The server knows neither the reader's time zone nor the vehicle's. */
function inUtc(at: string | number): string {
  const instant = new Date(at).toISOString();
  return `<time datetime="${instant}">${instant.slice(0, 19).replace("T", " ")} UTC</time>`;
}

function describeSpeed(kmh: number): string {
  const miles = measured("kmh", kmh, { distanceIn: "miles" });
  return `${Math.round(kmh)} km/h <small>${miles.value} ${miles.symbol}</small>`;
}

function describePoint({ lat, lon }: Coordinates): string {
  return `<code>${lat.toFixed(5)}, ${lon.toFixed(5)}</code>`;
}

function describePosition({ accuracyM, ...point }: LastPosition): string {
  const accuracy = accuracyM === null ? "" : ` <small>± ${Math.ceil(accuracyM)} m</small>`;
  return describePoint(point) + accuracy;
}

/** The values are HTML. A row without one is left out. */
function list(language: Language, rows: [label: Wording, value: string | null][]): string {
  const shown = rows.map(([label, value]) =>
    value ? `<div><dt>${inBoth(label, language)}</dt><dd>${value}</dd></div>` : "",
  );
  return `<dl>${shown.join("\n")}</dl>`;
}

function ageSection(last: LastPosition | null, language: Language, now: number): string {
  if (!last) return `<section class="old"><h2>${inBoth(WORDS.noPosition, language)}</h2></section>`;
  const ageMs = now - Date.parse(last.fixAt);
  const age = describeAge(ageMs);
  const { en, de } = WORDS.recorded;
  const heading = `<h2>${inBoth({ en: `${en} ${age.en}`, de: `${de} ${age.de}` }, language)}</h2>
<p>${inUtc(last.fixAt)}</p>`;
  return Math.abs(ageMs) > OFFLINE_AFTER_MS
    ? `<section class="old">${heading}<p>${inBoth(WORDS.old, language)}</p></section>`
    : `<section>${heading}</section>`;
}

/** The drawing has no map under it, so these say where and when. */
function listPoints(trail: Point[]): string {
  const rows = thinTrack(trail, LISTED_POINTS).map(
    (point) => `<p>${describePoint(point)} <small>${inUtc(point.t)}</small></p>`,
  );
  return rows.reverse().join("\n");
}

function trailSection(since: string, last: LastPosition, language: Language): string {
  const drawing = drawTrail(last.trail, last);
  return `<section>${list(language, [[WORDS.trail, inUtc(since)]])}
${drawing ?? ""}<p id="drawing">${inBoth(drawing ? WORDS.drawing : WORDS.noTrail, language)}</p>
${drawing ? listPoints(last.trail) : ""}</section>`;
}

/** All that a link shows of a vehicle. */
export function vehicleSection(
  { name, plate, reportedAt, expiresAt }: StolenVehicle,
  last: LastPosition | null,
  language: Language,
  now: number,
): string {
  const facts = list(language, [
    [WORDS.plate, plate && `<code>${escapeHtml(plate)}</code>`],
    [WORDS.place, last?.place ? inBoth(last.place, language) : null],
    [WORDS.position, last && describePosition(last)],
    [WORDS.speed, last && last.kmh !== null ? describeSpeed(last.kmh) : null],
  ]);
  const times = list(language, [
    [WORDS.asOf, inUtc(now)],
    [WORDS.expires, inUtc(expiresAt)],
  ]);
  return `<header><p>${inBoth(WORDS.stolen, language)}</p><h1>${escapeHtml(name)}</h1></header>
${ageSection(last, language, now)}
${plate || last ? `<section>${facts}</section>` : ""}
${last ? trailSection(reportedAt, last, language) : ""}
<footer>${times}<p>${inBoth(WORDS.refreshes, language)}</p><p>Vanwarden · GeoNames, CC BY 4.0</p></footer>`;
}
