import { View, type ViewProps } from "react-native";
import { SPACING } from "../tokens";

type Props = ViewProps & { gap?: keyof typeof SPACING; grow?: boolean };

const GROW = { flex: 1, minWidth: 0 };

export function Column({ gap = "md", grow, style, ...view }: Props) {
  return <View style={[{ gap: SPACING[gap] }, grow && GROW, style]} {...view} />;
}

export function Row({
  wrap,
  stretch,
  style,
  ...column
}: Props & { wrap?: boolean; stretch?: boolean }) {
  return (
    <Column
      style={[
        { flexDirection: "row", alignItems: stretch ? "stretch" : "center" },
        wrap && { flexWrap: "wrap" },
        style,
      ]}
      {...column}
    />
  );
}
