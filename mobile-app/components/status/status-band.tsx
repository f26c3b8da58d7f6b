import { StyleSheet } from "react-native";
import {
  AppText,
  Column,
  ICON_SIZE,
  Icon,
  type IconName,
  Row,
  SPACING,
  Stripes,
  Tappable,
  type Tone,
  useAnnouncement,
  useColors,
} from "@/design-system";

export type Headline = {
  tone: Tone;
  icon: IconName;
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
}: Headline & { onPress?(): void }) {
  const { fill, on } = useColors().tones[stale ? "plain" : tone];
  const spoken = [title, detail, advice].filter(Boolean).join(". ");
  // A countdown or an age that ticks on is no news.
  useAnnouncement(spoken, { trigger: spoken.replace(/[\d:]/g, "") });
  const band = (
    <Column style={[styles.band, { backgroundColor: fill }]}>
      {stale && <Stripes />}
      <Row>
        <Icon name={icon} size={ICON_SIZE.large} color={on} />
        <Column gap="xs" grow>
          <AppText aria-live="polite" variant="display" color={on}>
            {title}
          </AppText>
          <AppText variant="mono" color={on}>
            {detail}
          </AppText>
        </Column>
        {onPress && <Icon name="chevron-right" color={on} />}
      </Row>
      {advice ? (
        <AppText aria-live="polite" variant="strong" color={on}>
          {advice}
        </AppText>
      ) : null}
    </Column>
  );
  return onPress ? <Tappable onPress={onPress}>{band}</Tappable> : band;
}

const styles = StyleSheet.create({ band: { padding: SPACING.lg } });
