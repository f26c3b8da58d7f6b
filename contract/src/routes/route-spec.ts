import type { z } from "zod";
import type { Permission } from "../access";
import type { FailureCode } from "../failure";

/**
 * An open route needs no token. A permission is needed for the vehicle to which `:id` belongs.
 * Without an `:id`, the route is about every vehicle for which the caller has that permission.
 */
type RouteAccess = { open: true; needs?: never } | { open?: never; needs: "sign_in" | Permission };

export type RouteSpec = RouteAccess & {
  method: "get" | "post" | "put" | "patch" | "delete";
  path: string;
  summary: string;
  body?: z.ZodType;
  query?: z.ZodObject;
  /** Takes an Idempotency-Key header. */
  repeatable?: true;
  /** A route with neither `answer` nor `download` answers 204. */
  answer?: z.ZodType;
  /** The media type of the file that it answers with. */
  download?: string;
  creates?: true;
  failures?: readonly FailureCode[];
};

export type RouteTable = Record<string, RouteSpec>;
