import { View } from "react-native";
import { AppText } from "../atoms/app-text";
import { Icon, type IconName } from "../atoms/icon";
import { Column, Row } from "../atoms/layout";
import { Stripes } from "../atoms/stripes";
import { Tappable } from "../atoms/tappable";
import { createThemedStyles, useColors, useThemedStyles } from "../theme";
import { SIZE, SPACING, type Tone } from "../tokens";
import { useAnnouncement } from "../use-announcement";

type Props = {
  icon: IconName;
  label: string;
  tone?: Tone;
  detail?: string;
  /** A figure at the end. With one, even an empty one, the row keeps its height. */
  aside?: string;
  spokenLabel?: string;
  stale?: boolean;
  onPress?(): void;
};

/** One fact in a flush panel. Only trouble is coloured, and announced. */
export function StatusRow({
  icon,
  label,
  tone = "plain",
  detail,
  aside,
  spokenLabel,
  stale,
  onPress,
}: Props) {
  const styles = useThemedStyles(STYLES);
  const { tones, muted } = useColors();
  const isTrouble = tone === "caution" || tone === "alarm";
  const { fill, on } = tones[isTrouble ? tone : "plain"];
  const faint = isTrouble ? on : muted;
  useAnnouncement(isTrouble ? label : "", { atFirst: true });

  const row = (
    <Row style={[styles.row, { backgroundColor: fill }]}>
      {stale && <Stripes />}
      <Icon name={icon} color={faint} />
      <Column gap="xs" grow aria-live={isTrouble ? "polite" : undefined}>
        <AppText variant="control" color={on} numberOfLines={aside === undefined ? undefined : 2}>
          {label}
        </AppText>
        {detail ? (
          <AppText variant="small" color={faint}>
            {detail}
          </AppText>
        ) : null}
      </Column>
      {aside ? (
        <AppText variant="mono" color={faint}>
          {aside}
        </AppText>
      ) : null}
      {onPress && <Icon name="chevron-right" color={faint} />}
    </Row>
  );
  return onPress ? (
    <Tappable aria-label={spokenLabel} onPress={onPress}>
      {row}
    </Tappable>
  ) : (
    <View accessible>{row}</View>
  );
}

const STYLES = createThemedStyles((colors) => ({
  row: {
    // Two lines of a label fit in, so a longer one moves nothing below.
    minHeight: SIZE.target + SPACING.xs,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderTopWidth: 1,
    borderColor: colors.page,
  },
}));
