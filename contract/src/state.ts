import { z } from "zod";
import { temporaryModeSchema } from "./temporary-mode";
import { instantSchema, MINUTE_MS, SECOND_MS } from "./time";
import { zoneSchema } from "./zone";

export const armModeSchema = z.enum(["disarmed", "armed", "active_security", "stay_home"]);
export type ArmMode = z.infer<typeof armModeSchema>;

/** How long a vehicle may stay silent, and how far it may move, before the server raises an alert. */
export const GUARD_LIMITS = {
  armed: { silenceMs: 10 * MINUTE_MS, movedM: 500 },
  active_security: { silenceMs: 90 * SECOND_MS, movedM: 150 },
  stay_home: { silenceMs: 10 * MINUTE_MS, movedM: 500 },
} as const;

export const OFFLINE_AFTER_MS = 10 * MINUTE_MS;
export const BATTERY_LOW_V = 11.9;

/** Thresholds are given for 12 V. Above 18 V the vehicle has 24 V, and each counts double. */
export function voltageScale(volts: number): 1 | 2 {
  return volts > 18 ? 2 : 1;
}

/** What a unit measures. The server adds the position and its own findings. */
export const readingSchema = z.object({
  armMode: armModeSchema,
  alarm: z.boolean(),
  panic: z.boolean(),
  ignition: z.boolean(),
  engineTempC: z.number().nullable(),
  interiorTempC: z.number().nullable(),
  outsideTempC: z.number().nullable(),
  batteryV: z.number().nullable().describe("Null only while the unit reports no usable voltage."),
  gsmLevel: z.int().min(0).max(5),
  gpsSats: z.int().min(0),
  heaterOn: z.boolean(),
  heaterEndsAt: instantSchema.nullable(),
  gasPpm: z.number().nullable(),
  gasAlarm: z.boolean(),
  gasValveOpen: z.boolean().nullable().describe("Null when there is no valve."),
  zones: z.array(zoneSchema),
});
export type Reading = z.infer<typeof readingSchema>;

const alarmCauseSchema = z.object({
  eventId: z.uuid(),
  code: z.int(),
  zoneId: z.string().nullable(),
  occurredAt: instantSchema,
});
export type AlarmCause = z.infer<typeof alarmCauseSchema>;

/** The most urgent first. `interiorProbe`: a temperature has a limit, but its probe gives no reading. */
export const EXCEEDED_LIMITS = [
  "interiorAboveC",
  "interiorBelowC",
  "interiorProbe",
  "countries",
  "speedAboveKmh",
  "batteryBelowV",
  "silentForMin",
] as const;
export type ExceededLimit = (typeof EXCEEDED_LIMITS)[number];

export const vehicleStateSchema = readingSchema.extend({
  vehicleId: z.uuid(),
  revision: z.int().describe("Rises with every change. Of two states, the higher is the newer."),
  alarm: z
    .boolean()
    .describe("Also true for panic, gas, a moved vehicle, and lost contact in Active Security."),
  alarmCause: alarmCauseSchema.nullable().describe("The event behind `alarm`, once it is known."),
  moved: z.boolean().describe("The vehicle left the place where it was armed."),
  contactLost: z.boolean().describe("The unit has been silent for longer than its mode allows."),
  faults: z
    .array(z.int())
    .optional()
    .describe(
      "The event codes of the gas and heater faults that have not cleared. Absent if none.",
    ),
  exceeded: z
    .array(z.enum(EXCEEDED_LIMITS))
    .optional()
    .describe("The limits that have alerted and are still exceeded. Absent if none."),
  temporaryMode: temporaryModeSchema.optional().describe("Absent unless one is on."),
  positionOnly: z
    .literal(true)
    .optional()
    .describe("The unit has sent a position but never a state, so nothing else here is known."),
  lat: z.number().nullable(),
  lon: z.number().nullable(),
  accuracyM: z.number().nullable(),
  kmh: z.number().nullable().describe("The speed that came with the position."),
  fixAt: instantSchema.nullable().describe("The time of the position."),
  positionErased: z.literal(true).optional().describe("In an event's snapshot: it had a position."),
  reportedAt: instantSchema.describe("The time of the latest live report."),
});
export type VehicleState = z.infer<typeof vehicleStateSchema>;

export const ERASED_POSITION = {
  lat: null,
  lon: null,
  accuracyM: null,
  fixAt: null,
  positionErased: true,
} as const satisfies Partial<VehicleState>;

/** A report that is dated in the future says nothing of the present either. */
export function isOffline(state: Pick<VehicleState, "reportedAt"> | null, now: number): boolean {
  return state === null || Math.abs(now - Date.parse(state.reportedAt)) > OFFLINE_AFTER_MS;
}
