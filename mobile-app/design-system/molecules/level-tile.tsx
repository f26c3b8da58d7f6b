import { StyleSheet, View } from "react-native";
import { AppText } from "../atoms/app-text";
import { Icon, type IconName } from "../atoms/icon";
import { Row } from "../atoms/layout";
import { asPercent } from "../atoms/level-bar";
import { Panel } from "../atoms/panel";
import { type Quantity, QuantityText } from "../atoms/quantity-text";
import { useColors } from "../theme";
import { SIZE, SPACING, type Tone } from "../tokens";

type Props = Quantity & {
  label: string;
  icon: IconName;
  share: number;
  tone: Tone;
  stale?: boolean;
  onPress?(): void;
};

export function LevelTile({ label, icon, share, tone, value, unit, ...panel }: Props) {
  const { fill, accent } = useColors().tones[panel.stale ? "quiet" : tone];
  return (
    <Panel flush {...panel}>
      <Row style={styles.tile}>
        <Row grow style={styles.scale}>
          <View
            style={[
              styles.level,
              { width: asPercent(share), backgroundColor: fill, borderColor: accent },
            ]}
          />
          <Icon name={icon} />
          <AppText variant="label" grow>
            {label}
          </AppText>
        </Row>
        <QuantityText value={value} unit={unit} />
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  tile: { paddingRight: SPACING.lg },
  scale: { minHeight: SIZE.button, alignSelf: "stretch", paddingLeft: SPACING.lg },
  // The line runs along the foot, where it can't strike through the text.
  level: { position: "absolute", top: 0, bottom: 0, left: 0, borderBottomWidth: 2 * SPACING.xs },
});
