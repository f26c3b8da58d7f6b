import { toFrame, uint32 } from "./frames";

/** How a codec lays out a record's IO block. */
type Layout = { idBytes: number; countBytes: number; afterCause: number; hasVariable: boolean };

const LAYOUTS: Record<number, Layout> = {
  8: { idBytes: 1, countBytes: 1, afterCause: 0, hasVariable: false },
  // Codec 8 Extended, 0x8E.
  142: { idBytes: 2, countBytes: 2, afterCause: 0, hasVariable: true },
  16: { idBytes: 2, countBytes: 1, afterCause: 1, hasVariable: false },
};
// After the codec and the count.
const FIRST_RECORD = 2;
const FIXED_WIDTHS = [1, 2, 4, 8];
const TEXT = { codec: 12, command: 5, reply: 6, headBytes: 7 };
const LIKELY_TIMES = { from: Date.UTC(2010, 0), to: Date.UTC(2100, 0) };
// Each try may read the whole frame.
const MAX_MALFORMED = 16;

/** A record as the device sent it. Nothing in it has been judged. */
export type DeviceRecord = {
  /** Where it starts in its frame's body. */
  offset: number;
  atMs: number;
  lat: number;
  lon: number;
  sats: number;
  kmh: number;
  /** The IO id that caused it, or 0 for a periodic one. */
  cause: number;
  io: Map<number, Buffer>;
};

type Content =
  /** `count` is what the device wants to hear back, even if fewer records could be read. */
  | { kind: "records"; count: number; records: DeviceRecord[] }
  | { kind: "reply"; text: string }
  | { kind: "other" };

/** Reads on from an offset. Past the end it gives zeros, which end every loop over a count. */
class Cursor {
  constructor(
    private readonly bytes: Buffer,
    public offset: number,
  ) {}

  get isPastEnd(): boolean {
    return this.offset > this.bytes.length;
  }

  skip(length: number): this {
    this.offset += length;
    return this;
  }

  unsigned(length: number): number {
    return this.skip(length).isPastEnd ? 0 : this.bytes.readUIntBE(this.offset - length, length);
  }

  take(length: number): Buffer {
    return this.bytes.subarray(this.offset, this.skip(length).offset);
  }
}

function readIo(cursor: Cursor, { idBytes, countBytes, hasVariable }: Layout) {
  const io = new Map<number, Buffer>();
  const readGroup = (width?: number) => {
    for (let left = cursor.unsigned(countBytes); left > 0 && !cursor.isPastEnd; left--)
      io.set(cursor.unsigned(idBytes), cursor.take(width ?? cursor.unsigned(2)));
  };
  for (const width of FIXED_WIDTHS) readGroup(width);
  if (hasVariable) readGroup();
  return io;
}

/** Skips the priority, altitude, heading and IO total, for which we have no use. */
function readRecord(cursor: Cursor, layout: Layout): DeviceRecord {
  return {
    offset: cursor.offset,
    atMs: cursor.unsigned(4) * 2 ** 32 + cursor.unsigned(4),
    lon: (cursor.skip(1).unsigned(4) | 0) / 1e7,
    lat: (cursor.unsigned(4) | 0) / 1e7,
    sats: cursor.skip(4).unsigned(1),
    kmh: cursor.unsigned(2),
    cause: cursor.unsigned(layout.idBytes),
    io: readIo(cursor.skip(layout.afterCause + layout.countBytes), layout),
  };
}

function readAll(bytes: Buffer, count: number, layout: Layout): DeviceRecord[] | null {
  const cursor = new Cursor(bytes, FIRST_RECORD);
  const records: DeviceRecord[] = [];
  while (records.length < count && !cursor.isPastEnd) records.push(readRecord(cursor, layout));
  return cursor.offset === bytes.length ? records : null;
}

/**
 * Records have no length, so a malformed one hides where the next starts, which may be an alarm.
 * This keeps each that starts with a likely time and ends at another, or at the frame's end.
 */
function salvage(bytes: Buffer, layout: Layout): DeviceRecord[] {
  const startsRecord = (offset: number) => {
    if (offset + 8 > bytes.length || bytes.readUInt16BE(offset) !== 0) return false;
    const atMs = bytes.readUIntBE(offset + 2, 6);
    return atMs >= LIKELY_TIMES.from && atMs < LIKELY_TIMES.to;
  };
  const records: DeviceRecord[] = [];
  let offset = FIRST_RECORD;
  for (let failures = 0; offset < bytes.length && failures < MAX_MALFORMED; offset++) {
    if (!startsRecord(offset)) continue;
    const cursor = new Cursor(bytes, offset);
    const record = readRecord(cursor, layout);
    if (cursor.offset === bytes.length || startsRecord(cursor.offset)) {
      records.push(record);
      offset = cursor.offset - 1;
    } else failures += 1;
  }
  return records;
}

/** Reads a frame's body, whose checksum was right. It never throws. */
export function readContent(body: Buffer): Content {
  const [codec = 0, count = 0, type] = body;
  if (codec === TEXT.codec && type === TEXT.reply)
    return { kind: "reply", text: body.toString("latin1", TEXT.headBytes, body.length - 1) };

  const layout = LAYOUTS[codec];
  if (!layout) return { kind: "other" };
  const bytes = body.subarray(0, -1);
  const records = readAll(bytes, count, layout) ?? salvage(bytes, layout);
  return { kind: "records", count, records };
}

/** A command as a Codec 12 frame. */
export function encodeCommand(text: string): Buffer {
  const head = Buffer.of(TEXT.codec, 1, TEXT.command);
  return toFrame(Buffer.concat([head, uint32(text.length), Buffer.from(text), Buffer.of(1)]));
}
