import { z } from "zod";
import { personSchema } from "./person";
import { instantSchema } from "./time";

export const THEFT_LINK_DAYS = 7;

export const theftReportSchema = z.object({ reportedAt: instantSchema, expiresAt: instantSchema });

export const theftLinkSchema = theftReportSchema.extend({
  path: z
    .string()
    .describe(
      "Of a page on this server that needs no token. Each sign-in has its own path to it, which also ends with that person's access.",
    ),
  reportedBy: personSchema.nullable().describe("Null once their account is deleted."),
});
export type TheftLink = z.infer<typeof theftLinkSchema>;
