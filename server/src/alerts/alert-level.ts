import { type AlertChoices, mayKnowOf, type NotifyLevel, notifyLevelOf } from "@vanwarden/contract";
import type { Viewer } from "../access/vehicle-access";

export type Listener = Pick<Viewer, "since" | "role"> & { choices: AlertChoices };

type News = { code: number; occurredMs: number; isRequested?: boolean };

/** How one person hears of an event. Backlog may be from before a guest's time. */
export function levelFor({ since, role, choices }: Listener, news: News): NotifyLevel {
  if (!mayKnowOf(role, news.code)) return "off";
  if (since && news.occurredMs < Date.parse(since)) return "off";
  return notifyLevelOf(news.code, choices, news.isRequested);
}
