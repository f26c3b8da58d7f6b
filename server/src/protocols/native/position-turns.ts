import { createGatherer } from "../../platform/gatherer";

const GATHER_FOR_MS = 20;
// A unit that sends this quickly may be waiting for each acknowledgement.
const IN_A_ROW_MS = 200;
const MORE_THAN_A_POSITION = /"(state|events|backlog|receipt|result|settings_result|hello)"/;

export type PositionTurns = ReturnType<typeof createPositionTurns>;

/** A glance at the text will do, since a mistake costs only a moment. */
export function canWait(text: string, sinceLastFrameMs: number): boolean {
  return sinceLastFrameMs > IN_A_ROW_MS && !MORE_THAN_A_POSITION.test(text);
}

/**
 * On a busy server, mere positions are stored together. A commit for each would keep the threads and
 * the database busy just when an alarm comes.
 */
export function createPositionTurns() {
  return createGatherer<() => void>(GATHER_FOR_MS, (store) => store()).add;
}
