import { DAY_MS } from "@vanwarden/contract";
import { OperatorError } from "../../server/src/platform/process/operator-error";
import { readContent } from "../../server/src/protocols/teltonika/codecs";
import { issueTracker } from "../tools/local-server";
import { dialTeltonika } from "../tools/teltonika-link";
import { encodeFrame } from "../tracker/teltonika-frames";
import { REPLAY_IMEI, type RecordedConnection } from "./read-traffic";
import { addReplayVehicle, shiftToRecentPast } from "./replay-vehicle";

const LONGEST_RECORDING_MS = 365 * DAY_MS;

export type ReplayServer = { url: string; teltonikaPort: number };

function recordsIn(body: Buffer) {
  const content = readContent(body);
  return content.kind === "records" ? content.records : [];
}

/** One record from a wrong clock must not push the rest out of the recent past. */
function findShift(bodies: Buffer[]): number {
  const times = bodies.flatMap(recordsIn).map(({ atMs }) => atMs);
  const middle = times.toSorted((a, b) => a - b)[times.length >> 1] ?? 0;
  return shiftToRecentPast(times.filter((atMs) => atMs - middle < LONGEST_RECORDING_MS / 2));
}

/** Changes the times and the checksum, and no other byte. */
function shifted(body: Buffer, shiftMs: number): Buffer {
  const copy = Buffer.from(body);
  for (const { offset, atMs } of recordsIn(body))
    copy.writeBigUInt64BE(BigInt.asUintN(64, BigInt(atMs + shiftMs)), offset);
  return encodeFrame(copy);
}

/** Sends the records to the TCP port as a new Teltonika, with each reconnect and repeat. */
export async function replayTraffic(
  connections: RecordedConnection[],
  server: ReplayServer,
  databaseUrl: string,
) {
  const card = await issueTracker(databaseUrl, { protocol: "teltonika", imei: REPLAY_IMEI });
  const vehicle = await addReplayVehicle(server.url, databaseUrl, card);
  const shiftMs = findShift(connections.flat());

  for (const bodies of connections) {
    const link = await dialTeltonika(server.teltonikaPort, REPLAY_IMEI);
    for (const body of bodies.filter((each) => recordsIn(each).length > 0)) {
      if ((await link.send(shifted(body, shiftMs))) === null)
        throw new OperatorError("The server closed the link before it had acknowledged a frame.");
    }
    link.socket.destroy();
  }
  return { ...(await vehicle.outcome()), shiftMs };
}
