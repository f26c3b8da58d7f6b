import { Text, type TextProps } from "react-native";
import { useInks } from "../theme";
import { TYPE } from "../tokens";

type Props = TextProps & {
  as?: keyof typeof TYPE;
  color?: string;
  muted?: boolean;
  centered?: boolean;
  grow?: boolean;
};

export function Words({ as = "body", color, muted, centered, grow, style, ...text }: Props) {
  const inks = useInks();
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[
        TYPE[as],
        { color: color ?? (muted ? inks.muted : inks.text) },
        grow ? { flex: 1 } : { flexShrink: 1 },
        centered && { textAlign: "center" },
        style,
      ]}
      {...text}
    />
  );
}
