import { FlashList, type FlashListRef } from "@shopify/flash-list";
import type { InfiniteData, UseInfiniteQueryResult } from "@tanstack/react-query";
import { MINUTE_MS } from "@vanwarden/contract";
import { type ReactElement, useEffect, useLayoutEffect, useMemo, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useNow } from "@/composition/use-clock";
import { useRefresh } from "@/composition/use-refresh";
import { ActionButton, GroupHeading, SIZE, SPACING, Spinner } from "@/design-system";
import { startOfDay } from "@/domain/days";
import { describeDay } from "@/i18n/phrases";
import { useCopy } from "@/i18n/use-copy";
import { NotLoaded } from "@/screens/parts/not-loaded";

type Props<Item> = {
  query: UseInfiniteQueryResult<InfiniteData<{ items: Item[] }>>;
  timeOf(item: Item): string;
  renderItem(item: Item): ReactElement;
  whenEmpty: ReactElement;
};

/** An endless list of the past, under a heading for each day. */
export function DayList<Item extends { id: string }>({
  query,
  timeOf,
  renderItem,
  whenEmpty,
}: Props<Item>) {
  const copy = useCopy();
  const now = useNow(MINUTE_MS) - 1;
  const pull = useRefresh();
  const { data, error, hasNextPage, isFetchNextPageError, isFetching, fetchNextPage } = query;

  // Asking for a page would cancel a refresh that is under way, and lose what it brings.
  const [wantsMore, setWantsMore] = useState(false);
  const loadMore = () => setWantsMore(true);
  useEffect(() => {
    if (!wantsMore || isFetching) return;
    setWantsMore(false);
    if (hasNextPage) void fetchNextPage();
  }, [wantsMore, isFetching, hasNextPage, fetchNextPage]);

  // The list keeps its place when a row is added above, which at the very top would hide that row.
  const list = useRef<FlashListRef<Item | number>>(null);
  const isAtTop = useRef(true);
  const newestId = data?.pages[0]?.items[0]?.id;
  useLayoutEffect(() => {
    if (newestId && isAtTop.current) requestAnimationFrame(() => list.current?.scrollToTop());
  }, [newestId]);

  const rows = useMemo(() => {
    const items = data?.pages.flatMap((page) => page.items) ?? [];
    const days = items.map((item) => startOfDay(Date.parse(timeOf(item))));
    return items.flatMap((item, index) =>
      days[index] === days[index - 1] ? [item] : [Number(days[index]), item],
    );
  }, [data, timeOf]);

  if (!data) return <NotLoaded error={error} />;
  if (rows.length === 0) return whenEmpty;
  return (
    <FlashList
      ref={list}
      data={rows}
      keyExtractor={(row) => (typeof row === "number" ? String(row) : row.id)}
      getItemType={(row) => typeof row}
      renderItem={({ item: row }) => (
        <View style={styles.row}>
          {typeof row === "number" ? (
            <GroupHeading title={describeDay(copy, row, now)} />
          ) : (
            renderItem(row)
          )}
        </View>
      )}
      onScroll={({ nativeEvent }) => {
        isAtTop.current = nativeEvent.contentOffset.y < SIZE.target;
      }}
      showsVerticalScrollIndicator={false}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onEndReached={loadMore}
      onEndReachedThreshold={1}
      ListFooterComponent={
        <View style={styles.footer}>
          {isFetchNextPageError && (
            <ActionButton tone="plain" label={copy.t("common.retry")} onPress={loadMore} />
          )}
          {hasNextPage && !isFetchNextPageError && <Spinner />}
        </View>
      }
      {...pull}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: SPACING.sm },
  footer: { alignItems: "center", padding: SPACING.md },
});
