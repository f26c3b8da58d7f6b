import { LANGUAGES, type Language, languageOfTag } from "@vanwarden/contract";
import { type RequestHandler, Router } from "express";
import type { Context } from "../platform/context";
import { fingerprint } from "../platform/crypto";
import { createFairQueue } from "../platform/fair-queue";
import { networkOf } from "../platform/http/network";
import { createFailureLog } from "../platform/process/failure-log";
import { PAGE_STYLE } from "./page-style";
import { inBoth, REFRESH_EVERY_S, WORDS, type Wording } from "./page-words";
import { THEFT_PATH } from "./theft-store";

type ReadContent = (secret: string, language: Language, now: number) => Promise<string | null>;

const HEADERS = {
  "Content-Security-Policy": [
    "default-src 'none'",
    `style-src 'sha256-${fingerprint(PAGE_STYLE).toString("base64")}'`,
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ].join("; "),
  "X-Frame-Options": "DENY",
  "X-Robots-Tag": "noindex, nofollow, noarchive",
};

function page(language: Language, content: string, refreshes: boolean): string {
  return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex, nofollow, noarchive">
<meta name="referrer" content="no-referrer">
${refreshes ? `<meta http-equiv="refresh" content="${REFRESH_EVERY_S}">` : ""}
<title>Vanwarden</title>
<style>${PAGE_STYLE}</style>
</head>
<body><main>${content}</main></body>
</html>`;
}

/** The page for the police. Its path is the secret, so no request is ever logged. */
export function createTheftEndpoint(
  { clock, log }: Pick<Context, "clock" | "log">,
  readContent: ReadContent,
): Router {
  const inTurn = createFairQueue(1);
  const failures = createFailureLog(log, "show a theft link's page");

  const show: RequestHandler<{ secret: string }> = async (request, response) => {
    const language = languageOfTag(request.acceptsLanguages(...LANGUAGES) || "");
    // It may have been typed off, or have taken along the full stop of a sentence.
    const secret = request.params.secret.toLowerCase().replace(/[\s.,)>]/g, "");
    const send = (status: number, content: string) =>
      void response
        .status(status)
        .set(HEADERS)
        .send(page(language, content, status !== 404));
    const message = (title: Wording, advice: Wording) =>
      `<section><h1>${inBoth(title, language)}</h1><p>${inBoth(advice, language)}</p></section>`;

    try {
      const content = await inTurn(networkOf(request.ip), () =>
        readContent(secret, language, clock.now()),
      );
      failures.succeeded();
      if (content) send(200, content);
      else send(404, message(WORDS.gone, WORDS.goneAdvice));
    } catch (err) {
      // This page refreshes too, so that a screen that is left open recovers.
      failures.failed(err);
      send(503, message(WORDS.failed, WORDS.refreshes));
    }
  };
  return Router().get(`${THEFT_PATH}/:secret`, show);
}
