import {
  type Permission,
  permits,
  ROUTES,
  type RouteName,
  type RouteSpec,
} from "@vanwarden/contract";
import type { Context } from "../platform/context";
import type { Input } from "../platform/http/create-api";
import { forbidden, found, notFound } from "../platform/http/refusal";
import type { Handlers } from "./handlers";
import type { Resource } from "./resources";
import type { Caller } from "./sessions";
import { type Access, readAccessOfUser, readAccessThrough } from "./vehicle-access";
import { whileAllowed } from "./while-allowed";

/** The vehicle to which a thing belongs. Refuses with 404 or 403. */
export async function requirePermission(
  { db, clock }: Context,
  userId: string,
  thing: { resource: Resource; id: string },
  permission: Permission,
) {
  const vehicle = found(await readAccessThrough(db, userId, thing, clock.now()));
  if (!permits(vehicle.role, permission)) throw forbidden();
  return vehicle;
}

async function findVisible(context: Context, spec: RouteSpec, userId: string, id?: string) {
  const { needs, path } = spec;
  if (!needs || needs === "sign_in") return null;
  if (!id) {
    const all = await readAccessOfUser(context.db, userId, context.clock.now());
    return { vehicles: all.filter(({ role }) => permits(role, needs)) };
  }
  const resource = path.split("/")[1] as Resource;
  return { vehicle: await requirePermission(context, userId, { resource, id }, needs) };
}

function accessIn(visible: { vehicle?: Access; vehicles?: Access[] } | null): Access[] {
  return visible?.vehicle ? [visible.vehicle] : (visible?.vehicles ?? []);
}

/** The one access check. No handler runs until the caller has what its route declares. */
export function withAccessCheck(context: Context, handlers: Handlers) {
  return async (
    route: RouteName,
    { id, parse }: Input,
    caller: Caller | null,
  ): Promise<unknown> => {
    const check = () => caller && findVisible(context, ROUTES[route], caller.userId, id);
    const visible = await check();
    const handle = handlers[route] as (call: object) => Promise<unknown>;
    const answer = await handle({ id, ...parse(), ...caller, ...visible });

    const granted = accessIn(visible).filter(({ role }) => role !== "owner");
    if (granted.length === 0) return answer;
    return whileAllowed(answer, async () => {
      const held = new Map(accessIn(await check()).map(({ id, since }) => [id, since]));
      if (granted.some(({ id, since }) => held.get(id) !== since)) throw notFound();
    });
  };
}
