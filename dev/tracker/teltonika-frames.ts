import crc16 from "crc/calculators/crc16";

export type Codec = "8" | "8E" | "16";

/** A number takes the width that devices give its id, unless it says its own. Only 8E has buffers. */
type IoValue = number | { value: number; bytes: 1 | 2 | 4 | 8 } | Buffer;

/** What is left out is 0, as in the record of a device that has never had a fix. */
export type SentRecord = {
  atMs: number;
  priority?: number;
  lat?: number;
  lon?: number;
  altitudeM?: number;
  heading?: number;
  sats?: number;
  kmh?: number;
  /** The IO id that caused the record, or 0 for a periodic one. */
  cause?: number;
  io?: Record<number, IoValue>;
};

const LAYOUTS = {
  "8": { code: 0x08, idBytes: 1, countBytes: 1 },
  "8E": { code: 0x8e, idBytes: 2, countBytes: 2 },
  "16": { code: 0x10, idBytes: 2, countBytes: 1 },
};
const TEXT_CODEC = 0x0c;
const TEXT_REPLY = 6;
const ON_CHANGE = 5;

const TWO_BYTE_IDS = [25, 26, 27, 28, 66, 67, 90, 115, 182, 10800, 10801, 10802, 10803];
const FOUR_BYTE_IDS = [72, 73, 74, 75, 800];

export const KEEP_ALIVE = Buffer.of(0xff);

function integer(value: number, bytes: number): Buffer {
  const [buffer, whole] = [Buffer.allocUnsafe(bytes), Math.round(value)];
  if (bytes === 8) buffer.writeBigUInt64BE(BigInt.asUintN(64, BigInt(whole)));
  else buffer.writeUIntBE((whole >>> 0) % 256 ** bytes, 0, bytes);
  return buffer;
}

function sized(id: number, value: Exclude<IoValue, Buffer>) {
  if (typeof value !== "number") return value;
  if (FOUR_BYTE_IDS.includes(id) || value > 0xffff) return { value, bytes: 4 };
  return { value, bytes: TWO_BYTE_IDS.includes(id) || value > 0xff ? 2 : 1 };
}

function ioBlock({ cause = 0, io = {} }: SentRecord, codec: Codec): Buffer[] {
  const { idBytes, countBytes } = LAYOUTS[codec];
  const groups: Record<string, Buffer[][]> = { 1: [], 2: [], 4: [], 8: [] };
  if (codec === "8E") groups.buffers = [];

  for (const [key, given] of Object.entries(io)) {
    const id = Number(key);
    const isBuffer = Buffer.isBuffer(given);
    if (id >= 256 ** idBytes || (isBuffer && !groups.buffers))
      throw new Error(`Codec ${codec} can't carry IO ${id}.`);
    if (isBuffer) groups.buffers?.push([integer(id, idBytes), integer(given.length, 2), given]);
    else {
      const { value, bytes } = sized(id, given);
      groups[bytes]?.push([integer(id, idBytes), integer(value, bytes)]);
    }
  }
  return [
    integer(cause, idBytes),
    ...(codec === "16" ? [Buffer.of(ON_CHANGE)] : []),
    integer(Object.keys(io).length, countBytes),
    ...Object.values(groups).flatMap((group) => [
      integer(group.length, countBytes),
      ...group.flat(),
    ]),
  ];
}

function encodeRecord(record: SentRecord, codec: Codec): Buffer[] {
  const { priority = 0, lat = 0, lon = 0, altitudeM = 0, heading = 0, sats = 0, kmh = 0 } = record;
  return [
    integer(record.atMs, 8),
    integer(priority, 1),
    integer(lon * 1e7, 4),
    integer(lat * 1e7, 4),
    integer(altitudeM, 2),
    integer(heading, 2),
    integer(sats, 1),
    integer(kmh, 2),
    ...ioBlock(record, codec),
  ];
}

/** Puts the length before a body, and its checksum after it. */
export function encodeFrame(body: Buffer): Buffer {
  return Buffer.concat([integer(body.length, 8), body, integer(crc16(body), 4)]);
}

export function encodeHandshake(imei: string): Buffer {
  return Buffer.concat([integer(imei.length, 2), Buffer.from(imei, "latin1")]);
}

export function encodeRecords(records: SentRecord[], codec: Codec = "8E"): Buffer {
  return encodeFrame(
    Buffer.concat([
      Buffer.of(LAYOUTS[codec].code, records.length),
      ...records.flatMap((record) => encodeRecord(record, codec)),
      Buffer.of(records.length),
    ]),
  );
}

/** The device's Codec 12 reply to a command. */
export function encodeReply(text: string): Buffer {
  const head = Buffer.of(TEXT_CODEC, 1, TEXT_REPLY);
  return encodeFrame(
    Buffer.concat([head, integer(text.length, 4), Buffer.from(text, "latin1"), Buffer.of(1)]),
  );
}

export type ServerMessage =
  | { kind: "handshake"; isAccepted: boolean }
  | { kind: "ack"; count: number }
  | { kind: "command"; text: string };

/** Reads what the server sends on one connection. Give it each chunk as it arrives. */
export function createServerReader(): (chunk: Buffer) => ServerMessage[] {
  let unread: Buffer = Buffer.alloc(0);
  let isGreeted = false;

  function next(): [ServerMessage, bytes: number] | null {
    if (!isGreeted && unread.length > 0) {
      isGreeted = true;
      return [{ kind: "handshake", isAccepted: unread[0] === 1 }, 1];
    }
    if (unread.length < 4) return null;
    const count = unread.readUInt32BE();
    if (count > 0) return [{ kind: "ack", count }, 4];

    const end = unread.length < 8 ? Infinity : 8 + unread.readUInt32BE(4);
    if (unread.length < end + 4) return null;
    const body = unread.subarray(8, end);
    if (crc16(body) !== unread.readUInt32BE(end)) throw new Error("A command's checksum is wrong.");
    return [{ kind: "command", text: body.toString("latin1", 7, body.length - 1) }, end + 4];
  }

  return (chunk) => {
    unread = Buffer.concat([unread, chunk]);
    const messages: ServerMessage[] = [];
    for (let read = next(); read; read = next()) {
      messages.push(read[0]);
      unread = unread.subarray(read[1]);
    }
    return messages;
  };
}
