import { type AlertChoices, type NotifyLevel, notifyLevelOf } from "@vanwarden/contract";
import type { Viewer } from "../access/vehicle-access";

export type Listener = Pick<Viewer, "since"> & { choices: AlertChoices };

type News = { code: number; occurredMs: number; isRequested?: boolean };

/** How one person hears of an event. Backlog may be from before a guest's time. */
export function levelFor({ since, choices }: Listener, news: News): NotifyLevel {
  if (since && news.occurredMs < Date.parse(since)) return "off";
  return notifyLevelOf(news.code, choices, news.isRequested);
}
