import type { z } from "zod";
import type { ROUTES, RouteSpec } from "./routes";

export type RouteName = keyof typeof ROUTES;
type Spec<Name extends RouteName> = (typeof ROUTES)[Name];

export type RouteWith<Trait> = {
  [Name in RouteName]: Spec<Name> extends Trait ? Name : never;
}[RouteName];

export type DownloadRoute = RouteWith<{ download: string }>;

export type RouteInput<Name extends RouteName> = (Spec<Name>["path"] extends `${string}:id${string}`
  ? { id: string }
  : unknown) &
  (Spec<Name> extends { body: infer Body } ? { body: z.output<Body> } : unknown) &
  (Spec<Name> extends { query: infer Query } ? { query: z.output<Query> } : unknown) &
  (Spec<Name> extends { repeatable: true } ? { idempotencyKey?: string } : unknown);

export type RouteAnswer<Name extends RouteName> =
  Spec<Name> extends { answer: infer Answer } ? z.output<Answer> : undefined;

export function successStatus({ answer, download, creates }: RouteSpec): number {
  if (creates) return 201;
  return answer || download ? 200 : 204;
}

export function routePath({ path }: RouteSpec, id = ""): string {
  return path.replace(":id", encodeURIComponent(id));
}

/** Any route's input, for the clients that serve them all. */
export type AnyRouteInput = {
  id?: string;
  body?: unknown;
  query?: Record<string, string | number | undefined>;
  idempotencyKey?: string;
};
