import {
  type AnyRouteInput,
  ROUTES,
  type RouteAnswer,
  type RouteInput,
  type RouteName,
  routePath,
} from "@vanwarden/contract";

export type ApiClient = ReturnType<typeof apiClient>;

/** The phone API for scripts. `attempt` hands a refusal back, and `call` throws it. */
export function apiClient(serverUrl: string, token?: string) {
  async function attempt(name: RouteName, input: AnyRouteInput = {}, headers = {}) {
    const { id, body, query = {}, idempotencyKey } = input;
    const url = new URL(routePath(ROUTES[name], id), serverUrl);
    for (const [key, value] of Object.entries(query)) {
      if (value !== undefined) url.searchParams.set(key, String(value));
    }
    const response = await fetch(url, {
      method: ROUTES[name].method.toUpperCase(),
      body: JSON.stringify(body),
      headers: {
        "Content-Type": "application/json",
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(idempotencyKey && { "Idempotency-Key": idempotencyKey }),
        ...headers,
      },
    });
    const isJson = response.headers.get("Content-Type")?.includes("json");
    const answer: unknown = await (isJson ? response.json() : response.text());
    return { status: response.status, headers: response.headers, body: answer };
  }

  async function call<Name extends RouteName>(name: Name, input?: RouteInput<Name>, headers = {}) {
    const { status, body } = await attempt(name, input as AnyRouteInput, headers);
    if (status >= 300) throw new Error(`${name} answered ${status}: ${JSON.stringify(body)}`);
    return body as RouteAnswer<Name>;
  }

  return { attempt, call };
}

export async function registerAccount(
  serverUrl: string,
  body: RouteInput<"register">["body"],
  headers = {},
) {
  const session = await apiClient(serverUrl).call("register", { body }, headers);
  return { ...session, ...apiClient(serverUrl, session.token) };
}
