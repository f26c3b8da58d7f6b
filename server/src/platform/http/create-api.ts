import { ROUTES, type RouteName, type RouteSpec, successStatus } from "@vanwarden/contract";
import cors from "cors";
import express, { type Express, type Request, type Router } from "express";
import helmet from "helmet";
import { z } from "zod";
import type { Context } from "../context";
import { createFailureLog } from "../process/failure-log";
import { answerFailure, MAX_BODY_KIB } from "./answer-failure";
import { networkOf } from "./network";
import { notFound, parseInput, Refusal } from "./refusal";
import { sendJson } from "./send-json";
import { createStreamSender, TextStream } from "./streams";

export type Download = { filename: string; text: TextStream };

export type Input = ReturnType<typeof readInput>;

type ApiOptions<Caller> = Pick<Context, "clock" | "log"> & {
  identify(token: string): Promise<Caller | null>;
  /** The caller is null on an open route. */
  handle(route: RouteName, input: Input, caller: Caller | null): Promise<unknown>;
  /** What is served beside the route table, and reads its own bodies. */
  otherEndpoints?: Router[];
  browserOrigins: string[];
  trustProxy: number | string;
};

const idSchema = z.uuid().toLowerCase();
const keyHeaderSchema = z.object({ "idempotency-key": z.string().min(1).max(200).optional() });

function readInput(spec: RouteSpec, request: Request) {
  const id = idSchema.optional().safeParse(request.params.id);
  if (!id.success) throw notFound();
  return {
    id: id.data,
    /** Called after the access check, so that 404 and 403 go before 400. */
    parse: () => ({
      address: networkOf(request.ip),
      body: spec.body && parseInput(spec.body, request.body),
      query: spec.query && parseInput(spec.query, request.query),
      idempotencyKey:
        spec.repeatable && parseInput(keyHeaderSchema, request.headers)["idempotency-key"],
    }),
  };
}

export function createApi<Caller>(options: ApiOptions<Caller>): Express {
  const { clock, log, handle, identify, browserOrigins, trustProxy } = options;
  const api = express().set("trust proxy", trustProxy).set("etag", false);
  const sendStream = createStreamSender(clock);
  const outage = createFailureLog(log, "answer requests");

  async function requireCaller(request: Request): Promise<Caller> {
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? "")?.[1];
    const caller = token ? await identify(token) : null;
    if (!caller) throw new Refusal("unauthorized", "Sign in first.");
    return caller;
  }

  api.use(helmet());
  if (browserOrigins.length > 0) {
    api.use(cors({ origin: browserOrigins, exposedHeaders: ["Date"], maxAge: 600 }));
  }
  api.use((request, response, next) => {
    // Android would keep answers on disk. Phones judge what is stale by this Date, not their own.
    response.set({ "Cache-Control": "no-store", Date: new Date(clock.now()).toUTCString() });
    // The body parser would read all of an oversized body before refusing it.
    const oversized = Number(request.headers["content-length"]) > MAX_BODY_KIB * 1024;
    next(oversized ? Object.assign(new Error("Too large"), { status: 413 }) : undefined);
  });
  if (options.otherEndpoints) api.use(options.otherEndpoints);
  api.use(express.json({ limit: MAX_BODY_KIB * 1024, type: () => true }));

  for (const name of Object.keys(ROUTES) as RouteName[]) {
    const spec: RouteSpec = ROUTES[name];
    api[spec.method](spec.path, async (request, response) => {
      const caller = spec.open ? null : await requireCaller(request);
      const answer = await handle(name, readInput(spec, request), caller);
      outage.succeeded();
      response.status(successStatus(spec));
      if (answer instanceof TextStream) return sendStream(response.type("json"), answer);
      if (spec.answer) return sendJson(response, answer);
      if (!spec.download) return void response.end();

      const { filename, text } = answer as Download;
      await sendStream(response.attachment(filename).type(`${spec.download}; charset=utf-8`), text);
    });
  }

  api.use((_request, _response, next) => next(notFound()));
  return api.use(answerFailure(log, outage.failed));
}
