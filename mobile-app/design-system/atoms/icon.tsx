import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { useColors } from "../theme";
import { ICON_SIZE } from "../tokens";

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

type Props = { name: IconName; size?: number; color?: string };

export function Icon({ name, size = ICON_SIZE.regular, color }: Props) {
  const { text } = useColors();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={color ?? text} />;
}
