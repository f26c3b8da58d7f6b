import crc16 from "crc/calculators/crc16";

const IMEI_LENGTH = 15;
const HEAD_BYTES = 8;
const CHECKSUM_BYTES = 4;
const KEEP_ALIVE = 0xff;
// Devices stay within 1,280 bytes.
const MAX_BODY_BYTES = 8192;
// The codec and both counts.
const MIN_BODY_BYTES = 3;
const NOTHING: Buffer = Buffer.alloc(0);

export type Message =
  | { kind: "handshake"; imei: string }
  | { kind: "frame"; body: Buffer }
  /** Nothing after it can be read, since there is no telling where the next frame starts. */
  | { kind: "broken"; reason: string };

const broken = (reason: string): Message => ({ kind: "broken", reason });

/** Cuts one connection's bytes into its handshake and its frames, however they were split. */
export class FrameReader {
  private unread = NOTHING;
  private hasHandshake = false;

  get isMidMessage(): boolean {
    return this.unread.length > 0;
  }

  *read(chunk: Buffer): Generator<Message> {
    this.unread = this.isMidMessage ? Buffer.concat([this.unread, chunk]) : chunk;
    for (;;) {
      const message = this.hasHandshake ? this.takeFrame() : this.takeHandshake();
      if (message) yield message;
      if (!message || message.kind === "broken") return;
    }
  }

  private takeHandshake(): Message | null {
    const { unread } = this;
    if (unread.length < 2) return null;
    if (unread.readUInt16BE() !== IMEI_LENGTH) return broken("it does not start with an IMEI");
    if (unread.length < 2 + IMEI_LENGTH) return null;
    const imei = unread.toString("latin1", 2, 2 + IMEI_LENGTH);
    if (/\D/.test(imei)) return broken("its IMEI is not all digits");
    this.hasHandshake = true;
    this.drop(2 + IMEI_LENGTH);
    return { kind: "handshake", imei };
  }

  private takeFrame(): Message | null {
    let keepAlives = 0;
    while (this.unread[keepAlives] === KEEP_ALIVE) keepAlives += 1;
    if (keepAlives > 0) this.drop(keepAlives);

    const { unread } = this;
    if (unread.length < HEAD_BYTES) return null;
    if (unread.readUInt32BE() !== 0) return broken("it does not start with four zero bytes");
    const length = unread.readUInt32BE(4);
    if (length < MIN_BODY_BYTES || length > MAX_BODY_BYTES) return broken("its length can't be");
    const end = HEAD_BYTES + length;
    if (unread.length < end + CHECKSUM_BYTES) return null;

    const body = unread.subarray(HEAD_BYTES, end);
    if (crc16(body) !== unread.readUInt32BE(end)) return broken("its checksum is wrong");
    this.drop(end + CHECKSUM_BYTES);
    return { kind: "frame", body };
  }

  private drop(bytes: number) {
    // Even an empty view would keep its whole chunk from being freed.
    this.unread = bytes < this.unread.length ? this.unread.subarray(bytes) : NOTHING;
  }
}

export function uint32(value: number): Buffer {
  const bytes = Buffer.allocUnsafe(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

export function toFrame(body: Buffer): Buffer {
  return Buffer.concat([uint32(0), uint32(body.length), body, uint32(crc16(body))]);
}
