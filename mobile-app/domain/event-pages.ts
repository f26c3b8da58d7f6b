import { type EventPage, isSerious, type RouteInput, type VehicleEvent } from "@vanwarden/contract";

export type EventFilter = RouteInput<"listFleetEvents">["query"];

export function matchesFilter(
  { code, category, occurredAt }: VehicleEvent,
  filter: EventFilter,
): boolean {
  if (filter.include === "serious" && !isSerious(code)) return false;
  const { from = occurredAt, to } = filter;
  return (
    (filter.category ?? category) === category && occurredAt >= from && (!to || occurredAt < to)
  );
}

/** Puts a new event at its place in time. One that is older than all loaded comes with a later page. */
export function withEvent(pages: EventPage[], event: VehicleEvent): EventPage[] {
  if (pages.some(({ items }) => items.some(({ id }) => id === event.id))) return pages;

  const isNewer = ({ occurredAt }: VehicleEvent) => occurredAt > event.occurredAt;
  const target = pages.find(({ items, nextCursor }) => !nextCursor || !items.every(isNewer));
  return pages.map((page) => {
    if (page !== target) return page;
    const newer = page.items.filter(isNewer);
    return { ...page, items: [...newer, event, ...page.items.slice(newer.length)] };
  });
}
