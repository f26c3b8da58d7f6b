import { useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, Path, Pattern, Rect } from "react-native-svg";
import { useColors } from "../theme";

/** Lies behind whatever is stale or unknown. Its parent clips it. */
export function Stripes() {
  const { stripe } = useColors();
  const id = `stripes${useId().replace(/\W/g, "")}`;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { pointerEvents: "none" }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id={id} width={16} height={16} patternUnits="userSpaceOnUse">
            <Path d="M-4 4l8-8M-4 20L20-4M12 20l8-8" stroke={stripe} strokeWidth={5} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}
