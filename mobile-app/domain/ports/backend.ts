import type { DownloadRoute, RouteAnswer, RouteInput, RouteName } from "@vanwarden/contract";

export const ANSWER_WITHIN_MS = 12_000;

export type Reply<Name extends RouteName> = Name extends DownloadRoute
  ? Uint8Array
  : RouteAnswer<Name>;

export type Backend = {
  /** Tries once, and fails with a RequestError. */
  call<Name extends RouteName>(
    name: Name,
    input: RouteInput<Name>,
    token?: string,
  ): Promise<Reply<Name>>;
  /** The time on the server's clock, so that a phone set wrong can't show stale data as live. */
  now(): number;
  /** The full address of a page on the server. */
  urlOf(path: string): string;
};
