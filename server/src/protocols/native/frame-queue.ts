import { brotliCompressSync, brotliDecompressSync, constants } from "node:zlib";
import { MAX_UNACKNOWLEDGED } from "@vanwarden/contract";

// Room for every report that a unit may have outstanding, and for its answers behind them.
const MAX_FRAMES = MAX_UNACKNOWLEDGED + 100;
const MAX_BYTES = 256 * 1024;
const BLOCK = { frames: 50, bytes: 64 * 1024 };
const QUICKLY = {
  chunkSize: 2048,
  params: { [constants.BROTLI_PARAM_QUALITY]: 1, [constants.BROTLI_PARAM_LGWIN]: 16 },
};

// These only decide who goes first, so a glance at the text will do. Parsing waits for its turn.
const BACKLOG = /"backlog"\s*:\s*(true|1)/;
const ALARM = /"code"\s*:\s*"?[167]\d\d\b/;
const EVENT_OR_ANSWER = /"code"|"receipt"|result"/;

export type Received = { text: string; arrivedMs: number };

/** Frames in a row that are all backlog, or all not. */
type Block = {
  isBacklog: boolean;
  priority: number;
  count: number;
  bytes: number;
  frames: Received[];
  packed?: ArrayBuffer;
};

/** Packed, a block is a line with each frame's time and length, and then their texts. */
function pack(block: Block) {
  if (block.packed || !block.isBacklog) return;
  // Times count from the frame before, which compresses better.
  const index = JSON.stringify(
    block.frames.map(({ arrivedMs, text }, n, all) => [
      arrivedMs - (all[n - 1]?.arrivedMs ?? 0),
      text.length,
    ]),
  );
  const texts = block.frames.map(({ text }) => text).join("");
  // A copy, because a small Buffer would keep a large one from being freed.
  const packed = new Uint8Array(brotliCompressSync(`${index}\n${texts}`, QUICKLY)).buffer;
  Object.assign(block, { frames: [], packed, bytes: packed.byteLength });
}

function unpack(packed: ArrayBuffer): Received[] {
  const all = brotliDecompressSync(packed).toString();
  let end = all.indexOf("\n") + 1;
  const index: [number, number][] = JSON.parse(all.slice(0, end));
  let arrivedMs = 0;
  return index.map(([afterMs, length]) => {
    arrivedMs += afterMs;
    end += length;
    return { arrivedMs, text: all.slice(end - length, end) };
  });
}

/**
 * A unit's frames that wait to be stored. Backlog waits compressed, so that all of it can be read,
 * and a live alarm or a command's result behind it is seen at once.
 */
export class FrameQueue {
  private readonly blocks: Block[] = [];

  get isEmpty(): boolean {
    return this.blocks.length === 0;
  }

  get isFull(): boolean {
    return this.total("count") >= MAX_FRAMES || this.total("bytes") >= MAX_BYTES;
  }

  get startsWithBacklog(): boolean {
    return this.blocks[0]?.isBacklog ?? false;
  }

  /** 2 while a live event or an answer waits behind backlog, 1 for an alarm in the backlog, and otherwise 0. */
  get priority(): number {
    return Math.max(0, ...this.blocks.map(({ priority }) => priority));
  }

  /** True when this frame completes a block of backlog. */
  add(frame: Received): boolean {
    const { text } = frame;
    const isBacklog = BACKLOG.test(text);
    const block = this.openBlock(isBacklog);
    block.frames.push(frame);
    block.count += 1;
    block.bytes += text.length;
    if (isBacklog && ALARM.test(text)) block.priority = 1;
    if (!isBacklog && this.blocks.length > 1 && EVENT_OR_ANSWER.test(text)) block.priority = 2;
    if (!isBacklog || (block.count < BLOCK.frames && block.bytes < BLOCK.bytes)) return false;
    pack(block);
    return true;
  }

  packAll(): void {
    this.blocks.forEach(pack);
  }

  takeBlock(): Received[] {
    const { frames = [], packed } = this.blocks.shift() ?? {};
    return packed ? unpack(packed) : frames;
  }

  clear(): void {
    this.blocks.length = 0;
  }

  private openBlock(isBacklog: boolean): Block {
    const last = this.blocks.at(-1);
    if (last?.isBacklog === isBacklog && !last.packed) return last;
    const block = { isBacklog, priority: 0, count: 0, bytes: 0, frames: [] };
    this.blocks.push(block);
    return block;
  }

  private total(measure: "count" | "bytes"): number {
    return this.blocks.reduce((sum, block) => sum + block[measure], 0);
  }
}
