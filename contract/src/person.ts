import { z } from "zod";

export const personSchema = z
  .object({ id: z.uuid(), displayName: z.string() })
  .describe("By their present name.");
export type Person = z.infer<typeof personSchema>;
