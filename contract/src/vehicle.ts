import { z } from "zod";
import { roleSchema } from "./access";
import { openAlarmSchema } from "./alarm";
import { capabilitiesSchema, NATIVE_CAPABILITIES } from "./capabilities";
import { commandSchema } from "./command";
import { openRentalSchema } from "./rental";
import { vehicleStateSchema } from "./state";
import { cardDigits, typedLine } from "./text";
import { theftReportSchema } from "./theft-link";
import { instantSchema } from "./time";
import { zoneSchema } from "./zone";

const VEHICLE_NAME_MAX = 40;
const PLATE_MAX = 20;

export const heaterTypeSchema = z.enum(["original", "aftermarket", "none"]);

const fittingsSchema = z.object({
  hasGasSensor: z.boolean(),
  hasOutsideTemp: z.boolean(),
  heaterType: heaterTypeSchema,
});
export type Fittings = z.infer<typeof fittingsSchema>;

export const vehicleSchema = z.object({
  id: z.uuid(),
  userId: z.uuid().describe("The owner."),
  role: roleSchema.default("owner").describe("The caller's."),
  historyFrom: instantSchema.optional().describe("A guest sees nothing from before this."),
  roleUntil: instantSchema.optional().describe("When the caller's role ends, if it does."),
  unitSerial: z.string(),
  name: z.string(),
  plate: z.string().nullable(),
  ...fittingsSchema.shape,
  capabilities: capabilitiesSchema.default(NATIVE_CAPABILITIES),
  additionalZones: z.array(zoneSchema),
  createdAt: instantSchema,
  settingsRefused: z.literal(true).optional().describe("The unit refused its latest settings."),
  stolen: theftReportSchema
    .optional()
    .describe("While there is a link for the police. Never shown to a guest."),
  state: vehicleStateSchema.nullable(),
  openAlarm: openAlarmSchema.nullable(),
  openCommand: commandSchema.nullable(),
  rental: openRentalSchema
    .nullable()
    .describe("The one not yet returned. A guest sees only their own."),
  keepPositionsDays: z.int().optional().describe("Absent while positions are kept for ever."),
  erasedAt: instantSchema
    .optional()
    .describe("When positions were last erased. Drop any history that was read before."),
  pinUnconfirmed: z
    .literal(true)
    .optional()
    .describe("The unit has a new PIN, and the owner has not yet said that it is written down."),
});
export type Vehicle = z.infer<typeof vehicleSchema>;

const name = typedLine(1, VEHICLE_NAME_MAX);
const plate = typedLine(0, PLATE_MAX)
  .transform((text) => text || null)
  .nullish();

export const unitSerialSchema = cardDigits(10);

export const retentionSchema = z.object({
  keepPositionsDays: z.int().min(7).max(3650).nullable().describe("Null is for ever."),
});

export const pinSchema = z.object({ pin: cardDigits(4) });

const newPin = z.string().regex(/^\d{4}$/);

export const newPinSchema = z.object({ pin: newPin });

export const addedVehicleSchema = vehicleSchema.extend({
  newPin: newPin
    .optional()
    .describe("Replaces the PIN of a unit that another account has had. No other route gives it."),
});

export const newVehicleSchema = z.object({
  unitSerial: unitSerialSchema,
  ...pinSchema.shape,
  name,
  plate,
});
export type NewVehicle = z.infer<typeof newVehicleSchema>;

export const vehicleChangeSchema = z.object({ name: name.optional(), plate });
