import type { ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";
import { createThemedStyles, useThemedStyles } from "../theme";
import { RADIUS, SPACING } from "../tokens";
import { Stripes } from "./stripes";
import { Tappable } from "./tappable";

type Props = {
  children: ReactNode;
  /** Without padding, for content that reaches the edges. */
  flush?: boolean;
  /** For rows that bring their own height. */
  rows?: boolean;
  stale?: boolean;
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
};

export function Panel({ children, flush, rows, stale, onPress, style }: Props) {
  const styles = useThemedStyles(STYLES);
  const frame = [
    styles.panel,
    !flush && styles.padded,
    rows && styles.rows,
    stale && styles.stale,
    style,
  ];
  const content = (
    <>
      {stale && <Stripes />}
      {children}
    </>
  );
  return onPress ? (
    <Tappable onPress={onPress} style={frame}>
      {content}
    </Tappable>
  ) : (
    <View style={frame}>{content}</View>
  );
}

const STYLES = createThemedStyles((colors) => ({
  panel: { backgroundColor: colors.panel, borderRadius: RADIUS.panel, overflow: "hidden" },
  rows: { paddingVertical: SPACING.sm, gap: 0 },
  stale: {
    outlineWidth: 1,
    outlineOffset: -1,
    outlineStyle: "solid",
    outlineColor: colors.divider,
  },
  padded: { padding: SPACING.lg, gap: SPACING.md },
}));
