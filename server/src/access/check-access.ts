import { permits, ROUTES, type RouteName, type RouteSpec } from "@vanwarden/contract";
import type { Context } from "../platform/context";
import type { Input } from "../platform/http/create-api";
import { forbidden, found } from "../platform/http/refusal";
import type { Handlers } from "./handlers";
import type { Resource } from "./resources";
import type { Caller } from "./sessions";
import { readAccessOfUser, readAccessThrough } from "./vehicle-access";

async function findVisible({ db, clock }: Context, spec: RouteSpec, userId: string, id?: string) {
  const { needs, path } = spec;
  if (!needs || needs === "sign_in") return null;
  if (!id) {
    const all = await readAccessOfUser(db, userId, clock.now());
    return { vehicles: all.filter(({ role }) => permits(role, needs)) };
  }
  const resource = path.split("/")[1] as Resource;
  const vehicle = found(await readAccessThrough(db, userId, { resource, id }, clock.now()));
  if (!permits(vehicle.role, needs)) throw forbidden();
  return { vehicle };
}

/** The one access check. No handler runs until the caller has what its route declares. */
export function withAccessCheck(context: Context, handlers: Handlers) {
  return async (route: RouteName, input: Input, caller: Caller | null): Promise<unknown> => {
    const visible = caller && (await findVisible(context, ROUTES[route], caller.userId, input.id));
    const handle = handlers[route] as (call: object) => Promise<unknown>;
    return handle({ ...input, ...caller, ...visible });
  };
}
