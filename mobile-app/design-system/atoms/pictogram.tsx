import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { useInks } from "../theme";
import { ICON } from "../tokens";

export type PictogramName = keyof typeof MaterialCommunityIcons.glyphMap;

type Props = { name: PictogramName; size?: number; color?: string };

export function Pictogram({ name, size = ICON.regular, color }: Props) {
  const { text } = useInks();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={color ?? text} />;
}
