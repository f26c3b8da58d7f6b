import { z } from "zod";
import {
  givenCodeSchema,
  grantQuerySchema,
  grantSchema,
  invitationSchema,
  newGrantSchema,
} from "../grant";
import type { RouteTable } from "./route-spec";

export const GRANT_ROUTES = {
  createGrant: {
    method: "post",
    path: "/grants",
    summary: "Invite a manager, as the owner, or a guest, as the owner or a manager",
    needs: "sign_in",
    body: newGrantSchema,
    repeatable: true,
    answer: invitationSchema,
    creates: true,
    failures: ["forbidden", "not_found", "too_many_grants"],
  },
  previewGrant: {
    method: "post",
    path: "/grants/preview",
    summary: "Read what a code offers, without using it",
    needs: "sign_in",
    body: givenCodeSchema,
    answer: grantSchema,
    failures: ["not_found", "own_invitation", "rate_limited"],
  },
  acceptGrant: {
    method: "post",
    path: "/grants/accept",
    summary: "Accept an invitation by its code",
    needs: "sign_in",
    body: givenCodeSchema,
    answer: grantSchema,
    failures: ["not_found", "own_invitation", "rate_limited"],
  },
  listGrants: {
    method: "get",
    path: "/grants",
    summary: "List the caller's grants, and those on the vehicles that they own or manage",
    needs: "sign_in",
    query: grantQuerySchema,
    answer: z.array(grantSchema),
  },
  endGrant: {
    method: "delete",
    path: "/grants/:id",
    summary: "Revoke a grant, or leave one's own",
    needs: "sign_in",
    failures: ["forbidden"],
  },
} as const satisfies RouteTable;
