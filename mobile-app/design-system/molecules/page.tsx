import {
  type ComponentRef,
  createContext,
  type ReactNode,
  type Ref,
  useContext,
  useRef,
} from "react";
import { RefreshControl, ScrollView, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useColors } from "../theme";
import { SIZE, SPACING } from "../tokens";

const CONTENT = { flexGrow: 1, gap: SPACING.md, paddingBottom: SPACING.lg };

type PageProps = { children: ReactNode; aboveTabs?: boolean; wide?: boolean };

/** A screen's frame: clear of the system's bars, and a readable column in a wide window. */
export function Page({ children, aboveTabs, wide }: PageProps) {
  const insets = useSafeAreaInsets();
  const { page } = useColors();
  return (
    <View
      style={{
        flex: 1,
        alignItems: "center",
        backgroundColor: page,
        paddingTop: insets.top + SPACING.md,
        paddingBottom: aboveTabs ? 0 : insets.bottom,
        paddingLeft: insets.left + SPACING.lg,
        paddingRight: insets.right + SPACING.lg,
      }}
    >
      <View
        role="main"
        style={{
          flex: 1,
          width: "100%",
          maxWidth: wide ? SIZE.wide : SIZE.column,
          gap: SPACING.md,
        }}
      >
        {children}
      </View>
    </View>
  );
}

export type PullToRefresh = { refreshing: boolean; onRefresh(): void };

type PageScrollProps = { children: ReactNode; pull?: PullToRefresh; ref?: Ref<ScrollView> };

export function PageScroll({ children, pull, ref }: PageScrollProps) {
  const { muted } = useColors();
  return (
    <ScrollView
      ref={ref}
      tabIndex={0}
      contentContainerStyle={CONTENT}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      refreshControl={pull && <RefreshControl tintColor={muted} {...pull} />}
    >
      {children}
    </ScrollView>
  );
}

const ScrollToEndContext = createContext(() => {});

/** What appears at the foot of a form is scrolled into view, since a small screen ends above it. */
export function FormOutcome({ children }: { children: ReactNode }) {
  const scrollToEnd = useContext(ScrollToEndContext);
  const isShown = useRef(false);

  function showOnce() {
    if (!isShown.current) scrollToEnd();
    isShown.current = true;
  }

  return <View onLayout={showOnce}>{children}</View>;
}

export function FormScroll({ children }: { children: ReactNode }) {
  const scrollView = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  return (
    <KeyboardAwareScrollView
      ref={scrollView}
      bottomOffset={SIZE.tile}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={[CONTENT, { gap: SPACING.lg }]}
    >
      <ScrollToEndContext value={() => scrollView.current?.scrollToEnd()}>
        {children}
      </ScrollToEndContext>
    </KeyboardAwareScrollView>
  );
}
