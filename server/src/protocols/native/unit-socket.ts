import type { ServerFrame } from "@vanwarden/contract";
import type { WebSocket } from "ws";
import type { Clock } from "../../platform/context";
import { type InboundFrame, readFrame } from "./read-frame";

// Past these we stop reading, which slows the unit down and drops nothing.
const MAX_WAITING_FRAMES = 500;
const MAX_WAITING_BYTES = 256 * 1024;
const MAX_UNSENT_BYTES = 256 * 1024;

const CLOSING = {
  stopping: [1001, "The server is stopping."],
  noHello: [1008, "The first frame must be hello."],
  replaced: [4000, "A newer connection replaced this one."],
} as const;

export type Received = { frame: InboundFrame; arrivedMs: number; bytes: number };

/** A unit's WebSocket, with bounded memory in both directions. */
export class UnitSocket {
  private readonly waiting: Received[] = [];
  private waitingBytes = 0;
  private heardSincePing = true;

  constructor(
    private readonly socket: WebSocket,
    clock: Clock,
    onFrame: () => void,
  ) {
    // ws closes the link itself after a broken or oversized frame.
    socket.on("error", () => {});
    socket.on("ping", () => this.dropWhenNotReading());
    socket.on("pong", () => {
      this.heardSincePing = true;
    });
    socket.on("message", (data) => {
      if (!this.isOpen) return;
      const text = data.toString();
      this.waiting.push({ frame: readFrame(text), arrivedMs: clock.now(), bytes: text.length });
      this.waitingBytes += text.length;
      this.heardSincePing = true;
      if (this.isFull) socket.pause();
      onFrame();
    });
  }

  get isOpen(): boolean {
    return this.socket.readyState === this.socket.OPEN;
  }

  private get isFull(): boolean {
    return this.waiting.length >= MAX_WAITING_FRAMES || this.waitingBytes >= MAX_WAITING_BYTES;
  }

  peek(): Received | undefined {
    return this.waiting[0];
  }

  advance(): void {
    this.waitingBytes -= this.waiting.shift()?.bytes ?? 0;
    if (this.socket.isPaused && !this.isFull) this.socket.resume();
  }

  send(frame: ServerFrame): void {
    if (this.isOpen) this.socket.send(JSON.stringify(frame));
    this.dropWhenNotReading();
  }

  /** Ends a link that has not answered the ping before. */
  ping(): void {
    if (this.heardSincePing || this.socket.isPaused) this.socket.ping();
    else this.socket.terminate();
    this.heardSincePing = false;
  }

  close(why: keyof typeof CLOSING): void {
    const [code, reason] = CLOSING[why];
    this.waiting.length = 0;
    this.socket.resume();
    this.socket.close(code, reason);
  }

  private dropWhenNotReading() {
    if (this.socket.bufferedAmount > MAX_UNSENT_BYTES) this.socket.terminate();
  }
}
