import { StyleSheet } from "react-native";
import { Figure, type Quantity } from "../atoms/figure";
import { Panel } from "../atoms/panel";
import { Words } from "../atoms/words";
import { GAP } from "../tokens";

type Props = Quantity & { label: string; stale?: boolean; onPress?(): void };

export function FigureTile({ label, value, unit, ...panel }: Props) {
  return (
    <Panel flush style={sheet.tile} {...panel}>
      <Words as="label" muted>
        {label}
      </Words>
      <Figure value={value} unit={unit} />
    </Panel>
  );
}

const sheet = StyleSheet.create({
  tile: {
    flex: 1,
    justifyContent: "space-between",
    paddingVertical: GAP.near,
    paddingLeft: GAP.near + GAP.hair,
    paddingRight: GAP.hair,
  },
});
