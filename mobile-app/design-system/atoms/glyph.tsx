import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { useInks } from "../theme";
import { ICON } from "../tokens";

export type GlyphName = keyof typeof MaterialCommunityIcons.glyphMap;

type Props = { name: GlyphName; size?: number; color?: string };

export function Glyph({ name, size = ICON.regular, color }: Props) {
  const { text } = useInks();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={color ?? text} />;
}
