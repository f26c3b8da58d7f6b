import type { Queryable } from "../database/database";
import { BUS_CHANNEL, type BusMessage } from "./topic";

// PostgreSQL refuses a payload of 8,000 bytes.
const MAX_PAYLOAD_BYTES = 7900;

/** Tells every server process, this one included, once the transaction has committed. */
export async function publish(tx: Queryable, messages: BusMessage[]): Promise<void> {
  if (messages.length === 0) return;

  let payloads = "";
  let bytes = 0;
  for (const message of messages) {
    const text = JSON.stringify(message);
    const size = Buffer.byteLength(text) + 1;
    const isFull = bytes + size > MAX_PAYLOAD_BYTES;
    if (payloads) payloads += isFull ? "]\n[" : ",";
    payloads += text;
    bytes = isFull ? size : bytes + size;
  }
  await tx.execute(
    "SELECT pg_notify($1, payload) FROM unnest(string_to_array($2, E'\\n')) AS payload",
    [BUS_CHANNEL, `[${payloads}]`],
  );
}
