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

/** Switches one tracker's outputs. Replies carry no id, so each output has one command open at most. */
export class OutputSwitcher {
  /** Oldest first. */
  private open: OpenSwitch[] = [];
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
      const timer = setTimeout(() => this.giveUp(asked), REPLY_WITHIN_MS);
      const finish = (answer: Answer) => {
        clearTimeout(timer);
        this.open = this.open.filter((other) => other !== asked);
        resolve(answer);
      };
      const asked: OpenSwitch = { ...wanted, isSent: false, finish };
      this.open.push(asked);
      if (!this.isHeld) this.release();
    });
  }

  /** A device that waits for an acknowledgement would take a command's first bytes for it. */
  hold(): void {
    this.isHeld = true;
  }

  release(): void {
    this.isHeld = false;
    for (const unsent of this.open.filter(({ isSent }) => !isSent)) {
      unsent.isSent = true;
      this.send(toCommand(unsent));
    }
  }

  /** A device answers in order, so a reply that confirms nothing refuses the oldest command. */
  onReply(reply: string): void {
    const sent = this.open.filter(({ isSent }) => isSent);
    const confirmed = sent.find((each) => confirms(reply, each));
    const late = this.overdue.findIndex((earlier) => confirms(reply, earlier));
    if (confirmed) confirmed.finish(confirmationIn(reply, confirmed));
    else if (late < 0) sent[0]?.finish("refused");
    else this.overdue.splice(0, late + 1);
  }

  end(): void {
    this.hasEnded = true;
    for (const each of this.open) this.giveUp(each);
  }

  private giveUp(asked: OpenSwitch) {
    if (asked.isSent) this.overdue = [...this.overdue, asked].slice(-MAX_OVERDUE);
    asked.finish("unanswered");
  }
}
