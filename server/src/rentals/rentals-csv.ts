import { MINUTE_MS, type Rental, type RentalExport, type Statement } from "@vanwarden/contract";
import type { Access } from "../access/vehicle-access";
import type { Context } from "../platform/context";
import { type CsvColumn, createCsv } from "../platform/csv";
import { askedFor, readRentals, sortKeyOf, toRental } from "./read-rentals";
import { updateStatement } from "./update-statements";

const RENTALS_PER_CHUNK = 1000;

const STATUSES = {
  updating: { en: "being worked out", de: "wird berechnet" },
  running: { en: "running", de: "läuft" },
  awaiting_unit: { en: "awaiting the unit", de: "wartet auf das Gerät" },
  estimated: { en: "estimated", de: "geschätzt" },
  final: { en: "final", de: "endgültig" },
};

type Names = { name: string; plate: string | null };
type Row = Rental & Statement & Partial<Names>;

async function* pagesOf({ db, clock }: Pick<Context, "db" | "clock">, vehicles: Access[]) {
  const named = await db.query<Names & { id: string }>(
    "SELECT id, name, plate FROM vehicles WHERE id = ANY($1)",
    [vehicles.map(({ id }) => id)],
  );
  const names = new Map(named.map(({ id, ...vehicle }) => [id, vehicle]));

  for (let after: number[] | undefined = []; after;) {
    let rows = await readRentals(db, vehicles, after, RENTALS_PER_CHUNK);
    const outdated = rows.filter(({ isOutdated }) => isOutdated);
    for (const { id } of outdated) await updateStatement(db, id, clock.now());
    if (outdated.length > 0) rows = await readRentals(db, vehicles, after, RENTALS_PER_CHUNK);
    yield rows
      .map(toRental)
      .map((rental): Row => ({ ...rental, ...rental.statement, ...names.get(rental.vehicleId) }));
    const last = rows[RENTALS_PER_CHUNK - 1];
    after = last && sortKeyOf(last);
  }
}

const countAlarms = ({ alarms }: Row) => alarms.reduce((sum, { times }) => sum + times, 0);

const minutesOfGaps = ({ gaps, shorterGaps }: Row) =>
  (shorterGaps?.minutes ?? 0) +
  gaps.reduce((sum, { from, to }) => sum + Date.parse(to) - Date.parse(from), 0) / MINUTE_MS;

export function rentalsCsv(
  context: Pick<Context, "db" | "clock">,
  vehicles: Access[],
  query: RentalExport,
) {
  const csv = createCsv(query);
  const time = (at: string | null) => at && csv.time(at);
  const km = { measure: "km", decimals: 2 } as const;
  const kmh = { measure: "kmh", decimals: 0 } as const;
  const whole = (value: (row: Row) => number) => ({
    cell: (row: Row) => csv.figure(value(row), 0),
  });
  const columns: CsvColumn<Row>[] = [
    { en: "Reference", de: "Referenz", cell: (row) => row.reference },
    { en: "Vehicle", de: "Fahrzeug", cell: (row) => row.name },
    { en: "Plate", de: "Kennzeichen", cell: (row) => row.plate },
    { en: "Handed over", de: "Übergabe", cell: (row) => time(row.startAt) },
    { en: "Due", de: "Fällig", cell: (row) => time(row.dueAt) },
    { en: "Returned", de: "Rückgabe", cell: (row) => time(row.returnedAt) },
    { en: "Time zone", de: "Zeitzone", cell: () => csv.timeZone },
    { en: "Driven", de: "Gefahren", ...km, value: (row) => row.drivenKm },
    { en: "Included", de: "Inklusive", ...km, value: (row) => row.includedKm },
    { en: "Excess", de: "Darüber", ...km, value: (row) => row.excessKm },
    { en: "Carried", de: "Transportiert", ...km, value: (row) => row.carriedKm },
    { en: "Top speed", de: "Spitze", ...kmh, value: (row) => row.maxKmh },
    { en: "Speed limit", de: "Tempogrenze", ...kmh, value: (row) => row.speeding.limitKmh },
    { en: "Speeding (times)", de: "Zu schnell (Anzahl)", ...whole((row) => row.speeding.times) },
    { en: "Speeding (min)", de: "Zu schnell (min)", ...whole((row) => row.speeding.minutes) },
    { en: "Countries", de: "Länder", cell: (row) => row.countries.join(" ") },
    { en: "Alarms", de: "Alarme", ...whole(countAlarms) },
    { en: "Gaps (min)", de: "Lücken (min)", ...whole(minutesOfGaps) },
    { en: "Reported until", de: "Gemeldet bis", cell: (row) => time(row.reportedUntil) },
    { en: "Statement", de: "Abrechnung", cell: (row) => STATUSES[row.status][csv.language] },
  ];
  return csv.file(columns, pagesOf(context, askedFor(vehicles, query)));
}
