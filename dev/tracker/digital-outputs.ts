import { SECOND_MS } from "@vanwarden/contract";

const SETDIGOUT = /^setdigout ([01?]{1,3})((?: (?:\d+|\?)){0,3})$/;

type Output = { isOn: boolean; flipsAtMs: number | null };

/** An FMC130's three outputs. Its timers run with or without a link. */
export class DigitalOutputs {
  /** As when one of the device's own scenarios controls them. */
  isLocked = false;
  private readonly outputs = Array.from(
    { length: 3 },
    (): Output => ({ isOn: false, flipsAtMs: null }),
  );

  constructor(
    private readonly now: () => number,
    private readonly onChange: (index: number, isOn: boolean) => void,
  ) {}

  /** Obeys a `setdigout`, and returns the reply. */
  obey(command: string): string {
    const [, levels, times = ""] = SETDIGOUT.exec(command) ?? [];
    if (!levels) return "unknown command or invalid format";
    const holdsS = times.trim().split(" ").map(Number);
    return this.outputs
      .map((output, index) => `DOUT${index + 1}:${this.set(output, levels[index], holdsS[index])}`)
      .join(" ");
  }

  /** A hold time ends by flipping the output, so "off" with a time is temporary too. */
  tick(): void {
    for (const output of this.outputs)
      if (output.flipsAtMs !== null && output.flipsAtMs <= this.now()) this.flip(output);
  }

  private set(output: Output, level = "?", holdS?: number): string {
    if (level === "?" || this.isLocked) return "IGNORED";
    // Whether this restarts a real device's timer is not known. Here it doesn't, the harder case.
    if (output.isOn === (level === "1")) return `Already set to ${level}`;
    this.flip(output, holdS);
    return `${level} Timeout:${holdS ? `${holdS}s` : "INFINITY"}`;
  }

  private flip(output: Output, holdS?: number) {
    output.isOn = !output.isOn;
    output.flipsAtMs = holdS ? this.now() + holdS * SECOND_MS : null;
    this.onChange(this.outputs.indexOf(output), output.isOn);
  }
}
