import { once } from "node:events";
import { createServer, get } from "node:http";
import { text } from "node:stream/consumers";
import { setTimeout as sleep } from "node:timers/promises";
import { expect, onTestFinished, test } from "vitest";
import { finishRequests, listen } from "../http/listen";
import { createStreamSender, TextStream } from "../http/streams";

const MIB = 1024 * 1024;
const CHUNK = "x".repeat(MIB);
const CHUNKS = 64;

/** Serves far more than a socket's buffers hold, and notes how far each path got. */
async function serve({ heldBytes = 0, failsAt = -1 } = {}) {
  const site = { nowMs: 0, made: {}, released: [], failures: [] };
  const send = createStreamSender({ now: () => site.nowMs });
  async function* chunks(path) {
    try {
      for (site.made[path] = 0; site.made[path] < CHUNKS; site.made[path]++) {
        if (site.made[path] === failsAt) throw new Error("Broken");
        yield CHUNK;
      }
    } finally {
      site.released.push(path);
    }
  }
  const server = createServer(({ url }, response) => {
    send(response, new TextStream(chunks(url), heldBytes)).catch((error) =>
      site.failures.push(error),
    );
  });
  const port = await listen(server, "127.0.0.1", 0);
  onTestFinished(() => finishRequests(server, 0));

  /** Resolves once the server has filled the buffers and waits. */
  async function stall(path) {
    const request = get({ host: "127.0.0.1", port, path }).on("error", () => {});
    const [answer] = await once(request, "response");
    for (let before = -1; before !== site.made[path]; await sleep(100)) before = site.made[path];
    return answer.on("error", () => {});
  }
  return Object.assign(site, { stall });
}

test("a stream is made no faster than it is read, and a pause loses nothing", async () => {
  const site = await serve();
  const answer = await site.stall("/");
  expect(site.made["/"]).toBeLessThan(CHUNKS / 2);
  expect((await text(answer)).length).toBe(CHUNKS * MIB);
});

test("a reader that hangs up is let go at once, and one that stalls after 30 seconds", async () => {
  const site = await serve();
  const [gone, stalled] = await Promise.all([site.stall("/gone"), site.stall("/stalled")]);
  gone.destroy();
  await expect.poll(() => site.released).toEqual(["/gone"]);
  site.nowMs += 30_001;
  await expect.poll(() => site.released).toEqual(["/gone", "/stalled"]);
  await expect(text(stalled)).rejects.toThrow();
});

test("when memory runs short, the reader that has stalled longest makes room", async () => {
  const site = await serve({ heldBytes: 50 * MIB });
  for (const path of ["/first", "/second", "/third"]) {
    await site.stall(path);
    site.nowMs += 1000;
  }
  expect(site.released).toEqual(["/first"]);
});

test("a stream that breaks off doesn't look complete", async () => {
  const site = await serve({ failsAt: CHUNKS - 1 });
  await expect(text(await site.stall("/"))).rejects.toThrow();
  expect(site.failures).toEqual([new Error("Broken")]);
});
