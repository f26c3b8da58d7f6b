import { z } from "zod";

/** From the strongest to the weakest. Someone with several roles on a vehicle has the strongest. */
export const roleSchema = z.enum(["owner", "manager", "guest"]);
export type Role = z.infer<typeof roleSchema>;

const EVERYONE = roleSchema.options;
const STAFF = ["owner", "manager"] as const;
const OWNER = ["owner"] as const;

/** Who may do what with a vehicle. A guest's history holds only their own time. */
const ROLES_WITH = {
  watch: EVERYONE,
  command: EVERYONE,
  history: EVERYONE,
  configure: STAFF,
  invite_guests: STAFF,
  rent_out: STAFF,
  report_stolen: STAFF,
  invite_managers: OWNER,
  renew_pin: OWNER,
  erase: OWNER,
  remove: OWNER,
} satisfies Record<string, readonly Role[]>;
export type Permission = keyof typeof ROLES_WITH;

export function permits(role: Role, permission: Permission): boolean {
  return ROLES_WITH[permission].some((allowed) => allowed === role);
}
