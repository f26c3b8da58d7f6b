import { Row } from "../atoms/layout";
import { Pictogram, type PictogramName } from "../atoms/pictogram";
import { Spinner } from "../atoms/spinner";
import { Tappable } from "../atoms/tappable";
import { Words } from "../atoms/words";
import { useInks } from "../theme";

type LinkProps = { icon: PictogramName; label: string; busy?: boolean; onPress(): void };

export function LinkLine({ icon, label, busy, onPress }: LinkProps) {
  const { muted } = useInks();
  return (
    <Tappable
      aria-label={label}
      disabled={busy}
      onPress={onPress}
      style={{ justifyContent: "center" }}
    >
      <Row>
        {busy ? <Spinner /> : <Pictogram name={icon} />}
        <Words as="strong" grow>
          {label}
        </Words>
        <Pictogram name="chevron-right" color={muted} />
      </Row>
    </Tappable>
  );
}

export function FactLine({ label, value }: { label: string; value: string }) {
  return (
    <Row accessible wrap style={{ justifyContent: "space-between", rowGap: 0 }}>
      <Words muted>{label}</Words>
      <Words as="strong" selectable>
        {value}
      </Words>
    </Row>
  );
}
