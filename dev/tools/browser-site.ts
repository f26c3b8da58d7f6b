import { createServer } from "node:http";
import { fileURLToPath } from "node:url";
import type { BrowserContext } from "@playwright/test";
import type { Session } from "@vanwarden/contract";
import express from "express";
import { finishRequests, listen } from "../../server/src/http/listen";
import { createPushHub } from "../console/push-hub";
import { townRoutes } from "../console/town-routes";
import { runExpo } from "./expo";

const DEV_FOLDER = new URL("..", import.meta.url);
const root = fileURLToPath(new URL("dist", DEV_FOLDER));

/** Builds the dev entry for the browser, as optimised as a release. */
export async function buildBrowserApp(): Promise<void> {
  await runExpo(DEV_FOLDER, ["export", "--platform", "web"]);
}

/** Serves that build on loopback, with what its stand-ins need. */
export async function serveBrowserApp() {
  const pushes = createPushHub();
  const http = createServer(
    express()
      .use(pushes.routes, await townRoutes(), express.static(root, { index: false, maxAge: "1h" }))
      .use((_request, response) => response.sendFile("index.html", { root })),
  );
  const url = `http://127.0.0.1:${await listen(http, "127.0.0.1", 0)}`;

  return {
    url,
    pushSender: pushes.send,
    stop: () => finishRequests(http, 0),

    /** Points a browser at a server, signed in at first if a session is given. */
    async prepare(context: BrowserContext, serverUrl: string, session?: Session) {
      const signIn = session && JSON.stringify({ token: session.token, userId: session.user.id });
      await context.addInitScript(`
        globalThis.vanwarden = ${JSON.stringify({ serverUrl, consoleUrl: url })};
        const signIn = ${JSON.stringify(signIn)};
        if (signIn && location.host && localStorage.length === 0) localStorage["sign-in"] = signIn;
      `);
    },
  };
}
