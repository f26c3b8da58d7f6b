import type { Socket } from "node:net";
import { setImmediate } from "node:timers/promises";
import { isInRanges } from "../../platform/address-ranges";
import type { Clock } from "../../platform/context";
import type { Warn } from "../../platform/process/rare-warnings";
import type { InstalledTracker } from "../../units/tracker-registry";
import type {
  SwitchOutcome,
  TrackerChannel,
  TrackerPort,
  TrackerSession,
} from "../../units/unit-port";
import type { OutputSwitch } from "../../watch/tracker/equipment";
import { encodeCommand, readContent } from "./codecs";
import { FrameReader, type Message, uint32 } from "./frames";
import { interpret } from "./interpret";
import { OutputSwitcher } from "./output-switcher";
import type { StoringTurns } from "./storing-turns";
import type { Wiring } from "./wiring";

const HANDSHAKE_WITHIN_MS = 10_000;
const REST_OF_FRAME_WITHIN_MS = 60_000;
const MAX_UNSENT_BYTES = 4096;
// A device waits for each acknowledgement, so only a flood brings this much at once.
const FLOOD_BYTES = 4096;
const [REFUSED, ACCEPTED] = [Buffer.of(0), Buffer.of(1)];

export type Gateway = {
  port: TrackerPort;
  clock: Clock;
  inTurn: StoringTurns;
  warn: Warn;
  findTracker(imei: string): Promise<InstalledTracker | undefined>;
};

/** The conversation with one tracker. It reads on only once a frame is stored, which bounds memory. */
export class TrackerConnection implements TrackerChannel {
  /** What it claims to be, from its handshake on. */
  imei: string | undefined;
  /** Resolves once the link is closed and nothing is under way. */
  readonly finished: Promise<void>;
  private readonly address: string;
  /** The one being handled, and any that came meanwhile. */
  private readonly chunks: Buffer[] = [];
  private readonly reader = new FrameReader();
  private readonly switcher = new OutputSwitcher((text) => this.send(encodeCommand(text)));
  private readonly handshakeTimer = setTimeout(() => this.close(), HANDSHAKE_WITHIN_MS);
  private tracker: { serial: string; wiring: Wiring } | undefined;
  private session: TrackerSession | undefined;
  private handling: Promise<void> | undefined;
  private isStopping = false;

  constructor(
    private readonly gateway: Gateway,
    private readonly socket: Socket,
    private readonly onHandshake: () => void,
  ) {
    this.address = socket.remoteAddress ?? "";
    // Whatever has failed, the device dials again and resends what was not acknowledged.
    const close = () => this.close();
    let reading = Promise.resolve();
    for (const event of ["error", "timeout", "close"]) socket.on(event, close);
    // Not the socket's async iterator, which costs a tenth of the record rate.
    socket.on("data", (chunk) => {
      if (this.chunks.push(chunk) > 1) socket.pause();
      else reading = this.readChunks().catch(close);
    });
    socket.on("end", () => reading.then(close));
    this.finished = new Promise((resolve) => socket.on("close", () => resolve(reading)));
  }

  async switchOutput(change: OutputSwitch): Promise<SwitchOutcome> {
    const number = this.tracker?.wiring.outputs[change.output];
    if (!number) return "refused";
    return this.switcher.request({ number, holdS: change.on ? change.holdS : undefined });
  }

  onReplaced(): void {
    this.close();
  }

  /** Its wiring or its address ranges may have changed. */
  async reload(): Promise<void> {
    if (this.imei && !(await this.identify(this.imei).catch(() => null))) this.close();
  }

  /** Finishes the frame under way, and leaves the rest for the device to send again. */
  async stop(): Promise<void> {
    this.isStopping = true;
    this.session?.end();
    await this.handling?.catch(() => {});
    this.close();
  }

  close(): void {
    this.isStopping = true;
    clearTimeout(this.handshakeTimer);
    this.session?.end();
    this.switcher.end();
    this.socket.destroy();
  }

  private async readChunks() {
    const { socket, chunks, reader, switcher } = this;
    for (let chunk = chunks[0]; chunk; chunk = chunks[0]) {
      switcher.hold();
      for (const message of reader.read(chunk)) {
        if (this.isStopping) return;
        this.handling = this.handle(message);
        await this.handling;
      }
      socket.setTimeout(reader.isMidMessage ? REST_OF_FRAME_WITHIN_MS : 0);
      if (chunk.length > FLOOD_BYTES) await setImmediate();
      chunks.shift();
    }
    if (!reader.isMidMessage && socket.readableLength === 0) switcher.release();
    socket.resume();
  }

  private async handle(message: Message) {
    if (message.kind === "handshake") return this.greet(message.imei);
    if (message.kind === "frame") return this.takeFrame(message.body);
    if (this.session) this.warn(`A tracker's frame is broken: ${message.reason}.`);
    else this.send(REFUSED);
    this.close();
  }

  private async identify(imei: string) {
    const { gateway, address } = this;
    const found = await gateway.findTracker(imei);
    if (found && isInRanges(address, found.allowedFrom)) {
      this.tracker = { serial: found.serial, wiring: found.wiring as Wiring };
      return this.tracker;
    }
    const reason = found ? "its address is not in its ranges" : "its IMEI is not registered";
    gateway.warn({ imei, address }, `A tracker was refused: ${reason}.`);
    return null;
  }

  private async greet(imei: string) {
    this.imei = imei;
    this.onHandshake();
    clearTimeout(this.handshakeTimer);
    const tracker = await this.identify(imei);
    if (!tracker) this.send(REFUSED);
    if (!tracker || this.isStopping) return this.close();

    this.session = this.gateway.port.connectTracker(tracker.serial, this);
    await this.session.begin();
    this.send(ACCEPTED);
  }

  private async takeFrame(body: Buffer) {
    const { gateway, session, tracker } = this;
    if (!session || !tracker) return;
    const content = readContent(body);
    if (content.kind === "reply") return this.switcher.onReply(content.text);
    if (content.kind === "other") return this.warn("A tracker uses a codec that can't be read.");

    const { count, records } = content;
    const [{ wiring }, arrivedMs] = [tracker, gateway.clock.now()];
    // They are acknowledged all the same, or the device would resend them for ever.
    if (records.length < count) this.warn("A tracker sent a malformed record, which is left out.");
    await gateway.inTurn({ records, wiring, arrivedMs }, async () => {
      if (this.isStopping) return;
      await session.store(records.map((record) => interpret(record, wiring, arrivedMs)));
      this.send(uint32(count));
    });
  }

  private send(bytes: Buffer) {
    if (this.socket.writable) this.socket.write(bytes);
    if (this.socket.writableLength > MAX_UNSENT_BYTES) this.close();
  }

  private warn(message: string) {
    this.gateway.warn({ serial: this.tracker?.serial ?? "" }, message);
  }
}
