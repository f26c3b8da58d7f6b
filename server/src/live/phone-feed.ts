import type { VehicleMessage } from "../access/topics";
import { readAudiences } from "../access/vehicle-access";
import type { Context } from "../platform/context";
import { slicesOf } from "../platform/slices";
import { createStateGatherer } from "./gatherer";
import type { PhoneSockets } from "./phone-sockets";
import { type ReadVehicles, readNews } from "./read-news";
import { sendNews, sendToViewers } from "./send-news";

const PER_ROUND = 500;
// So few take the thread for under a millisecond.
const FEW = 16;
const MAX_WAITING = 50_000;

/**
 * Passes vehicles' messages on to the phones that are connected to this process, in their order.
 * Mere measurements are gathered, and take a lane of their own. A vehicle is in one lane at a time,
 * so neither overtakes the other.
 */
export function createPhoneFeed(
  contexts: { urgent: Context; gathered: Context },
  phones: PhoneSockets,
  readVehicles: ReadVehicles,
) {
  const { clock, log } = contexts.urgent;
  const waiting: VehicleMessage[] = [];
  let sending: VehicleMessage[] = [];
  const due = new Set<string>();
  let reading = new Set<string>();

  /** Gives what starts the rounds, unless they are running. */
  function createLane(hasWork: () => boolean, sendRound: () => Promise<void>) {
    let isRunning = false;
    async function drain() {
      while (hasWork()) await sendRound().catch(giveUp);
      isRunning = false;
    }
    return () => {
      if (!isRunning) queueMicrotask(drain);
      isRunning = true;
    };
  }

  function giveUp(err: unknown) {
    log.warn({ err }, "Could not update phones; they will reconnect and refetch.");
    waiting.length = 0;
    due.clear();
    phones.hangUpAll();
  }

  async function onlyWatched({ db }: Context, messages: VehicleMessage[]) {
    const ids = messages.map(([, vehicleId]) => vehicleId);
    const audiences = await readAudiences(db, ids, clock.now());
    return messages.filter(
      ([kind, vehicleId]) =>
        kind === "access_ended" ||
        audiences.get(vehicleId)?.some(({ userId }) => phones.isConnected(userId)),
    );
  }

  async function sendWaiting() {
    if (waiting.length > MAX_WAITING) throw new Error("The feed fell behind.");
    sending = waiting.splice(0, PER_ROUND);
    try {
      const messages = sending.length > FEW ? await onlyWatched(contexts.urgent, sending) : sending;
      sendNews(phones, await readNews(contexts.urgent, readVehicles, messages), messages);
    } finally {
      sending = [];
    }
  }

  async function sendDue() {
    reading = new Set(due);
    due.clear();
    for (const [, id] of [...sending, ...waiting]) if (reading.delete(id)) gatherer.add(id);

    const messages = [...reading].map((id): VehicleMessage => ["state", id]);
    for (const round of slicesOf(messages, PER_ROUND))
      for (const few of slicesOf(await onlyWatched(contexts.gathered, round), FEW)) {
        const news = await readNews(contexts.gathered, readVehicles, few);
        const states = [...news.states.values()].filter(({ vehicleId }) =>
          reading.delete(vehicleId),
        );
        sendToViewers(phones, news, states);
      }
    reading.clear();
  }

  const wakeUrgent = createLane(() => waiting.length > 0, sendWaiting);
  const wakeGathered = createLane(() => due.size > 0, sendDue);
  const gatherer = createStateGatherer(clock, (id) => {
    if (!phones.hasAny()) return;
    due.add(id);
    wakeGathered();
  });

  return {
    onMessage(message: VehicleMessage) {
      if (!phones.hasAny()) return;
      const [, id] = message;
      const wasGathered = [gatherer, due, reading].map((ids) => ids.delete(id)).includes(true);
      if (wasGathered) waiting.push(["state", id]);
      waiting.push(message);
      wakeUrgent();
    },
    onMeasured(vehicleIds: string[]) {
      if (phones.hasAny()) vehicleIds.forEach(gatherer.add);
    },
  };
}
