import Svg, { Path } from "react-native-svg";
import { SIZE, useColors } from "@/design-system";

export function BrandMark() {
  const { tones } = useColors();
  return (
    <Svg width={SIZE.tile} height={SIZE.tile} viewBox="0 0 100 100">
      <Path
        fill={tones.safe.accent}
        fillRule="evenodd"
        d="M50 3l40 14v31c0 23-16 41-40 49C26 89 10 71 10 48V17zM28 32a4 4 0 0 0-4 4v23a3 3 0 0 0 3 3h3a6.5 6.5 0 0 0 13 0h14a6.5 6.5 0 0 0 13 0h4a3 3 0 0 0 3-3v-7l-8-11a4.5 4.5 0 0 0 0-9zM31 40h18v9H31zM57 44h9l5 7H57z"
      />
    </Svg>
  );
}
