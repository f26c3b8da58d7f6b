import { FlashList } from "@shopify/flash-list";
import { type ComponentType, useCallback, useEffect, useRef, useState } from "react";
import { Column, type PullToRefresh } from "@/design-system";

const SETTLES_AFTER_MS = 1200;
const TOP_STAYS_IN_VIEW = { disabled: true };

const keyOf = (id: string) => id;

export type CardProps = { id: string; onOpen(id: string): void };

type Props = {
  ids: string[];
  pull: PullToRefresh;
  Card: ComponentType<CardProps>;
  onOpen(id: string): void;
};

/** The order stands still from a touch until shortly after it, so no row jumps under a finger. */
export function FleetList({ ids, pull, Card, onOpen }: Props) {
  const [frozen, setFrozen] = useState<string[] | null>(null);
  const isTouched = useRef(false);
  const unfreezeTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(unfreezeTimer.current), []);

  function freeze(touched: boolean) {
    isTouched.current = touched;
    clearTimeout(unfreezeTimer.current);
    setFrozen(frozen ?? ids);
    if (!touched) unfreezeTimer.current = setTimeout(() => setFrozen(null), SETTLES_AFTER_MS);
  }
  const press = () => freeze(true);
  const release = () => isTouched.current && freeze(false);
  const renderCard = useCallback(
    ({ item }: { item: string }) => <Card id={item} onOpen={onOpen} />,
    [Card, onOpen],
  );

  return (
    <Column
      grow
      onTouchStart={press}
      onTouchEnd={release}
      onTouchCancel={release}
      onPointerDown={press}
      onPointerUp={release}
      onPointerLeave={release}
    >
      <FlashList
        data={frozen ?? ids}
        keyExtractor={keyOf}
        renderItem={renderCard}
        onScroll={() => freeze(isTouched.current)}
        maintainVisibleContentPosition={TOP_STAYS_IN_VIEW}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        {...pull}
      />
    </Column>
  );
}
