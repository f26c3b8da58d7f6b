import { AppText } from "../atoms/app-text";
import { Icon } from "../atoms/icon";
import { Column, Row } from "../atoms/layout";
import { Tappable } from "../atoms/tappable";
import { SPACING } from "../tokens";

type Props = {
  label: string;
  value?: string | null;
  note?: string;
  checked: boolean | "mixed";
  onPress(): void;
};

export function CheckRow({ label, value, note, checked, onPress }: Props) {
  const whenChecked = checked === "mixed" ? "minus-box" : "checkbox-marked";
  return (
    <Tappable
      role="checkbox"
      aria-checked={checked}
      onPress={onPress}
      style={{ justifyContent: "center", paddingVertical: SPACING.sm }}
    >
      <Row>
        <Icon name={checked ? whenChecked : "checkbox-blank-outline"} />
        <Column gap="xs" grow>
          <Row wrap style={{ justifyContent: "space-between", rowGap: 0 }}>
            <AppText variant="strong">{label}</AppText>
            <AppText variant="mono" muted>
              {value}
            </AppText>
          </Row>
          {note ? (
            <AppText variant="small" muted>
              {note}
            </AppText>
          ) : null}
        </Column>
      </Row>
    </Tappable>
  );
}
