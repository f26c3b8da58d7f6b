import { type Response, Router } from "express";
import type { PushSender } from "../../server/src/alerts/push-sender";

/** Stands in for the relay and the platforms: it streams pushes to the browser that holds the token. */
export function createPushHub() {
  const listeners = new Map<Response, unknown>();

  const routes = Router().get("/pushes", (request, response) => {
    response.writeHead(200, {
      "Content-Type": "text/event-stream",
      "Access-Control-Allow-Origin": "*",
    });
    response.flushHeaders();
    listeners.set(response, request.query.token);
    response.on("close", () => listeners.delete(response));
  });

  const send: PushSender = async (pushes) =>
    pushes.map((push) => {
      const browsers = [...listeners].filter(([, token]) => token === push.token);
      for (const [response] of browsers) response.write(`data: ${JSON.stringify(push)}\n\n`);
      // As on a phone, only an urgent push waits for a browser that is away.
      return browsers.length > 0 || push.holdForS === 0 ? "sent" : "failed";
    });

  return { routes, send };
}
