import { StyleSheet } from "react-native";
import {
  Column,
  GAP,
  ICON,
  Pictogram,
  type PictogramName,
  Row,
  Stripes,
  Tappable,
  type Tone,
  useInks,
  Words,
} from "@/design-system";

export type Status = {
  tone: Tone;
  icon: PictogramName;
  title: string;
  detail: string;
  advice?: string;
  stale?: boolean;
};

/** The headline of a screen, in the colour of what it says. A flush panel clips it. */
export function StatusBand({
  tone,
  icon,
  title,
  detail,
  advice,
  stale,
  onPress,
}: Status & { onPress?(): void }) {
  const { fill, on } = useInks().tones[stale ? "plain" : tone];
  const band = (
    <Column aria-live="polite" style={[sheet.band, { backgroundColor: fill }]}>
      {stale && <Stripes />}
      <Row>
        <Pictogram name={icon} size={ICON.large} color={on} />
        <Column gap="hair" grow>
          <Words as="display" color={on}>
            {title}
          </Words>
          <Words as="mono" color={on}>
            {detail}
          </Words>
        </Column>
        {onPress && <Pictogram name="chevron-right" color={on} />}
      </Row>
      {advice ? (
        <Words as="strong" color={on}>
          {advice}
        </Words>
      ) : null}
    </Column>
  );
  return onPress ? <Tappable onPress={onPress}>{band}</Tappable> : band;
}

const sheet = StyleSheet.create({ band: { padding: GAP.apart } });
