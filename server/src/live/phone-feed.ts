import { readEventsByIds } from "../events/read-events";
import type { PhoneNotice } from "../platform/bus/publish";
import type { Context } from "../platform/context";
import { readStatesByIds, readVehiclesByIds } from "../vehicles/read-vehicles";
import type { PhoneSockets } from "./phone-sockets";

const NOTICES_PER_ROUND = 500;
const MAX_WAITING = 50_000;

/** Turns notices into messages for the phones that are connected to this process, in their order. */
export function createPhoneFeed(context: Context, phones: PhoneSockets) {
  const { db, log } = context;
  const waiting: PhoneNotice[] = [];
  let sending = false;

  async function send(notices: PhoneNotice[]) {
    async function load<Item>(
      kind: PhoneNotice[0],
      read: (ids: string[]) => Promise<Item[]>,
      idOf: (item: Item) => string,
    ) {
      const ids = notices.flatMap(([each, , id]) => (each === kind ? [id as string] : []));
      const items = ids.length > 0 ? await read(ids) : [];
      const unsent = new Map(items.map((item) => [idOf(item), item]));
      return (id: string, emit: (item: Item) => void) => {
        const item = unsent.get(id);
        if (item && unsent.delete(id)) emit(item);
      };
    }

    // Read after every notice here was committed, so a state is never older than a result behind it.
    const [withState, withEvent, withVehicle] = await Promise.all([
      load(
        "state",
        (ids) => readStatesByIds(db, ids),
        ({ vehicleId }) => vehicleId,
      ),
      load(
        "event",
        (ids) => readEventsByIds(db, ids),
        ({ id }) => id,
      ),
      load(
        "vehicle",
        (ids) => readVehiclesByIds(context, ids),
        ({ id }) => id,
      ),
    ]);

    for (const [kind, userId, subject] of notices) {
      const account = phones.of(userId);
      if (kind === "command") account.emit("command:update", subject);
      else if (kind === "settings") account.emit("settings:update", subject);
      else if (kind === "removed") account.emit("vehicle:removed", { vehicleId: subject });
      else if (kind === "state") withState(subject, (state) => account.emit("state:update", state));
      else if (kind === "event") withEvent(subject, (event) => account.emit("event:new", event));
      else withVehicle(subject, (vehicle) => account.emit("vehicle:update", vehicle));
    }
  }

  async function drain() {
    try {
      while (waiting.length > 0) {
        if (waiting.length > MAX_WAITING) throw new Error("The feed fell behind.");
        await send(waiting.splice(0, NOTICES_PER_ROUND));
      }
    } catch (err) {
      log.warn({ err }, "Could not update phones; they will reconnect and refetch.");
      waiting.length = 0;
      phones.hangUpAll();
    }
    sending = false;
  }

  return (notice: PhoneNotice) => {
    if (!phones.isConnected(notice[1])) return;
    waiting.push(notice);
    if (!sending) queueMicrotask(drain);
    sending = true;
  };
}
