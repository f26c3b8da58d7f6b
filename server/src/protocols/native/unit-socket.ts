import type { ServerFrame } from "@vanwarden/contract";
import type { WebSocket } from "ws";
import type { Clock } from "../../platform/context";
import type { BacklogTurns } from "./backlog-turns";
import { FrameQueue, type Received } from "./frame-queue";

const QUIET_MS = 100;
const MAX_UNSENT_BYTES = 256 * 1024;

export const CLOSING = {
  stopping: [1001, "The server is stopping."],
  noHello: [1008, "The first frame must be hello."],
  replaced: [4000, "A newer connection replaced this one."],
} as const;

/** A unit's WebSocket, with bounded memory in both directions. */
export class UnitSocket {
  readonly waiting = new FrameQueue();
  private awaitsTurn = false;
  private quietTimer: NodeJS.Timeout | undefined;
  private heardSincePing = true;

  constructor(
    private readonly socket: WebSocket,
    private readonly turns: BacklogTurns,
    clock: Clock,
    onFrame: (text: string) => void,
  ) {
    // ws closes the link itself after a broken or oversized frame.
    socket.on("error", () => {});
    socket.on("ping", () => this.dropWhenNotReading());
    socket.on("pong", () => {
      this.heardSincePing = true;
    });
    socket.on("message", (data) => {
      if (!this.isOpen) return;
      this.heardSincePing = true;
      const frame = { text: data.toString(), arrivedMs: clock.now() };
      if (this.waiting.add(frame)) void this.letOthersRead();
      if (this.waiting.startsWithBacklog || this.awaitsTurn) this.packWhenQuiet();
      this.throttle();
      onFrame(frame.text);
    });
  }

  get isOpen(): boolean {
    return this.socket.readyState === this.socket.OPEN;
  }

  takeBlock(): Received[] {
    const frames = this.waiting.takeBlock();
    this.throttle();
    return frames;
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
    this.waiting.clear();
    this.socket.resume();
    this.socket.close(code, reason);
  }

  /** Not reading slows the unit down, and drops nothing. */
  private throttle() {
    if (this.awaitsTurn || this.waiting.isFull) this.socket.pause();
    else if (this.socket.isPaused) this.socket.resume();
  }

  private packWhenQuiet() {
    this.quietTimer ??= setTimeout(() => {
      this.quietTimer = undefined;
      this.waiting.packAll();
    }, QUIET_MS);
    this.quietTimer.refresh();
  }

  private async letOthersRead() {
    if (this.awaitsTurn) return;
    this.awaitsTurn = true;
    await this.turns.toRead();
    this.awaitsTurn = false;
    this.throttle();
  }

  private dropWhenNotReading() {
    if (this.socket.bufferedAmount > MAX_UNSENT_BYTES) this.socket.terminate();
  }
}
