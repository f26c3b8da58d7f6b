import { hash } from "node:crypto";
import {
  type SmallState,
  type SmallStateMessages,
  toSmallState,
  toWholeState,
  type VehicleState,
} from "@vanwarden/contract";
import type { Socket } from "socket.io";

const NOTHING_MEASURED: SmallState = ["", 0, 0, null];
const KEY_LENGTH = 12;

export type KeyedState = { state: VehicleState; key: string; small: SmallState };

/** For each vehicle, the key of the last whole state that went to one socket. */
export type SentKeys = Map<string, string>;

export function withKey(state: VehicleState): KeyedState {
  const rest = JSON.stringify(toWholeState(NOTHING_MEASURED, state));
  const key = hash("sha256", rest, "base64url").slice(0, KEY_LENGTH);
  return { state, key, small: toSmallState(state, key) };
}

/** Sends one state each of some vehicles. A socket without `sentKeys` has not asked for small ones. */
export function sendStates(
  socket: Pick<Socket<SmallStateMessages>, "emit">,
  sentKeys: SentKeys | undefined,
  states: KeyedState[],
): void {
  const together: SmallState[] = [];
  for (const { state, key, small } of states) {
    if (!sentKeys) socket.emit("state:update", state);
    else if (sentKeys.get(state.vehicleId) === key) together.push(small);
    else {
      sentKeys.set(state.vehicleId, key);
      socket.emit("state:update", state, key);
    }
  }
  if (together.length > 0) socket.emit("state:small", together);
}
