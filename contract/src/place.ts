import { z } from "zod";

export const placeSchema = z
  .object({ town: z.string(), en: z.string(), de: z.string(), country: z.string().optional() })
  .describe("The nearest town with its ISO alpha-2 country, and the address in each language.");
export type Place = z.infer<typeof placeSchema>;

export type Coordinates = { lat: number; lon: number };

export const PLACES_PER_REQUEST = 50;
