import { z } from "zod";
import { type Permission, roleSchema } from "./access";
import { personSchema } from "./person";
import { optionalParam } from "./query";
import { typedLine } from "./text";
import { DAY_MS, instantSchema } from "./time";

/** How long past its start an invitation can be accepted. */
export const INVITATION_LIFE_MS = 7 * DAY_MS;
export const GRANTS_PER_VEHICLE = 500;

const grantRoleSchema = roleSchema.exclude(["owner"]);
export type GrantRole = z.infer<typeof grantRoleSchema>;

/** What it takes to give someone a role, and to revoke it. */
export const PERMISSION_TO_GRANT = {
  manager: "invite_managers",
  guest: "invite_guests",
} as const satisfies Record<GrantRole, Permission>;

export const grantSchema = z.object({
  id: z.uuid(),
  role: grantRoleSchema,
  vehicleId: z.uuid().nullable().describe("Null for all of the owner's vehicles, later ones too."),
  vehicleName: z.string().nullable(),
  owner: personSchema,
  user: personSchema.nullable().describe("Null until someone accepts the code."),
  from: instantSchema,
  until: instantSchema.nullable().describe("A guest without one stays until the rental's return."),
  codeExpiresAt: instantSchema.nullable().describe("Null once the code is used."),
  note: z.string().nullable().describe("Shown only to those who may give this role."),
});
export type Grant = z.infer<typeof grantSchema>;

export const invitationSchema = grantSchema.extend({
  code: z.string().describe("Shown only this once."),
});
export type Invitation = z.infer<typeof invitationSchema>;

export const newGrantSchema = z
  .object({
    role: grantRoleSchema,
    vehicleId: z.uuid().nullish().describe("Without it: all of the caller's own vehicles."),
    from: instantSchema.nullish().describe("Now, unless given. The code expires a week later."),
    until: instantSchema.nullish().describe("Cut to the end of the caller's own access."),
    note: typedLine(0, 80).nullish(),
  })
  .superRefine((grant, { addIssue }) => {
    for (const field of ["vehicleId", "until"] as const) {
      if (grant.role === "guest" && !grant[field])
        addIssue({ code: "custom", path: [field], message: "is needed for a guest" });
    }
  });
export type NewGrant = z.infer<typeof newGrantSchema>;

export type SpanProblem = "ends_before_start" | "ends_in_past";

export function findSpanProblem(fromMs: number, untilMs: number, now: number): SpanProblem | null {
  if (untilMs <= now) return "ends_in_past";
  return untilMs <= fromMs ? "ends_before_start" : null;
}

export const givenCodeSchema = z.object({
  code: z.string().min(1).max(2000).describe("The code, its link, or the whole shared text."),
});

export const grantQuerySchema = z.object({
  vehicleId: optionalParam(z.uuid()).describe("Only those that cover this vehicle."),
  mine: optionalParam(z.enum(["true", "false"])).describe("Only those that the caller holds."),
});
export type GrantQuery = z.infer<typeof grantQuerySchema>;
