import {
  describeDetail,
  type EventCategory,
  type EventExport,
  type EventSource,
  eventTitle,
  type Language,
  type VehicleEvent,
  zoneName,
} from "@vanwarden/contract";
import type { VisibleVehicle } from "../access/vehicle-access";
import { type CsvColumn, createCsv } from "../platform/csv";
import type { Queryable } from "../platform/database/database";
import { readAllEvents } from "./read-events";

type Names<Key extends string> = Record<Key, Record<Language, string>>;

const CATEGORIES: Names<EventCategory> = {
  alarm: { en: "Alarm", de: "Alarm" },
  security: { en: "Security", de: "Sicherheit" },
  service: { en: "Service", de: "Service" },
  engine: { en: "Engine", de: "Motor" },
  heater: { en: "Heater", de: "Heizung" },
  gas: { en: "Gas", de: "Gas" },
  emergency: { en: "Emergency", de: "Notfall" },
};

const SOURCES: Names<EventSource> = {
  unit: { en: "Unit", de: "Gerät" },
  fob: { en: "Fob", de: "Handsender" },
  command: { en: "Command", de: "Befehl" },
  timer: { en: "Heater timer", de: "Heiztimer" },
  person: { en: "App", de: "App" },
  server: { en: "Vanwarden", de: "Vanwarden" },
};

export function eventsCsv(db: Queryable, vehicle: VisibleVehicle, query: EventExport) {
  const csv = createCsv(query);
  const { language } = csv;
  function nameOfZone({ snapshot, zoneId }: VehicleEvent) {
    const zone = snapshot.zones.find(({ id }) => id === zoneId);
    return zone && zoneName(zone, language);
  }
  const degrees = { measure: "celsius", decimals: 1 } as const;
  const columns: CsvColumn<VehicleEvent>[] = [
    { en: "Vehicle", de: "Fahrzeug", cell: () => vehicle.name },
    { en: "Plate", de: "Kennzeichen", cell: () => vehicle.plate },
    { en: "Time", de: "Zeit", cell: (event) => csv.time(event.occurredAt) },
    { en: "Time zone", de: "Zeitzone", cell: () => csv.timeZone },
    { en: "Category", de: "Kategorie", cell: (event) => CATEGORIES[event.category][language] },
    { en: "Code", de: "Code", cell: (event) => csv.figure(event.code, 0) },
    { en: "Event", de: "Ereignis", cell: (event) => eventTitle(event.code, language) },
    { en: "Zone", de: "Zone", cell: nameOfZone },
    { en: "Detail", de: "Details", cell: (event) => describeDetail(event, language, query) },
    { en: "Source", de: "Auslöser", cell: ({ source }) => source && SOURCES[source][language] },
    { en: "Person", de: "Person", cell: (event) => event.by?.displayName },
    {
      en: "Place",
      de: "Ort",
      cell: (event) => csv.address(event.place, event.snapshot.positionErased),
    },
    { en: "Latitude", de: "Breitengrad", cell: (event) => csv.figure(event.lat, 5) },
    { en: "Longitude", de: "Längengrad", cell: (event) => csv.figure(event.lon, 5) },
    { en: "Speed", de: "Tempo", measure: "kmh", decimals: 0, value: (event) => event.snapshot.kmh },
    { en: "Interior", de: "Innen", ...degrees, value: (event) => event.snapshot.interiorTempC },
    { en: "Outside", de: "Außen", ...degrees, value: (event) => event.snapshot.outsideTempC },
    {
      en: "Battery (V)",
      de: "Batterie (V)",
      cell: (event) => csv.figure(event.snapshot.batteryV, 1),
    },
  ];
  return csv.file(columns, readAllEvents(db, vehicle, query));
}
