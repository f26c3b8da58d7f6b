import type { Context } from "../platform/context";
import { type Job, startJob } from "../platform/jobs";
import { createFailureLog } from "../platform/process/failure-log";
import { claimPushes, type Room, settlePushes } from "./push-outbox";
import { MAX_PUSHES_PER_SEND, type Push, type PushSender } from "./push-sender";
import { createSendWindow } from "./send-window";

const CHECK_EVERY_MS = 500;
// New alarms may overfill the window, so that they needn't wait for an answer about lesser pushes.
const WINDOWS_WITH_ALARMS = 1.5;

export function startPushDelivery(context: Context, send: PushSender): Job {
  const { log } = context;
  const sending = createFailureLog(log, "send pushes");
  const recording = createFailureLog(log, "record which pushes were sent");
  const window = createSendWindow();
  const underWay = new Map<Promise<void>, Push[]>();
  let moreMayWait = false;

  const idsInHand = () => [...underWay.values()].flat().map(({ id }) => id);

  async function deliver(pushes: Push[], inFlight: number) {
    // A duration, which a clock that is set meanwhile must not change.
    const startedMs = performance.now();
    const outcomes = (await send(pushes).catch(sending.failed)) ?? [];
    if (outcomes.length > 0) sending.succeeded();
    const tookMs = performance.now() - startedMs;
    window.adjust({ inFlight, tookMs, sentAny: outcomes.includes("sent") });
    await settlePushes(context, pushes, outcomes);
  }

  function roomBeside(inFlight: number): Room {
    const withAlarms = Math.ceil(window.size() * WINDOWS_WITH_ALARMS);
    return {
      forAny: window.size() - inFlight,
      inAll: Math.min(withAlarms - inFlight, MAX_PUSHES_PER_SEND),
    };
  }

  async function sendDue() {
    const inHand = idsInHand();
    const room = roomBeside(inHand.length);
    moreMayWait = true;
    if (room.inAll <= 0) return;

    const pushes = await claimPushes(context, room, inHand);
    moreMayWait = pushes.length >= room.forAny;
    if (pushes.length + inHand.length === 0) window.reset();
    if (pushes.length === 0) return;

    const delivery = deliver(pushes, idsInHand().length + pushes.length)
      .then(recording.succeeded, recording.failed)
      .finally(() => {
        underWay.delete(delivery);
        if (moreMayWait) job.wake();
      });
    underWay.set(delivery, pushes);
  }

  const job = startJob(log, "fetch due pushes", CHECK_EVERY_MS, sendDue);

  return {
    wake: job.wake,
    async stop() {
      await job.stop();
      await Promise.all(underWay.keys());
    },
  };
}
