import { z } from "zod";
import { LANGUAGES, languageTagSchema } from "./language";
import { METRIC, measurementSystemSchema } from "./measurement";
import { cardDigits, typedLine } from "./text";
import { instantSchema } from "./time";
import { timeZoneSchema } from "./time-zone";

const PASSWORD_LENGTH = { min: 10, max: 200 } as const;

const passwordRule = `must have ${PASSWORD_LENGTH.min} to ${PASSWORD_LENGTH.max} characters`;

/** Keyboards compose accents differently, so a password is compared in one Unicode form. */
function passwordOf(min: number) {
  return z
    .string()
    .normalize("NFC")
    .refine((text) => {
      const { length } = [...text];
      return length >= min && length <= PASSWORD_LENGTH.max;
    }, passwordRule)
    .meta({ minLength: min, maxLength: PASSWORD_LENGTH.max });
}

const givenPassword = passwordOf(1);
const newPassword = passwordOf(PASSWORD_LENGTH.min);
const displayName = typedLine(1, 80);

const language = languageTagSchema.describe("For mail, such as `de` or `de-AT`.");

const emailRule = "must be an email address";

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .normalize("NFC")
  .max(254, { abort: true })
  // Apart from the pattern, which is published for languages that have no \p.
  .refine((text) => !/\p{C}/u.test(text), { error: emailRule, abort: true })
  .regex(/^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/, emailRule);

const { distanceIn, temperatureIn } = measurementSystemSchema.shape;

export const userSchema = z.object({
  id: z.uuid(),
  email: z.string(),
  emailConfirmed: z.boolean().default(false),
  displayName: z.string(),
  language: z.enum(LANGUAGES).default("en"),
  timeZone: z.string().default("UTC"),
  distanceIn: distanceIn.default(METRIC.distanceIn),
  temperatureIn: temperatureIn.default(METRIC.temperatureIn),
  createdAt: instantSchema,
});
export type User = z.infer<typeof userSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

export const credentialsSchema = z.object({ email: emailSchema, password: givenPassword });
export type Credentials = z.infer<typeof credentialsSchema>;

export const registrationSchema = z.object({
  email: emailSchema,
  password: newPassword,
  displayName,
  language: language.optional(),
});
export type Registration = z.infer<typeof registrationSchema>;

export const profileChangeSchema = z
  .object({
    email: emailSchema,
    displayName,
    language,
    timeZone: timeZoneSchema.describe("For the times in mail."),
    distanceIn: distanceIn.describe("For pushes, mail and the app. Answers stay metric."),
    temperatureIn,
    password: givenPassword.describe("Needed to change the email."),
  })
  .partial();
export type ProfileChange = z.infer<typeof profileChangeSchema>;

export const passwordChangeSchema = z.object({ password: givenPassword, newPassword });

export const accountDeletionSchema = z.object({ password: givenPassword });

export const MAIL_CODE = { digits: 8, minutes: 30, tries: 5 } as const;

const code = cardDigits(MAIL_CODE.digits);

export const mailCodeSchema = z.object({ code });

export const forgotPasswordSchema = z.object({ email: emailSchema });

export const passwordResetSchema = z.object({ email: emailSchema, code, password: newPassword });
export type PasswordReset = z.infer<typeof passwordResetSchema>;
