import { connect } from "node:net";
import { createServerReader, encodeHandshake } from "../tracker/teltonika-frames";

/** One connection to the Teltonika port on loopback, for scripts that say each byte themselves. */
export async function dialTeltonika(port: number, imei: string, localAddress?: string) {
  const socket = connect({ host: "127.0.0.1", port, localAddress, noDelay: true });
  const read = createServerReader();
  const awaited: ((answer: number | null) => void)[] = [];
  const commands: string[] = [];

  // Every error is followed by the close.
  socket.on("error", () => {});
  socket.on("data", (chunk) => {
    for (const message of read(chunk)) {
      if (message.kind === "command") commands.push(message.text);
      else awaited.shift()?.(message.kind === "ack" ? message.count : Number(message.isAccepted));
    }
  });
  const closed = new Promise((resolve) => socket.on("close", resolve)).then(() => {
    for (const resolve of awaited.splice(0)) resolve(null);
  });

  /** Resolves with the count that the server acknowledges, or with null if it closes the link. */
  function send(bytes: Buffer): Promise<number | null> {
    if (socket.destroyed) return Promise.resolve(null);
    socket.write(bytes);
    return new Promise((resolve) => awaited.push(resolve));
  }

  return { socket, commands, closed, send, isAccepted: (await send(encodeHandshake(imei))) === 1 };
}
