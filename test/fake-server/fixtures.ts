import { randomUUID } from "node:crypto";
import {
  DEFAULT_SETTINGS,
  HOUR_MS,
  MINUTE_MS,
  NATIVE_CAPABILITIES,
  toInstant,
} from "@vanwarden/contract";
import { reading } from "../support/reports";
import { rentalFixtures } from "./rental-fixtures";

/** The answer to each route that has one. */
export function createFixtures(now = Date.now()) {
  const [at, earlier] = [toInstant(now), toInstant(now - HOUR_MS)];
  const vehicleId = randomUUID();
  const position = { lat: 45.9, lon: 6.13 };
  const place = { town: "Annecy", en: "Annecy, France", de: "Annecy, Frankreich" };
  const user = {
    id: randomUUID(),
    email: "fixture@example.com",
    displayName: "Fixture account",
    emailConfirmed: false,
    language: "en",
    distanceIn: "km",
    temperatureIn: "celsius",
    createdAt: at,
  };
  const state = {
    ...reading({ armMode: "armed" }),
    ...position,
    vehicleId,
    revision: 1,
    alarmCause: null,
    moved: false,
    contactLost: false,
    accuracyM: 6,
    kmh: 0,
    fixAt: at,
    reportedAt: at,
  };
  const vehicle = {
    id: vehicleId,
    userId: user.id,
    role: "owner",
    unitSerial: "1234567890",
    name: "Big Blue",
    plate: "FR-HB 207",
    hasGasSensor: true,
    hasOutsideTemp: true,
    heaterType: "original",
    capabilities: NATIVE_CAPABILITIES,
    additionalZones: state.zones.slice(-1),
    createdAt: at,
    state,
    openAlarm: null,
    openCommand: null,
    rental: null,
  };
  const command = {
    id: randomUUID(),
    vehicleId,
    type: "disarm",
    params: {},
    status: "pending",
    error: null,
    queued: false,
    sentAt: at,
    sentBy: { id: user.id, displayName: user.displayName },
    fromTimer: false,
    dispatchedAt: at,
    expiresAt: toInstant(now + MINUTE_MS),
  };
  const event = {
    id: randomUUID(),
    vehicleId,
    code: 203,
    category: "security",
    zoneId: null,
    commandId: null,
    alarmId: null,
    source: "fob",
    by: null,
    ...position,
    address: place.en,
    place,
    snapshot: state,
    occurredAt: at,
  };
  const alarm = {
    id: randomUUID(),
    vehicleId,
    eventId: event.id,
    code: 120,
    zoneId: null,
    occurredAt: at,
    openedAt: at,
    takenBy: command.sentBy,
    closedAt: null,
    closedBy: null,
    closedWith: null,
    note: null,
    notes: [],
    timeline: [],
  };
  const trip = {
    id: randomUUID(),
    vehicleId,
    startAt: earlier,
    endAt: at,
    startAddress: place.en,
    endAddress: place.en,
    startPlace: place,
    endPlace: place,
    distanceKm: 42,
    maxKmh: 90,
    avgKmh: 42,
    inProgress: false,
    carried: false,
  };
  const { notify, ...confirmed } = DEFAULT_SETTINGS;
  const settings = {
    ...confirmed,
    notify,
    notifyExceptions: {},
    vehicleId,
    version: 1,
    status: "synced",
    confirmed,
    requestedAt: null,
    updatedAt: at,
  };
  const grant = {
    id: randomUUID(),
    role: "guest",
    vehicleId,
    vehicleName: vehicle.name,
    owner: { id: user.id, displayName: user.displayName },
    user: null,
    from: at,
    until: toInstant(now + HOUR_MS),
    codeExpiresAt: toInstant(now + HOUR_MS),
    note: null,
  };
  const invitation = { ...grant, code: "7KQ2-M9XD-4TWB" };
  const session = { token: "fixture-token-0123456789", user };
  const spread = { min: 12, mean: 12.5, max: 13 };

  return {
    register: session,
    signIn: session,
    resetPassword: session,
    readServer: { sendsMail: false },
    readProfile: user,
    changeProfile: user,
    registerDevice: { delivers: true },
    listGrants: [],
    createGrant: invitation,
    inviteRenter: invitation,
    previewGrant: grant,
    acceptGrant: grant,
    listVehicles: [vehicle],
    addVehicle: vehicle,
    changeVehicle: vehicle,
    renewPin: { pin: "0815" },
    confirmPin: vehicle,
    setRetention: vehicle,
    readState: state,
    sendCommand: command,
    readCommand: { ...command },
    cancelCommand: { ...command, status: "failed", error: "cancelled" },
    listEvents: { items: [event], nextCursor: null },
    listFleetEvents: { items: [event], nextCursor: null },
    findPlaces: [place],
    readEvent: event,
    readAlarm: alarm,
    takeAlarm: alarm,
    closeAlarm: { ...alarm, closedAt: at, closedBy: alarm.takenBy, closedWith: "close" },
    listTrips: {
      items: [trip],
      nextCursor: null,
      totals: { trips: 1, distanceKm: 42, durationMin: 60, carriedKm: 0 },
    },
    readTrip: { ...trip, points: [earlier, at].map((t) => ({ ...position, kmh: 90, t })) },
    exportTrips: "Vehicle\r\nBig Blue\r\n",
    exportTrack: '<gpx version="1.1" creator="Vanwarden"/>',
    readPastPosition: {
      status: "parked",
      ...position,
      kmh: 0,
      address: place.en,
      place,
      fixAt: at,
      minuteKmh: null,
      carried: false,
      tripId: null,
      rental: null,
    },
    ...rentalFixtures(vehicleId, earlier, at),
    readTrends: [
      {
        hour: earlier,
        batteryV: spread,
        engineTempC: spread,
        interiorTempC: spread,
        outsideTempC: null,
      },
    ],
    readSettings: settings,
    saveSettings: { ...settings, version: 2, status: "pending", requestedAt: at },
  };
}
