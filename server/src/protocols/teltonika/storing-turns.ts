import { MINUTE_MS } from "@vanwarden/contract";
import PQueue from "p-queue";
import type { DeviceRecord } from "./codecs";
import { DETECTORS } from "./io-ids";
import type { Wiring } from "./wiring";

const RECORDS_WITHOUT_TURN = 4;
const FRAMES_STORED_AT_ONCE = 16;
const RECENT_MS = 2 * MINUTE_MS;

type Frame = { records: DeviceRecord[]; wiring: Wiring; arrivedMs: number };

export type StoringTurns = (frame: Frame, store: () => Promise<void>) => Promise<void>;

function priorityOf({ records, wiring, arrivedMs }: Frame): number {
  const contacts = [...DETECTORS, ...wiring.zones, wiring.gasAlarm];
  const priorities = records.map(({ atMs, cause }) => {
    const mayAlarm = contacts.some((contact) => contact?.io === cause);
    return (arrivedMs - atMs < RECENT_MS ? 2 : 0) + (mayAlarm ? 1 : 0);
  });
  return Math.max(...priorities);
}

/**
 * Long frames are stored a few at a time, so that no alarm waits behind other trackers' backlog.
 * Among them, the recent go first, and then those that a contact caused.
 */
export function createStoringTurns(): StoringTurns {
  const turns = new PQueue({ concurrency: FRAMES_STORED_AT_ONCE });
  return (frame, store) =>
    frame.records.length <= RECORDS_WITHOUT_TURN
      ? store()
      : turns.add(store, { priority: priorityOf(frame) });
}
