import { createServer } from "node:http";
import { fileURLToPath } from "node:url";
import type { Page } from "@playwright/test";
import type { Session } from "@vanwarden/contract";
import express from "express";
import { finishRequests, listen } from "../../server/src/platform/http/listen";
import { mapRoutes } from "../console/map-routes";
import { createPushHub } from "../console/push-hub";
import { exportWithExpo } from "./expo";

const DEV_FOLDER = new URL("..", import.meta.url);
const root = fileURLToPath(new URL("dist", DEV_FOLDER));

/** Builds the dev entry for the browser, in production mode. */
export async function buildBrowserApp(...args: string[]): Promise<void> {
  await exportWithExpo(DEV_FOLDER, ["--platform", "web", ...args]);
}

/** Serves that build on loopback, with what its stand-ins need. */
export async function serveBrowserApp() {
  const pushes = createPushHub();
  const http = createServer(
    express()
      .get("/blank", (_request, response) => response.send(""))
      .use(pushes.routes, await mapRoutes(), express.static(root, { index: false, maxAge: "1h" }))
      .use((_request, response) => response.sendFile("index.html", { root })),
  );
  const url = `http://127.0.0.1:${await listen(http, "127.0.0.1", 0)}`;

  return {
    url,
    pushSender: pushes.send,
    stop: () => finishRequests(http, 0),

    /** Wipes the page's storage and points it at a server, signed in if a session is given. */
    async prepare(page: Page, serverUrl: string, session?: Session) {
      if (page.url() !== `${url}/blank`) await page.goto(`${url}/blank`);
      const signIn = session && {
        "sign-in": JSON.stringify({ token: session.token, userId: session.user.id }),
      };
      await page.evaluate(`
        localStorage.clear();
        Object.assign(localStorage, ${JSON.stringify(signIn)});
        Object.assign(sessionStorage, ${JSON.stringify({ serverUrl, consoleUrl: url })});
      `);
    },
  };
}
