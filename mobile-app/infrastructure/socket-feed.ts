import { createStateListeners } from "@vanwarden/contract";
import { io } from "socket.io-client";
import type { LiveFeed } from "@/domain/ports/live-feed";

const RETRY_AFTER_REFUSAL_MS = 5000;

export function createSocketFeed(serverUrl: string): LiveFeed {
  return (token, { messages, onConnected }) => {
    const socket = io(serverUrl, {
      auth: { token, smallStates: true },
      transports: ["websocket"],
      forceNew: true,
      reconnectionDelay: 500,
    });
    let retry: ReturnType<typeof setTimeout> | undefined;

    // socket.io gives up when the server ends or refuses a connection. A dead token is found out over HTTP.
    function keepTrying() {
      if (!socket.active) retry = setTimeout(() => socket.connect(), RETRY_AFTER_REFUSAL_MS);
    }

    // A new connection begins with whole states, and a refetch.
    const states = createStateListeners(messages["state:update"], () => socket.io.engine.close());
    for (const [name, listener] of Object.entries({ ...messages, ...states }))
      socket.on(name, listener);
    socket.on("connect", () => onConnected(true));
    socket.on("connect_error", keepTrying);
    socket.on("disconnect", () => {
      onConnected(false);
      keepTrying();
    });

    return () => {
      clearTimeout(retry);
      socket.off().disconnect();
    };
  };
}
