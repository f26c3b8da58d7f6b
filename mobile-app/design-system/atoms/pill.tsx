import { StyleSheet } from "react-native";
import { useInks } from "../theme";
import { CORNER, GAP, ICON, type Tone } from "../tokens";
import { Glyph, type GlyphName } from "./glyph";
import { Row } from "./layout";
import { Words } from "./words";

export function Pill({ icon, label, tone }: { icon: GlyphName; label: string; tone: Tone }) {
  const { fill, on } = useInks().tones[tone];
  return (
    <Row gap="tight" style={[sheet.pill, { backgroundColor: fill }]}>
      <Glyph name={icon} size={ICON.small} color={on} />
      <Words as="control" color={on}>
        {label}
      </Words>
    </Row>
  );
}

const sheet = StyleSheet.create({
  pill: {
    borderRadius: CORNER.round,
    paddingHorizontal: GAP.near,
    paddingVertical: GAP.tight,
    flexShrink: 1,
  },
});
