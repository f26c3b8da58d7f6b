import type { ReactNode, Ref } from "react";
import { RefreshControl, ScrollView, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useInks } from "../theme";
import { GAP, SIZE } from "../tokens";

const CONTENT = { flexGrow: 1, gap: GAP.near, paddingBottom: GAP.apart };

/** A screen's frame: clear of the system's bars, and a readable column in a wide window. */
export function Page({ children, aboveTabs }: { children: ReactNode; aboveTabs?: boolean }) {
  const insets = useSafeAreaInsets();
  const { page } = useInks();
  return (
    <View
      style={{
        flex: 1,
        alignItems: "center",
        backgroundColor: page,
        paddingTop: insets.top + GAP.near,
        paddingBottom: aboveTabs ? 0 : insets.bottom,
        paddingLeft: insets.left + GAP.apart,
        paddingRight: insets.right + GAP.apart,
      }}
    >
      <View role="main" style={{ flex: 1, width: "100%", maxWidth: SIZE.column, gap: GAP.near }}>
        {children}
      </View>
    </View>
  );
}

export type PullToRefresh = { refreshing: boolean; onRefresh(): void };

type ScrollerProps = { children: ReactNode; pull?: PullToRefresh; ref?: Ref<ScrollView> };

export function Scroller({ children, pull, ref }: ScrollerProps) {
  const { muted } = useInks();
  return (
    <ScrollView
      ref={ref}
      tabIndex={0}
      contentContainerStyle={CONTENT}
      showsVerticalScrollIndicator={false}
      refreshControl={pull && <RefreshControl tintColor={muted} {...pull} />}
    >
      {children}
    </ScrollView>
  );
}

export function FormScroller({ children }: { children: ReactNode }) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={SIZE.tile}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={[CONTENT, { gap: GAP.apart }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
