import { io } from "socket.io-client";
import { onTestFinished } from "vitest";

export async function openPhone(url, token, smallStates) {
  const socket = io(url, {
    auth: { token, smallStates },
    transports: ["websocket"],
    forceNew: true,
    reconnectionDelay: 100,
    reconnectionDelayMax: 300,
  });
  onTestFinished(() => void socket.disconnect());
  const heard = [];
  socket.onAny((name, message) => heard.push({ name, message }));
  await new Promise((resolve, reject) => socket.on("connect", resolve).on("connect_error", reject));
  return {
    socket,
    heard,
    all: (name) => heard.filter((each) => each.name === name).map(({ message }) => message),
  };
}
