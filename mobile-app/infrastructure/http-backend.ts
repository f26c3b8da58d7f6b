import {
  type AnyRouteInput,
  failureSchema,
  ROUTES,
  type RouteName,
  type RouteSpec,
  routePath,
} from "@vanwarden/contract";
import axios, { type AxiosResponse } from "axios";
import { ANSWER_WITHIN_MS, type Backend, type Reply } from "@/domain/ports/backend";
import { RequestError } from "@/domain/request-error";

const DOWNLOAD_WITHIN_MS = 60_000;

const CODE_OF_STATUS: Record<number, RequestError["code"]> = {
  401: "unauthorized",
  403: "not_found",
  404: "not_found",
};

function toRequestError({ status, data }: AxiosResponse): RequestError {
  const failure = failureSchema.safeParse(data).data;
  return new RequestError(failure?.code ?? CODE_OF_STATUS[status] ?? "unavailable", failure);
}

export function createHttpBackend(serverUrl: string): Backend {
  const http = axios.create({ baseURL: serverUrl, validateStatus: null });
  let serverAheadMs = 0;

  /** The header only says that the server was within that second at some time during the call. */
  function learnServerTime({ headers }: AxiosResponse, askedAt: number) {
    const second = Date.parse(headers.date);
    if (second)
      serverAheadMs = Math.min(
        Math.max(serverAheadMs, second - Date.now()),
        second + 1000 - askedAt,
      );
  }

  return {
    now: () => Date.now() + serverAheadMs,
    urlOf: (url) => http.getUri({ url }),

    async call<Name extends RouteName>(name: Name, input: unknown, token?: string) {
      const spec: RouteSpec = ROUTES[name];
      const { id, body, query, idempotencyKey } = input as AnyRouteInput;
      const askedAt = Date.now();
      const response = await http
        .request({
          method: spec.method,
          url: routePath(spec, id),
          params: query,
          data: body,
          headers: { Authorization: token && `Bearer ${token}`, "Idempotency-Key": idempotencyKey },
          timeout: spec.download ? DOWNLOAD_WITHIN_MS : ANSWER_WITHIN_MS,
          responseType: spec.download ? "arraybuffer" : undefined,
        })
        .catch(() => Promise.reject(new RequestError("unreachable")));

      if (response.status >= 300) throw toRequestError(response);
      // A campsite's Wi-Fi login page answers 200 too.
      if (spec.answer && typeof response.data !== "object") throw new RequestError("unreachable");
      learnServerTime(response, askedAt);
      return (spec.download ? new Uint8Array(response.data) : response.data) as Reply<Name>;
    },
  };
}
