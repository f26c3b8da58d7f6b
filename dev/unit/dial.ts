import { UNIT_LINK_PATH } from "@vanwarden/contract";
import { WebSocket } from "ws";
import type { UnitCard } from "../../server/src/units/registry";

export function dial(serverUrl: string, { serial, key }: Omit<UnitCard, "pin">): WebSocket {
  return new WebSocket(new URL(UNIT_LINK_PATH, serverUrl), { auth: `${serial}:${key}` });
}
