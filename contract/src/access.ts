/** What a route may need its caller to be allowed with a vehicle. */
const PERMISSIONS = ["watch", "command", "history", "configure", "remove"] as const;
export type Permission = (typeof PERMISSIONS)[number];

export type Role = "owner";

const ROLE_PERMISSIONS: Record<Role, readonly Permission[]> = { owner: PERMISSIONS };

export function permits(role: Role, permission: Permission): boolean {
  return ROLE_PERMISSIONS[role].includes(permission);
}
