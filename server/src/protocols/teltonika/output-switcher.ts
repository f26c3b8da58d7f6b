import type { SwitchOutcome } from "../../units/unit-port";
import { OUTPUT_IOS } from "./io-ids";

const REPLY_WITHIN_MS = 20_000;
const MAX_OVERDUE = 8;

/** Output 1, 2 or 3 goes on for `holdS`, or else off. */
type Switch = { number: number; holdS?: number };

/** `on_for_good`: it went on, but says that it has no hold time. */
type Answer = SwitchOutcome | "on_for_good";

type OpenSwitch = Switch & { isSent: boolean; finish(answer: Answer): void };

/** "Off" goes without a time, after which the device would switch back on. */
function toCommand({ number, holdS }: Switch): string {
  const forOutputs = (value: number) => OUTPUT_IOS.map((_, n) => (n + 1 === number ? value : "?"));
  if (holdS === undefined) return `setdigout ${forOutputs(0).join("")}`;
  const times = forOutputs(Math.max(1, Math.ceil(holdS)));
  return `setdigout ${forOutputs(1).join("")} ${times.join(" ")}`;
}

function confirms(reply: string, { number, holdS }: Switch): boolean {
  const state = holdS === undefined ? "0|OFF" : "1|ON";
  const pattern = new RegExp(`DOUT${number}: ?(Already set to )?(${state})\\b`, "i");
  return pattern.test(reply) && !/queued/i.test(reply);
}

function confirmationIn(reply: string, { number, holdS }: Switch): Answer {
  const says = (words: string) =>
    holdS !== undefined && new RegExp(`DOUT${number}: ?${words}`, "i").test(reply);
  if (says("Already set")) return "on_already";
  return says("(1|ON) Timeout: ?INFINITY") ? "on_for_good" : "confirmed";
}

/** Switches one tracker's outputs. Replies carry no id, so one command is open at a time. */
export class OutputSwitcher {
  private open: OpenSwitch | null = null;
  /** Sent and given up on. Their replies may still come, and refuse nothing that was sent since. */
  private overdue: Switch[] = [];
  private isHeld = true;
  private hasEnded = false;

  constructor(private readonly send: (command: string) => void) {}

  async request(wanted: Switch): Promise<SwitchOutcome> {
    const answer = await this.ask(wanted);
    if (answer !== "on_for_good") return answer;
    await this.ask({ number: wanted.number });
    return "refused";
  }

  private ask(wanted: Switch): Promise<Answer> {
    if (this.hasEnded) return Promise.resolve("unanswered");
    return new Promise((resolve) => {
      const timer = setTimeout(() => this.giveUp(), REPLY_WITHIN_MS);
      const finish = (answer: Answer) => {
        clearTimeout(timer);
        this.open = null;
        resolve(answer);
      };
      this.open = { ...wanted, isSent: false, finish };
      if (!this.isHeld) this.release();
    });
  }

  /** A device that waits for an acknowledgement would take a command's first bytes for it. */
  hold(): void {
    this.isHeld = true;
  }

  release(): void {
    this.isHeld = false;
    if (!this.open || this.open.isSent) return;
    this.open.isSent = true;
    this.send(toCommand(this.open));
  }

  onReply(reply: string): void {
    const sent = this.open?.isSent ? this.open : null;
    const late = this.overdue.findIndex((earlier) => confirms(reply, earlier));
    if (sent && confirms(reply, sent)) sent.finish(confirmationIn(reply, sent));
    else if (late < 0) sent?.finish("refused");
    else this.overdue.splice(0, late + 1);
  }

  end(): void {
    this.hasEnded = true;
    this.giveUp();
  }

  private giveUp() {
    if (this.open?.isSent) this.overdue = [...this.overdue, this.open].slice(-MAX_OVERDUE);
    this.open?.finish("unanswered");
  }
}
