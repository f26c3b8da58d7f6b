import { memo } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";
import { useColors } from "../theme";
import { TYPOGRAPHY } from "../tokens";

type Props = TextProps & {
  variant?: keyof typeof TYPOGRAPHY;
  color?: string;
  muted?: boolean;
  centered?: boolean;
  grow?: boolean;
};

export const AppText = memo(function AppText({
  variant = "body",
  color,
  muted,
  centered,
  grow,
  style,
  ...text
}: Props) {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[
        styles[variant],
        { color: color ?? (muted ? colors.muted : colors.text) },
        grow ? styles.grows : styles.shrinks,
        centered && styles.centered,
        style,
      ]}
      {...text}
    />
  );
});

const styles = StyleSheet.create({
  ...TYPOGRAPHY,
  grows: { flex: 1 },
  shrinks: { flexShrink: 1 },
  centered: { textAlign: "center" },
});
