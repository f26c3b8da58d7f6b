import { View, type ViewProps } from "react-native";
import { GAP } from "../tokens";

type Props = ViewProps & { gap?: keyof typeof GAP; grow?: boolean };

const GROW = { flex: 1, minWidth: 0 };

export function Column({ gap = "near", grow, style, ...view }: Props) {
  return <View style={[{ gap: GAP[gap] }, grow && GROW, style]} {...view} />;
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
