import { memo } from "react";
import { StyleSheet } from "react-native";
import { useColors } from "../theme";
import { ICON_SIZE, RADIUS, SPACING, type Tone } from "../tokens";
import { AppText } from "./app-text";
import { Icon, type IconName } from "./icon";
import { Row } from "./layout";

type Props = { icon: IconName; label: string; tone: Tone };

export const Pill = memo(function Pill({ icon, label, tone }: Props) {
  const { fill, on } = useColors().tones[tone];
  return (
    <Row gap="sm" style={[styles.pill, { backgroundColor: fill }]}>
      <Icon name={icon} size={ICON_SIZE.small} color={on} />
      <AppText variant="control" color={on}>
        {label}
      </AppText>
    </Row>
  );
});

const styles = StyleSheet.create({
  pill: {
    borderRadius: RADIUS.round,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    flexShrink: 1,
  },
});
