import { StyleSheet, View } from "react-native";
import { Figure, type Quantity } from "../atoms/figure";
import { Row } from "../atoms/layout";
import { asPercent } from "../atoms/level";
import { Panel } from "../atoms/panel";
import { Pictogram, type PictogramName } from "../atoms/pictogram";
import { Words } from "../atoms/words";
import { useInks } from "../theme";
import { GAP, SIZE, type Tone } from "../tokens";

type Props = Quantity & {
  label: string;
  icon: PictogramName;
  share: number;
  tone: Tone;
  stale?: boolean;
  onPress?(): void;
};

export function LevelTile({ label, icon, share, tone, value, unit, ...panel }: Props) {
  const { fill, ink } = useInks().tones[panel.stale ? "quiet" : tone];
  return (
    <Panel flush {...panel}>
      <Row style={sheet.tile}>
        <Row grow style={sheet.scale}>
          <View
            style={[
              sheet.level,
              { width: asPercent(share), backgroundColor: fill, borderColor: ink },
            ]}
          />
          <Pictogram name={icon} />
          <Words as="label" grow>
            {label}
          </Words>
        </Row>
        <Figure value={value} unit={unit} />
      </Row>
    </Panel>
  );
}

const sheet = StyleSheet.create({
  tile: { paddingRight: GAP.apart },
  scale: { minHeight: SIZE.button, alignSelf: "stretch", paddingLeft: GAP.apart },
  // The line runs along the foot, where it can't strike through the text.
  level: { position: "absolute", top: 0, bottom: 0, left: 0, borderBottomWidth: 2 * GAP.hair },
});
