import { StyleSheet, View, type ViewProps } from "react-native";
import { SPACING } from "../tokens";

type Props = ViewProps & { gap?: keyof typeof SPACING; grow?: boolean };

export function Column({ gap = "md", grow, style, ...view }: Props) {
  return <View style={[{ gap: SPACING[gap] }, grow && styles.grows, style]} {...view} />;
}

export function Row({
  wrap,
  stretch,
  style,
  ...column
}: Props & { wrap?: boolean; stretch?: boolean }) {
  return (
    <Column
      style={[styles.row, !stretch && styles.centered, wrap && styles.wraps, style]}
      {...column}
    />
  );
}

const styles = StyleSheet.create({
  grows: { flex: 1, minWidth: 0 },
  row: { flexDirection: "row" },
  centered: { alignItems: "center" },
  wraps: { flexWrap: "wrap" },
});
