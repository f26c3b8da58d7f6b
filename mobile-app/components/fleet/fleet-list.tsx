import { FlashList } from "@shopify/flash-list";
import { useCallback, useEffect, useRef, useState } from "react";
import { useRefresh } from "@/composition/use-refresh";
import { Column } from "@/design-system";
import { VehicleCard } from "./vehicle-card";

const SETTLES_AFTER_MS = 1200;
const TOP_STAYS_IN_VIEW = { disabled: true };

const keyOf = (id: string) => id;

/** The order stands still from a touch until shortly after it, so no row jumps under a finger. */
export function FleetList({ ids, onOpen }: { ids: string[]; onOpen(id: string): void }) {
  const pull = useRefresh();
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
    ({ item }: { item: string }) => <VehicleCard id={item} onOpen={onOpen} />,
    [onOpen],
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
