import { readFile } from "node:fs/promises";
import { decode } from "whatwg-encoding";
import { reasonOf } from "../../server/src/platform/database/errors";
import { OperatorError } from "../../server/src/platform/process/operator-error";
import { FrameReader } from "../../server/src/protocols/teltonika/frames";
import { encodeHandshake } from "../tracker/teltonika-frames";

export const REPLAY_IMEI = "350000000000006";

// The time of arrival, which may be left out, and then the bytes.
const LINE = /^(?:.*\d:\d\d\S*\s+)?((?:[\da-f]{2}\s*)+)$/i;
const HANDSHAKE = /^000f(3\d){15}/i;

/** The bodies of the frames that came on one connection. */
export type RecordedConnection = Buffer[];

/** Reads what a Teltonika sent, as a line of hex for each message. A handshake starts a connection. */
export async function readTraffic(file: string): Promise<RecordedConnection[]> {
  const bytes = await readFile(file).catch((error) => {
    throw new OperatorError(`${file} can't be read: ${reasonOf(error)}`);
  });
  const connections: RecordedConnection[] = [[]];
  // A recording may begin in the middle of a connection.
  let reader = new FrameReader();
  reader.read(encodeHandshake(REPLAY_IMEI)).next();

  for (const [index, line] of decode(bytes, "UTF-8")
    .split(/\r\n?|\n/)
    .entries()) {
    if (/^\s*(#|$)/.test(line)) continue;
    const hex = LINE.exec(line.trim())?.[1]?.replace(/\s/g, "");
    if (!hex) throw new OperatorError(`Line ${index + 1} must be a time and whole bytes in hex.`);
    if (HANDSHAKE.test(hex)) reader = new FrameReader();

    for (const message of reader.read(Buffer.from(hex, "hex"))) {
      if (message.kind === "handshake") connections.push([]);
      else if (message.kind === "frame") connections.at(-1)?.push(message.body);
      else throw new OperatorError(`Line ${index + 1} has a broken frame: ${message.reason}.`);
    }
  }
  if (reader.isMidMessage) throw new OperatorError(`${file} ends in the middle of a frame.`);
  if (connections.flat().length === 0) throw new OperatorError(`${file} has no frame.`);
  return connections.filter((frames) => frames.length > 0);
}
