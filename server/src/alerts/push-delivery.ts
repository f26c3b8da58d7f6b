import type { Context } from "../platform/context";
import { type Job, startJob } from "../platform/jobs";
import { claimPushes, settlePushes } from "./push-outbox";
import { MAX_PUSHES_PER_SEND, type Push, type PushSender } from "./push-sender";

const CHECK_EVERY_MS = 500;
// Routine pushes get only some of the slots, so a slow relay always has room for an alarm.
const SENDS_AT_ONCE = { urgent: 32, routine: 4 };

export function startPushDelivery(context: Context, send: PushSender): Job {
  const { log } = context;
  const underWay = new Set<Promise<void>>();

  async function deliver(pushes: Push[]) {
    const outcomes = await send(pushes).catch((err) => {
      log.warn({ err }, "Could not send pushes; will try again.");
      return [];
    });
    await settlePushes(context, pushes, outcomes);
    if (pushes.length === MAX_PUSHES_PER_SEND) job.wake();
  }

  async function sendDue(kind: keyof typeof SENDS_AT_ONCE) {
    if (underWay.size >= SENDS_AT_ONCE[kind]) return false;
    const pushes = await claimPushes(context, kind === "urgent");
    if (pushes.length === 0) return false;

    const delivery = deliver(pushes)
      .catch((err) => log.warn({ err }, "Could not record sent pushes; they may go again."))
      .finally(() => underWay.delete(delivery));
    underWay.add(delivery);
    return pushes.length === MAX_PUSHES_PER_SEND;
  }

  const job = startJob(
    log,
    "fetch due pushes",
    CHECK_EVERY_MS,
    async () => (await sendDue("urgent")) || sendDue("routine"),
  );

  return {
    wake: job.wake,
    async stop() {
      await job.stop();
      await Promise.all(underWay);
    },
  };
}
