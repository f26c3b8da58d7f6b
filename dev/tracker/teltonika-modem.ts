import { EventEmitter, once } from "node:events";
import { connect, type Socket } from "node:net";
import {
  createServerReader,
  encodeHandshake,
  encodeRecords,
  encodeReply,
  type SentRecord,
  type ServerMessage,
} from "./teltonika-frames";

const REDIAL_MS = 500;
// Keeps a frame of full records within the device's 1,280 bytes.
const RECORDS_PER_FRAME = 12;

type ModemOptions = {
  port: number;
  imei: string;
  /** Returns the reply, or nothing to stay silent. */
  onCommand(text: string): string | undefined;
};

/** A tracker's side of the TCP link: one frame at a time, newest first, each kept until acknowledged. */
export class TeltonikaModem {
  private socket: Socket | null = null;
  private isAccepted = false;
  private redial: NodeJS.Timeout | undefined;
  private readonly progress = new EventEmitter();
  /** Oldest first. */
  private stored: SentRecord[] = [];
  private unacknowledged: SentRecord[] = [];

  constructor(private readonly options: ModemOptions) {}

  get hasSignal(): boolean {
    return this.socket !== null;
  }

  async settled(): Promise<void> {
    if (!this.isAccepted || this.stored.length + this.unacknowledged.length > 0)
      await once(this.progress, "settled");
  }

  switchOn(): void {
    this.switchOff();
    const read = createServerReader();
    this.socket = connect({ host: "127.0.0.1", port: this.options.port, noDelay: true })
      .on("error", () => {})
      .on("data", (chunk) => {
        for (const message of read(chunk)) this.receive(message);
      })
      .on("close", () => {
        this.isAccepted = false;
        this.redial = setTimeout(() => this.switchOn(), REDIAL_MS);
      });
    this.socket.write(encodeHandshake(this.options.imei));
  }

  switchOff(): void {
    clearTimeout(this.redial);
    this.socket?.removeAllListeners("close").destroy();
    this.socket = null;
    this.isAccepted = false;
    this.store(this.unacknowledged.splice(0));
  }

  store(records: SentRecord[]): void {
    this.stored = this.stored.concat(records).sort((a, b) => a.atMs - b.atMs);
    // A command's reply goes out before the record of what it changed.
    queueMicrotask(() => this.sendStored());
  }

  private sendStored() {
    if (!this.isAccepted || this.unacknowledged.length > 0) return;
    this.unacknowledged = this.stored.splice(-RECORDS_PER_FRAME);
    if (this.unacknowledged.length === 0) this.progress.emit("settled");
    else this.socket?.write(encodeRecords(this.unacknowledged.toReversed()));
  }

  private receive(message: ServerMessage) {
    if (message.kind === "command") {
      const reply = this.options.onCommand(message.text);
      if (reply) this.socket?.write(encodeReply(reply));
      return;
    }
    // A refusal or a wrong count makes it hang up and try again.
    this.isAccepted =
      message.kind === "ack" ? message.count === this.unacknowledged.length : message.isAccepted;
    if (!this.isAccepted) return void this.socket?.destroy();
    this.unacknowledged = [];
    this.sendStored();
  }
}
