import { z } from "zod";
import { Refusal } from "../../platform/http/refusal";

const KMH_PER_KNOT = 1.852;
const KMH_PER_METRE_A_SECOND = 3.6;

/** One position under the query's names, with its values unread. */
export type SentPosition = { values: Record<string, unknown>; kmhPerSpeedUnit: number };

type Sent = { id: string; positions: SentPosition[] };

const locationSchema = z.object({
  timestamp: z.unknown().optional(),
  coords: z.record(z.string(), z.unknown()).nullish(),
});

const jsonSchema = z.object({
  device_id: z.string().catch(""),
  location: z
    .union([locationSchema.transform((one) => [one]), z.array(locationSchema)])
    .catch([{}]),
});

function readJson(body: string): Sent {
  try {
    const { device_id: id, location } = jsonSchema.parse(JSON.parse(body));
    const positions = location.map(({ timestamp, coords }) => {
      const { latitude: lat, longitude: lon, accuracy, speed } = coords ?? {};
      const values = { timestamp, lat, lon, accuracy, speed };
      return { values, kmhPerSpeedUnit: KMH_PER_METRE_A_SECOND };
    });
    return { id, positions };
  } catch {
    throw new Refusal("invalid", "The JSON body can't be read.");
  }
}

function readParameters(text: string): Sent {
  const values = Object.fromEntries(new URLSearchParams(text));
  const [lat, lon] = values.location?.split(",") ?? [];
  return {
    id: values.id || values.deviceid || "",
    positions: [{ values: { lat, lon, ...values }, kmhPerSpeedUnit: KMH_PER_KNOT }],
  };
}

/** Goes by the body itself, because senders label it as they please. */
export function readRequest(query: string, body: string): Sent {
  if (!body.startsWith("{")) return readParameters(`${query}&${body}`);
  const [json, parameters] = [readJson(body), readParameters(query)];
  return { ...json, id: parameters.id || json.id };
}
