import type { Command, Settings } from "@vanwarden/contract";
import type { Queryable } from "../database/database";

export const NOTICE_CHANNEL = "vanwarden";

// PostgreSQL refuses a payload of 8,000 bytes.
const MAX_PAYLOAD_BYTES = 7900;

/** Commands and settings travel whole, so that phones see every step. The rest is read by its id. */
export type PhoneNotice =
  | [kind: "state" | "event" | "vehicle" | "removed", userId: string, id: string]
  | [kind: "command", userId: string, command: Command]
  | [kind: "settings", userId: string, settings: Settings];

export type UnitNotice =
  | [kind: "linked" | "outgoing", serial: string]
  | [kind: "connected", serial: string, epoch: number];

export type Notice =
  PhoneNotice | UnitNotice | [kind: "signed_out", sessionId: string] | [kind: "pushes"];

/** Tells every server process, this one included, once the transaction has committed. */
export async function announce(tx: Queryable, notices: Notice[]): Promise<void> {
  if (notices.length === 0) return;

  let payloads = "";
  let bytes = 0;
  for (const notice of notices) {
    const text = JSON.stringify(notice);
    const size = Buffer.byteLength(text) + 1;
    const isFull = bytes + size > MAX_PAYLOAD_BYTES;
    if (payloads) payloads += isFull ? "]\n[" : ",";
    payloads += text;
    bytes = isFull ? size : bytes + size;
  }
  await tx.query(
    "SELECT pg_notify($1, payload) FROM unnest(string_to_array($2, E'\\n')) AS payload",
    [NOTICE_CHANNEL, `[${payloads}]`],
  );
}
