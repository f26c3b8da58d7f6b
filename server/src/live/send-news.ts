import type { VehicleState } from "@vanwarden/contract";
import { asSeenBy, commandSeenBy, eventSeenBy, stateSeenBy } from "../access/as-seen-by";
import type { VehicleMessage } from "../access/topics";
import type { Viewer } from "../access/vehicle-access";
import type { PhoneSockets } from "./phone-sockets";
import type { News } from "./read-news";
import { type KeyedState, withKey } from "./send-states";

export function sendToViewers(phones: PhoneSockets, { audiences }: News, states: VehicleState[]) {
  const byUser = new Map<string, KeyedState[]>();
  for (const state of states) {
    const untrimmed = withKey(state);
    for (const viewer of audiences.get(state.vehicleId) ?? []) {
      if (!phones.isConnected(viewer.userId)) continue;
      const seen = stateSeenBy(state, viewer);
      const theirs = byUser.get(viewer.userId) ?? [];
      theirs.push(seen === state ? untrimmed : withKey(seen));
      byUser.set(viewer.userId, theirs);
    }
  }
  for (const [userId, theirs] of byUser) phones.sendStates(userId, theirs);
}

function sendMessage(phones: PhoneSockets, news: News, message: VehicleMessage, viewer: Viewer) {
  const [kind, vehicleId, subject] = message;
  const { userId } = viewer;
  const to = phones.of([userId]);
  if (kind === "command") to.emit("command:update", commandSeenBy(subject, viewer));
  if (kind === "settings" && news.choicesOf)
    to.emit("settings:update", { ...subject, ...news.choicesOf({ vehicleId, userId }) });

  const event = kind === "event" && news.events.get(subject);
  if (event) for (const seen of eventSeenBy(event, viewer)) to.emit("event:new", seen);

  const isOfVehicle =
    kind === "vehicle" || (kind === "access_changed" && subject.userId === userId);
  const vehicle = isOfVehicle && news.vehicles.get(vehicleId);
  if (vehicle) to.emit("vehicle:update", asSeenBy(vehicle, viewer));
}

/** The news was read after every message was committed, so no state is older than a result behind it. */
export function sendNews(phones: PhoneSockets, news: News, messages: VehicleMessage[]): void {
  for (const message of messages) {
    const [kind, vehicleId, subject] = message;
    const state = kind === "state" && news.states.get(vehicleId);
    if (state) sendToViewers(phones, news, [state]);
    if (kind === "access_ended") {
      if (subject.command) phones.of([subject.userId]).emit("command:update", subject.command);
      phones.sendRemoval(subject.userId, vehicleId);
    }
    for (const viewer of news.audiences.get(vehicleId) ?? [])
      if (phones.isConnected(viewer.userId)) sendMessage(phones, news, message, viewer);
    // These are the newest anyway, so once is enough.
    if (kind === "state") news.states.delete(vehicleId);
    if (kind === "vehicle") news.vehicles.delete(vehicleId);
  }
}
