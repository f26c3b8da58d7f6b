import { StyleSheet } from "react-native";
import { useInks } from "../theme";
import { CORNER, GAP, ICON, type Tone } from "../tokens";
import { Row } from "./layout";
import { Pictogram, type PictogramName } from "./pictogram";
import { Words } from "./words";

export function Pill({ icon, label, tone }: { icon: PictogramName; label: string; tone: Tone }) {
  const { fill, on } = useInks().tones[tone];
  return (
    <Row gap="tight" style={[sheet.pill, { backgroundColor: fill }]}>
      <Pictogram name={icon} size={ICON.small} color={on} />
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
