import { MINUTE_MS, type TripExport, type TripSummary } from "@vanwarden/contract";
import type { VisibleVehicle } from "../access/vehicle-access";
import type { Context } from "../platform/context";
import { type CsvColumn, createCsv } from "../platform/csv";
import { type Cut, readTrips, type TripRow, toTripSummary } from "./read-trips";

const TRIPS_PER_CHUNK = 250;

const minutesOf = ({ startAt, endAt }: TripSummary) =>
  (Date.parse(endAt) - Date.parse(startAt)) / MINUTE_MS;

export function tripsCsv(
  { db, clock }: Pick<Context, "db" | "clock">,
  vehicle: VisibleVehicle,
  query: TripExport & { cut?: Cut },
) {
  async function* pages() {
    let rows: TripRow[] = [];
    do {
      const page = { beforeMs: rows.at(-1)?.startMs, limit: TRIPS_PER_CHUNK };
      rows = await readTrips(db, vehicle.id, query, page);
      yield rows.map((row) => toTripSummary(row, clock.now()));
    } while (rows.length === TRIPS_PER_CHUNK);
  }

  const csv = createCsv(query);
  const speed = { measure: "kmh", decimals: 1 } as const;
  const columns: CsvColumn<TripSummary>[] = [
    { en: "Vehicle", de: "Fahrzeug", cell: () => vehicle.name },
    { en: "Plate", de: "Kennzeichen", cell: () => vehicle.plate },
    { en: "Start", de: "Beginn", cell: (trip) => csv.time(trip.startAt) },
    { en: "End", de: "Ende", cell: (trip) => csv.time(trip.endAt) },
    { en: "Time zone", de: "Zeitzone", cell: () => csv.timeZone },
    { en: "From", de: "Von", cell: (trip) => csv.address(trip.startPlace, trip.positionsErased) },
    { en: "To", de: "Nach", cell: (trip) => csv.address(trip.endPlace, trip.positionsErased) },
    { en: "Distance", de: "Strecke", measure: "km", decimals: 2, value: (trip) => trip.distanceKm },
    { en: "Duration (min)", de: "Dauer (min)", cell: (trip) => csv.figure(minutesOf(trip), 1) },
    { en: "Average", de: "Schnitt", ...speed, value: (trip) => trip.avgKmh },
    { en: "Top speed", de: "Spitze", ...speed, value: (trip) => trip.maxKmh },
    { en: "In progress", de: "Unterwegs", cell: (trip) => csv.yes(trip.inProgress) },
    { en: "Carried", de: "Transportiert", cell: (trip) => csv.yes(trip.carried) },
  ];
  return csv.file(columns, pages());
}
