import type { InfiniteData, UseInfiniteQueryResult } from "@tanstack/react-query";
import { type ReactElement, useEffect, useMemo, useState } from "react";
import { DayList, type DayListProps } from "@/components/common/day-list";
import { useToday } from "@/composition/use-clock";
import { useRefresh } from "@/composition/use-refresh";
import { PageScroll } from "@/design-system";
import { useCopy } from "@/i18n/use-copy";
import { NotLoaded } from "./not-loaded";

type Props<Item> = Pick<DayListProps<Item>, "timeOf" | "renderItem"> & {
  query: UseInfiniteQueryResult<InfiniteData<{ items: Item[] }>>;
  whenEmpty: ReactElement;
};

/** Shows a paged query as a list of days, and fetches on as it is scrolled. */
export function HistoryList<Item extends { id: string }>({
  query,
  whenEmpty,
  ...rows
}: Props<Item>) {
  const { formats } = useCopy();
  const today = useToday();
  const pull = useRefresh();
  const { data, error, hasNextPage, isFetchNextPageError, isFetching, fetchNextPage } = query;
  const items = useMemo(() => data?.pages.flatMap((page) => page.items), [data]);

  // Asking for a page would cancel a refresh that is under way, and lose what it brings.
  const [wantsMore, setWantsMore] = useState(false);
  useEffect(() => {
    if (!wantsMore || isFetching) return;
    setWantsMore(false);
    if (hasNextPage) void fetchNextPage();
  }, [wantsMore, isFetching, hasNextPage, fetchNextPage]);

  // Below a screen's filters and notices, a small phone has no room for all of it.
  if (!items?.length)
    return <PageScroll pull={pull}>{items ? whenEmpty : <NotLoaded error={error} />}</PageScroll>;
  return (
    <DayList
      // In another time zone, the days start elsewhere.
      key={formats.timeZone}
      {...rows}
      items={items}
      today={today}
      pull={pull}
      more={isFetchNextPageError ? "failed" : hasNextPage ? "loading" : "none"}
      onLoadMore={() => setWantsMore(true)}
    />
  );
}
