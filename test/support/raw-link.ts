import { once } from "node:events";
import { toInstant } from "@vanwarden/contract";
import { dial } from "../../dev/unit/dial";
import { FULLY_FITTED } from "../../dev/unit/motor-home";

/** A unit's link with no firmware behind it: the test says every frame. */
export async function openLink(url, card, { clock = Date, fittings = {} } = {}) {
  const socket = dial(url, card);
  const frames = [];
  const closed = new Promise((resolve) => socket.on("close", resolve));
  socket.on("message", (data) => {
    frames.push(JSON.parse(String(data)));
    socket.emit("frame");
  });
  await once(socket, "open");
  socket.on("error", () => {});

  const send = (frame) => socket.send(JSON.stringify(frame));
  async function take(matches) {
    while (!frames.some(matches)) await once(socket, "frame");
    return frames.splice(frames.findIndex(matches), 1)[0];
  }
  const next = (type) => take((frame) => frame.type === type);

  send({ type: "hello", ...FULLY_FITTED, ...fittings });
  const welcome = await next("welcome");
  let seq = welcome.lastSeq;

  function post(report) {
    seq = report.seq ?? seq + 1;
    send({ type: "report", at: toInstant(clock.now()), ...report, seq });
    return seq;
  }
  const answerTo = (sent) => take((frame) => frame.seq >= sent);

  return {
    socket,
    frames,
    closed,
    welcome,
    send,
    next,
    post,
    received: (type) => frames.filter((frame) => frame.type === type),
    /** Resolves with the ack or the refusal. */
    report: (report = {}) => answerTo(post(report)),
    backlog: (reports) =>
      answerTo(reports.map((report) => post({ ...report, backlog: true })).at(-1)),
    async drop() {
      socket.terminate();
      await closed;
    },
  };
}
