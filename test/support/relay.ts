import { onTestFinished } from "vitest";
import { startStandInRelay } from "../../dev/tools/stand-in-relay";

export async function startRelay() {
  const relay = await startStandInRelay();
  onTestFinished(relay.stop);
  return relay;
}
