import type { Server as HttpServer } from "node:http";
import type { LiveMessages, SmallStateMessages } from "@vanwarden/contract";
import { Server, type Socket } from "socket.io";
import { type Caller, identify } from "../access/sessions";
import type { Context } from "../platform/context";
import { type KeyedState, type SentKeys, sendStates } from "./send-states";

export const PHONE_SOCKET_PATH = "/socket.io/";

// Well above the largest burst, which is one state for each vehicle of a large fleet.
const MAX_UNSENT_BYTES = 8 * 1024 * 1024;

type Nothing = Record<string, never>;
type Messages = Omit<LiveMessages, "state:update"> & SmallStateMessages;
type PhoneSocket = Socket<Nothing, Messages, Nothing, Caller & { sentKeys?: SentKeys }>;

export type PhoneSockets = ReturnType<typeof openPhoneSockets>;

/** Unlike a disconnect, this makes the phone reconnect by itself, and then refetch. */
function hangUp({ conn }: PhoneSocket) {
  conn.close(true);
}

function hangUpWhenNotReading(socket: PhoneSocket) {
  let unsentBytes = 0;
  socket.conn.on("flush", () => {
    unsentBytes = 0;
  });
  socket.conn.on("packetCreate", ({ data }: { data?: string }) => {
    unsentBytes += data?.length ?? 0;
    if (unsentBytes > MAX_UNSENT_BYTES) hangUp(socket);
  });
}

export function openPhoneSockets(context: Context, http: HttpServer, browserOrigins: string[]) {
  const io = new Server<Nothing, Messages, Nothing, PhoneSocket["data"]>(http, {
    path: PHONE_SOCKET_PATH,
    serveClient: false,
    destroyUpgrade: false,
    maxHttpBufferSize: 4096,
    connectTimeout: 10_000,
    // A phone learns within 20 seconds that what it shows is no longer live.
    pingInterval: 10_000,
    pingTimeout: 10_000,
    cors: { origin: browserOrigins },
  });
  let live = false;

  io.use(async (socket, next) => {
    try {
      const { token, smallStates } = socket.handshake.auth;
      const caller = typeof token === "string" ? await identify(context, token) : null;
      if (!caller) return next(new Error("unauthorized"));
      if (!live) return hangUp(socket);
      socket.data = { ...caller, sentKeys: smallStates === true ? new Map() : undefined };
      next();
    } catch {
      hangUp(socket);
    }
  });

  io.on("connection", (socket) => {
    void socket.join([socket.data.userId, socket.data.sessionId]);
    hangUpWhenNotReading(socket);
    // A sign-out between the check above and the join would have gone unheard.
    identify(context, socket.data.token).then(
      (caller) => caller ?? socket.disconnect(true),
      () => hangUp(socket),
    );
  });

  const hangUpAll = () => io.sockets.sockets.forEach(hangUp);
  const socketsOf = (userId: string) =>
    [...(io.sockets.adapter.rooms.get(userId) ?? [])].flatMap(
      (id) => io.sockets.sockets.get(id) ?? [],
    );

  return {
    hangUpAll,
    isConnected: (userId: string) => io.sockets.adapter.rooms.has(userId),
    hasAny: () => io.sockets.sockets.size > 0,
    of: (userIds: string[]) => io.to(userIds),
    sendStates(userId: string, states: KeyedState[]) {
      for (const socket of socketsOf(userId)) sendStates(socket, socket.data.sentKeys, states);
    },
    sendRemoval(userId: string, vehicleId: string) {
      for (const socket of socketsOf(userId)) {
        socket.data.sentKeys?.delete(vehicleId);
        socket.emit("vehicle:removed", { vehicleId });
      }
    },
    signOut: (sessionId: string) => io.in(sessionId).disconnectSockets(true),
    /** A connected phone believes that it is up to date, so none stays while changes may be missed. */
    setLive(isLive: boolean) {
      live = isLive;
      if (!live) hangUpAll();
    },
    close() {
      live = false;
      io.engine.close();
    },
  };
}
