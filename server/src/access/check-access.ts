import { permits, ROUTES, type RouteName, type RouteSpec } from "@vanwarden/contract";
import type { Queryable } from "../platform/database/database";
import type { Input } from "../platform/http/create-api";
import { found } from "../platform/http/refusal";
import type { Handlers } from "./handlers";
import type { Caller } from "./sessions";
import { type Resource, readAccessOfUser, readAccessThrough } from "./vehicle-access";

async function findVisible(db: Queryable, { needs, path }: RouteSpec, userId: string, id?: string) {
  if (!needs || needs === "sign_in") return null;
  const access = await (id
    ? readAccessThrough(db, userId, path.split("/")[1] as Resource, id)
    : readAccessOfUser(db, userId));
  const permitted = access.filter(({ role }) => permits(role, needs));
  return id ? { vehicle: found(permitted) } : { vehicleIds: permitted.map((each) => each.id) };
}

/** The one access check. No handler runs until the caller has what its route declares. */
export function withAccessCheck(db: Queryable, handlers: Handlers) {
  return async (route: RouteName, input: Input, caller: Caller | null): Promise<unknown> => {
    const visible = caller && (await findVisible(db, ROUTES[route], caller.userId, input.id));
    const handle = handlers[route] as (call: object) => Promise<unknown>;
    return handle({ ...input, ...caller, ...visible });
  };
}
