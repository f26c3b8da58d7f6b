import PQueue from "p-queue";
import { Refusal } from "./http/refusal";

const MAX_WAITING_PER_PARTY = 1000;

/** For costly requests. Each party has one at a time in the shared line, so none can crowd out another. */
export function createFairQueue(concurrency: number) {
  const shared = new PQueue({ concurrency });
  const lines = new Map<string, PQueue>();

  return async function inTurn<Result>(party: string, work: () => Promise<Result>) {
    const line =
      lines.get(party) ?? new PQueue({ concurrency: 1 }).on("idle", () => lines.delete(party));
    lines.set(party, line);
    if (line.size >= MAX_WAITING_PER_PARTY) {
      throw new Refusal("rate_limited", "Too many requests at once.", { retryAfterS: 10 });
    }
    return line.add(() => shared.add(work));
  };
}
