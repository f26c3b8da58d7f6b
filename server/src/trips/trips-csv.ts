import { languageOfTag, MINUTE_MS, type TripExport } from "@vanwarden/contract";
import { type Options, stringify } from "csv-stringify/sync";
import type { VisibleVehicle } from "../access/vehicle-access";
import type { Context } from "../platform/context";
import { readTrips, type TripRow, toTripSummary } from "./read-trips";

const TRIPS_PER_CHUNK = 250;

const HEADINGS = {
  en: [
    "Vehicle",
    "Plate",
    "Start",
    "End",
    "Time zone",
    "From",
    "To",
    "Distance (km)",
    "Duration (min)",
    "Average (km/h)",
    "Top speed (km/h)",
    "In progress",
    "Carried",
  ],
  de: [
    "Fahrzeug",
    "Kennzeichen",
    "Beginn",
    "Ende",
    "Zeitzone",
    "Von",
    "Nach",
    "Strecke (km)",
    "Dauer (min)",
    "Schnitt (km/h)",
    "Spitze (km/h)",
    "Unterwegs",
    "Transportiert",
  ],
};
const YES = { en: "yes", de: "ja" };

export async function* tripsCsv(
  { db, clock }: Pick<Context, "db" | "clock">,
  vehicle: VisibleVehicle,
  query: TripExport,
) {
  const { locale = "en", timeZone = "UTC" } = query;
  const language = languageOfTag(locale);
  // Where the decimal mark is a comma, spreadsheets expect semicolons between cells.
  const mark = (0.5).toLocaleString(locale).includes(",") ? "," : ".";
  const format: Options = {
    delimiter: mark === "," ? ";" : ",",
    record_delimiter: "windows",
    escape_formulas: true,
    // Also quoted for the other delimiter, which a spreadsheet may split on instead.
    quoted_match: /[,;]\D/,
  };
  // Swedish dates read 2027-01-07 10:00:00, which every spreadsheet takes as a time.
  const time = new Intl.DateTimeFormat("sv", { timeZone, dateStyle: "short", timeStyle: "medium" });
  const figure = (value: number, digits: number) => value.toFixed(digits).replace(".", mark);

  function toCells(row: TripRow) {
    const trip = toTripSummary(row, clock.now());
    return [
      vehicle.name,
      vehicle.plate,
      time.format(row.startMs),
      time.format(row.endMs),
      timeZone,
      trip.startPlace?.[language],
      trip.endPlace?.[language],
      figure(trip.distanceKm, 2),
      figure((row.endMs - row.startMs) / MINUTE_MS, 1),
      figure(trip.avgKmh, 1),
      figure(trip.maxKmh, 1),
      trip.inProgress ? YES[language] : "",
      trip.carried ? YES[language] : "",
    ];
  }

  yield stringify([HEADINGS[language]], { ...format, bom: true });
  let rows: TripRow[] = [];
  do {
    const page = { beforeMs: rows.at(-1)?.startMs, limit: TRIPS_PER_CHUNK };
    rows = await readTrips(db, vehicle.id, query, page);
    yield stringify(rows.map(toCells), format);
  } while (rows.length === TRIPS_PER_CHUNK);
}
