import type { ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";
import { themedSheets, useSheet } from "../theme";
import { CORNER, GAP } from "../tokens";
import { Stripes } from "./stripes";
import { Tappable } from "./tappable";

type Props = {
  children: ReactNode;
  /** Without padding, for content that reaches the edges. */
  flush?: boolean;
  /** For lines that bring their own height. */
  lines?: boolean;
  stale?: boolean;
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
};

export function Panel({ children, flush, lines, stale, onPress, style }: Props) {
  const sheet = useSheet(SHEETS);
  const frame = [
    sheet.panel,
    !flush && sheet.padded,
    lines && sheet.lines,
    stale && sheet.stale,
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

const SHEETS = themedSheets((inks) => ({
  panel: { backgroundColor: inks.panel, borderRadius: CORNER.panel, overflow: "hidden" },
  lines: { paddingVertical: GAP.tight, gap: 0 },
  stale: { outlineWidth: 1, outlineOffset: -1, outlineStyle: "solid", outlineColor: inks.rule },
  padded: { padding: GAP.apart, gap: GAP.near },
}));
