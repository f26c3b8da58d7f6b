import type {
  DownloadRoute,
  Permission,
  RouteAnswer,
  RouteInput,
  RouteName,
  RouteWith,
} from "@vanwarden/contract";
import type { Download } from "../platform/http/create-api";
import type { EncodedJson } from "../platform/http/send-json";
import type { TextStream } from "../platform/http/streams";
import type { Caller } from "./sessions";
import type { Access, VisibleVehicle } from "./vehicle-access";

/** What the access check has found that the caller may see. */
type Visible<Name extends RouteName> =
  Name extends RouteWith<{ needs: Permission }>
    ? RouteInput<Name> extends { id: string }
      ? { vehicle: VisibleVehicle }
      : { vehicles: Access[] }
    : unknown;

export type Call<Name extends RouteName> = RouteInput<Name> & {
  address: string;
} & (Name extends RouteWith<{ open: true }> ? unknown : Caller & Visible<Name>);

type Answer<Name extends RouteName> = Name extends DownloadRoute
  ? Download
  : RouteAnswer<Name> | EncodedJson | TextStream;

export type Handlers<Names extends RouteName = RouteName> = {
  [Name in Names]: (call: Call<Name>) => Promise<Answer<Name>>;
};
