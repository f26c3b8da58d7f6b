import { asSeenBy, eventSeenBy, type StoredVehicle, stateSeenBy } from "../access/as-seen-by";
import type { VehicleMessage } from "../access/topics";
import { readAudiences } from "../access/vehicle-access";
import { readChoices } from "../alerts/alert-choices";
import { readEventsByIds } from "../events/read-events";
import type { Context } from "../platform/context";
import { readStatesByIds } from "../state/read-state";
import type { PhoneSockets } from "./phone-sockets";

const MESSAGES_PER_ROUND = 500;
const MAX_WAITING = 50_000;

/** What is read by its id is the newest anyway, so it is sent at the first message that names it. */
function withoutRepeats(messages: VehicleMessage[]): VehicleMessage[] {
  const named = { state: new Set<string>(), vehicle: new Set<string>() };
  return messages.filter(
    ([kind, id]) =>
      (kind !== "state" && kind !== "vehicle") || (!named[kind].has(id) && named[kind].add(id)),
  );
}

async function load<Item>(
  ids: string[],
  read: (ids: string[]) => Promise<Item[]>,
  idOf: (item: Item) => string,
) {
  const items = ids.length > 0 ? await read(ids) : [];
  const byId = new Map(items.map((item) => [idOf(item), item]));
  return (id: string, emit: (item: Item) => void) => {
    const item = byId.get(id);
    if (item) emit(item);
  };
}

/** Passes vehicles' messages on to the phones that are connected to this process, in their order. */
export function createPhoneFeed(
  { db, clock, log }: Context,
  phones: PhoneSockets,
  readVehicles: (ids: string[]) => Promise<StoredVehicle[]>,
) {
  const waiting: VehicleMessage[] = [];
  let sending = false;

  async function address(messages: VehicleMessage[]) {
    const audiences = await readAudiences(
      db,
      messages.map(([, vehicleId]) => vehicleId),
      clock.now(),
    );
    return messages.flatMap((message) => {
      const [kind, vehicleId, subject] = message;
      const viewers = (audiences.get(vehicleId) ?? []).filter(
        ({ userId }) => kind !== "access_changed" || userId === subject.userId,
      );
      const audience = kind === "access_ended" ? [subject] : viewers;
      const userIds = audience.map(({ userId }) => userId).filter(phones.isConnected);
      // socket.io would take no room for all rooms.
      return userIds.length > 0 ? { message, viewers, userIds } : [];
    });
  }

  async function send(messages: VehicleMessage[]) {
    const deliveries = await address(withoutRepeats(messages));
    const idsOf = (wanted: "state" | "event" | "vehicle" | "access_changed") =>
      deliveries.flatMap(({ message: [kind, vehicleId, subject] }) => {
        if (kind !== wanted) return [];
        return kind === "event" ? subject : vehicleId;
      });

    const choosers = deliveries.flatMap(({ message: [kind, vehicleId], userIds }) =>
      kind === "settings" ? userIds.map((userId) => ({ vehicleId, userId })) : [],
    );

    // Read after every message here was committed, so a state is never older than a result behind it.
    const [withState, withEvent, withVehicle, choicesOf] = await Promise.all([
      load(idsOf("state"), readStatesByIds.bind(null, db), ({ vehicleId }) => vehicleId),
      load(idsOf("event"), readEventsByIds.bind(null, db), ({ id }) => id),
      load([...idsOf("vehicle"), ...idsOf("access_changed")], readVehicles, ({ id }) => id),
      readChoices(db, choosers),
    ]);

    for (const { message, viewers, userIds } of deliveries) {
      const [kind, vehicleId, subject] = message;
      const to = phones.of(userIds);
      if (kind === "access_ended" && subject.command) to.emit("command:update", subject.command);
      if (kind === "command") to.emit("command:update", subject);
      else if (kind === "settings")
        for (const userId of userIds)
          phones
            .of([userId])
            .emit("settings:update", { ...subject, ...choicesOf({ vehicleId, userId }) });
      else if (kind === "access_ended") to.emit("vehicle:removed", { vehicleId });
      else if (kind === "event")
        withEvent(subject, (event) => {
          for (const viewer of viewers)
            for (const seen of eventSeenBy(event, viewer))
              phones.of([viewer.userId]).emit("event:new", seen);
        });
      else if (kind === "state")
        withState(vehicleId, (state) => {
          if (!state.alarmCause) to.emit("state:update", state);
          else
            for (const viewer of viewers)
              phones.of([viewer.userId]).emit("state:update", stateSeenBy(state, viewer));
        });
      else
        withVehicle(vehicleId, (vehicle) => {
          for (const viewer of viewers)
            phones.of([viewer.userId]).emit("vehicle:update", asSeenBy(vehicle, viewer));
        });
    }
  }

  async function drain() {
    try {
      while (waiting.length > 0) {
        if (waiting.length > MAX_WAITING) throw new Error("The feed fell behind.");
        await send(waiting.splice(0, MESSAGES_PER_ROUND));
      }
    } catch (err) {
      log.warn({ err }, "Could not update phones; they will reconnect and refetch.");
      waiting.length = 0;
      phones.hangUpAll();
    }
    sending = false;
  }

  return (message: VehicleMessage) => {
    if (!phones.hasAny()) return;
    waiting.push(message);
    if (!sending) queueMicrotask(drain);
    sending = true;
  };
}
