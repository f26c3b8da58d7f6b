import type {
  DownloadRoute,
  RouteAnswer,
  RouteInput,
  RouteName,
  RouteWith,
} from "@vanwarden/contract";

export type Caller = { userId: string; sessionId: string };

export type Download = { filename: string; chunks: AsyncIterable<string> | Iterable<string> };

type Call<Name extends RouteName> = RouteInput<Name> & {
  address: string;
} & (Name extends RouteWith<{ open: true }> ? unknown : Caller);

type Answer<Name extends RouteName> = Name extends DownloadRoute ? Download : RouteAnswer<Name>;

export type Handlers<Names extends RouteName = RouteName> = {
  [Name in Names]: (call: Call<Name>) => Promise<Answer<Name>>;
};
