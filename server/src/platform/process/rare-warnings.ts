import { MINUTE_MS } from "@vanwarden/contract";
import type { Context } from "../context";

const PERIOD_MS = 10 * MINUTE_MS;
const MAX_PER_PERIOD = 100;

export type Warn = (about: Record<string, string>, message: string) => void;

/** For what others can cause at will. In each period, a warning is logged once for each subject. */
export function createRareWarnings({ clock, log }: Pick<Context, "clock" | "log">): Warn {
  const subjectsByMessage = new Map<string, Set<string>>();
  let periodStartMs = 0;

  return (about, message) => {
    if (Math.abs(clock.now() - periodStartMs) > PERIOD_MS) {
      periodStartMs = clock.now();
      subjectsByMessage.clear();
    }
    const subjects = subjectsByMessage.get(message) ?? new Set();
    const subject = JSON.stringify(about);
    if (subjects.has(subject) || subjects.size >= MAX_PER_PERIOD) return;
    subjectsByMessage.set(message, subjects.add(subject));
    log.warn(about, message);
  };
}
