import { FlashList } from "@shopify/flash-list";
import {
  type ComponentType,
  createContext,
  type ReactNode,
  useCallback,
  useContext,
  useEffect,
  useRef,
  useState,
} from "react";
import { View } from "react-native";
import { Column, type PullToRefresh, SPACING } from "@/design-system";

const SETTLES_AFTER_MS = 1200;
const TOP_STAYS_IN_VIEW = { disabled: true };
const HALF_GAP = SPACING.md / 2;
const CELL = { flexGrow: 1, paddingHorizontal: HALF_GAP, paddingBottom: SPACING.md };

const keyOf = (id: string) => id;

/** Counts the touches since the list last stood free, and so is 0 while it does. */
const TouchContext = createContext(0);

/** Keeps the height that its card had at the touch, since a line more would push those below away. */
function Cell({ id, children }: { id: string; children: ReactNode }) {
  const touch = useContext(TouchContext);
  const measured = useRef<number>(undefined);
  const [held, setHeld] = useState({ touch, id, height: measured.current });
  if (held.touch !== touch) setHeld({ touch, id, height: touch ? measured.current : undefined });
  return (
    <View
      style={[CELL, held.id === id && { height: held.height }]}
      onLayout={({ nativeEvent }) => {
        measured.current = nativeEvent.layout.height || undefined;
      }}
    >
      {children}
    </View>
  );
}

export type CardProps = { id: string; isDetailed: boolean; onOpen(id: string): void };

type Props = {
  ids: string[];
  columns: number;
  header?: ReactNode;
  isDetailed: boolean;
  pull: PullToRefresh;
  Card: ComponentType<CardProps>;
  onOpen(id: string): void;
};

/** The order stands still from a touch until shortly after it, so no row jumps under a finger. */
export function FleetList({ ids, columns, header, isDetailed, pull, Card, onOpen }: Props) {
  const [frozen, setFrozen] = useState<{ ids: string[]; touch: number } | null>(null);
  const isTouched = useRef(false);
  const unfreezeTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(unfreezeTimer.current), []);

  function freeze(touched: boolean) {
    const isNew = !frozen || (touched && !isTouched.current);
    isTouched.current = touched;
    clearTimeout(unfreezeTimer.current);
    if (isNew) setFrozen({ ids: frozen?.ids ?? ids, touch: (frozen?.touch ?? 0) + 1 });
    if (!touched) unfreezeTimer.current = setTimeout(() => setFrozen(null), SETTLES_AFTER_MS);
  }
  const press = () => freeze(true);
  const release = () => isTouched.current && freeze(false);
  const renderCard = useCallback(
    ({ item }: { item: string }) => (
      <Cell id={item}>
        <Card id={item} isDetailed={isDetailed} onOpen={onOpen} />
      </Cell>
    ),
    [Card, isDetailed, onOpen],
  );

  return (
    <Column
      grow
      style={{ marginHorizontal: -HALF_GAP }}
      onTouchStart={press}
      onTouchEnd={release}
      onTouchCancel={release}
      onPointerDown={press}
      onPointerUp={release}
      onPointerLeave={release}
    >
      <TouchContext value={frozen?.touch ?? 0}>
        <FlashList
          // Otherwise a card keeps the height of the row that it has left.
          key={columns}
          data={frozen?.ids ?? ids}
          numColumns={columns}
          ListHeaderComponent={header ? <View style={CELL}>{header}</View> : null}
          keyExtractor={keyOf}
          renderItem={renderCard}
          onScroll={() => freeze(isTouched.current)}
          maintainVisibleContentPosition={TOP_STAYS_IN_VIEW}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
          {...pull}
        />
      </TouchContext>
    </Column>
  );
}
