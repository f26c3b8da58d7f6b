import { StyleSheet } from "react-native";
import { AppText } from "../atoms/app-text";
import { Icon, type IconName } from "../atoms/icon";
import { Row } from "../atoms/layout";
import { Panel } from "../atoms/panel";
import { type Quantity, QuantityText } from "../atoms/quantity-text";
import { useColors } from "../theme";
import { ICON_SIZE, SPACING } from "../tokens";

type Props = Quantity & {
  label: string;
  /** It turns the tile amber. */
  warning?: IconName;
  stale?: boolean;
  onPress?(): void;
};

export function ValueTile({ label, value, unit, warning, ...panel }: Props) {
  const { fill } = useColors().tones.caution;
  return (
    <Panel
      flush
      style={[styles.tile, warning && !panel.stale && { backgroundColor: fill }]}
      {...panel}
    >
      <Row wrap gap="xs">
        {warning && <Icon name={warning} size={ICON_SIZE.small} />}
        <AppText variant="label" muted={!warning}>
          {label}
        </AppText>
      </Row>
      <QuantityText value={value} unit={unit} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    justifyContent: "space-between",
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.md + SPACING.xs,
    paddingRight: SPACING.xs,
  },
});
