import { View } from "react-native";
import { useInks } from "../theme";
import { CORNER, ICON, type Tone } from "../tokens";
import { Pictogram, type PictogramName } from "./pictogram";

type Props = { icon: PictogramName; tone: Tone; size?: number };

export function Roundel({ icon, tone, size = ICON.large }: Props) {
  const { fill, on, ink } = useInks().tones[tone];
  const isSolid = tone === "alarm" || tone === "strong";
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: CORNER.round,
        backgroundColor: fill,
        alignItems: "center",
        justifyContent: "center",
      }}
    >
      <Pictogram name={icon} size={Math.round(size * 0.58)} color={isSolid ? on : ink} />
    </View>
  );
}
