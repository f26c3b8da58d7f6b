import { View } from "react-native";
import { useColors } from "../theme";
import { ICON_SIZE, RADIUS, type Tone } from "../tokens";
import { Icon, type IconName } from "./icon";

type Props = { icon: IconName; tone: Tone; size?: number };

export function IconBadge({ icon, tone, size = ICON_SIZE.large }: Props) {
  const { fill, on, accent } = useColors().tones[tone];
  const isSolid = tone === "alarm" || tone === "strong";
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: RADIUS.round,
        backgroundColor: fill,
        alignItems: "center",
        justifyContent: "center",
      }}
    >
      <Icon name={icon} size={Math.round(size * 0.58)} color={isSolid ? on : accent} />
    </View>
  );
}
