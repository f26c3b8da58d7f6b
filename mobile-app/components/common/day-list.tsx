import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useLayoutEffect, useMemo, useRef } from "react";
import { StyleSheet, View } from "react-native";
import {
  ActionButton,
  GroupHeading,
  type PullToRefresh,
  SIZE,
  SPACING,
  Spinner,
} from "@/design-system";
import { startOfDay } from "@/domain/days";
import { describeDay } from "@/i18n/phrases";
import { useCopy } from "@/i18n/use-copy";

export type DayListProps<Item> = {
  items: Item[];
  today: number;
  /** Whether older items follow. */
  more: "none" | "loading" | "failed";
  pull: PullToRefresh;
  timeOf(item: Item): string;
  renderItem(item: Item): ReactElement;
  onLoadMore(): void;
};

/** An endless list of the past, under a heading for each day. */
export function DayList<Item extends { id: string }>(props: DayListProps<Item>) {
  const { items, today, more, pull, timeOf, renderItem, onLoadMore } = props;
  const copy = useCopy();

  // The list keeps its place when a row is added above, which at the very top would hide that row.
  const list = useRef<FlashListRef<Item | number>>(null);
  const isAtTop = useRef(true);
  const newestId = items[0]?.id;
  useLayoutEffect(() => {
    if (newestId && isAtTop.current) requestAnimationFrame(() => list.current?.scrollToTop());
  }, [newestId]);

  const rows = useMemo(() => {
    const days = items.map((item) => startOfDay(Date.parse(timeOf(item))));
    return items.flatMap((item, index) =>
      days[index] === days[index - 1] ? [item] : [Number(days[index]), item],
    );
  }, [items, timeOf]);
  return (
    <FlashList
      ref={list}
      data={rows}
      keyExtractor={(row) => (typeof row === "number" ? String(row) : row.id)}
      getItemType={(row) => typeof row}
      renderItem={({ item: row }) => (
        <View style={styles.row}>
          {typeof row === "number" ? (
            <GroupHeading title={describeDay(copy, row, today)} />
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
      onEndReached={onLoadMore}
      onEndReachedThreshold={1}
      ListFooterComponent={
        <View style={styles.footer}>
          {more === "failed" && (
            <ActionButton tone="plain" label={copy.t("common.retry")} onPress={onLoadMore} />
          )}
          {more === "loading" && <Spinner />}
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
