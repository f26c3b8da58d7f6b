import { StyleSheet } from "react-native";
import { AppText } from "../atoms/app-text";
import { Panel } from "../atoms/panel";
import { type Quantity, QuantityText } from "../atoms/quantity-text";
import { SPACING } from "../tokens";

type Props = Quantity & { label: string; stale?: boolean; onPress?(): void };

export function ValueTile({ label, value, unit, ...panel }: Props) {
  return (
    <Panel flush style={styles.tile} {...panel}>
      <AppText variant="label" muted>
        {label}
      </AppText>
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
