import { Text, type TextProps } from "react-native";
import { useColors } from "../theme";
import { TYPOGRAPHY } from "../tokens";

type Props = TextProps & {
  variant?: keyof typeof TYPOGRAPHY;
  color?: string;
  muted?: boolean;
  centered?: boolean;
  grow?: boolean;
};

export function AppText({ variant = "body", color, muted, centered, grow, style, ...text }: Props) {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[
        TYPOGRAPHY[variant],
        { color: color ?? (muted ? colors.muted : colors.text) },
        grow ? { flex: 1 } : { flexShrink: 1 },
        centered && { textAlign: "center" },
        style,
      ]}
      {...text}
    />
  );
}
