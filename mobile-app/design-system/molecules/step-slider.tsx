import Slider from "@react-native-community/slider";
import { ActionButton } from "../atoms/action-button";
import { AppText } from "../atoms/app-text";
import { Column, Row } from "../atoms/layout";
import { type Quantity, QuantityText } from "../atoms/quantity-text";
import { useColors } from "../theme";
import { SIZE } from "../tokens";
import { useAnnouncement } from "../use-announcement";

export type StepSliderProps = {
  label: string;
  lessLabel: string;
  moreLabel: string;
  range: { min: number; max: number; step: number };
  value: number;
  shown: Quantity;
  note?: string;
  onChange(value: number): void;
};

/** A slider between − and + buttons, which serve keyboards, screen readers and exact values. */
export function StepSlider({
  label,
  lessLabel,
  moreLabel,
  range,
  value,
  shown,
  note,
  onChange,
}: StepSliderProps) {
  const { text, outline } = useColors();
  const { min, max, step } = range;
  const change = (next: number) => onChange(Number((Math.round(next / step) * step).toFixed(3)));
  useAnnouncement([shown.value, shown.unit].join(" "));

  return (
    <Column gap="sm" role="group" aria-label={label}>
      <Row accessible aria-live="polite">
        <Column gap="xs" grow>
          <AppText variant="strong">{label}</AppText>
          {note ? <AppText variant="small">{note}</AppText> : null}
        </Column>
        <QuantityText {...shown} />
      </Row>
      <Row>
        <ActionButton
          shape="square"
          tone="quiet"
          icon="minus"
          label={lessLabel}
          disabled={value <= min}
          onPress={() => change(value - step)}
        />
        <Column grow aria-hidden>
          <Slider
            style={{ height: SIZE.target }}
            minimumValue={min}
            maximumValue={max}
            step={step}
            value={value}
            onValueChange={change}
            minimumTrackTintColor={text}
            maximumTrackTintColor={outline}
            thumbTintColor={text}
          />
        </Column>
        <ActionButton
          shape="square"
          tone="quiet"
          icon="plus"
          label={moreLabel}
          disabled={value >= max}
          onPress={() => change(value + step)}
        />
      </Row>
    </Column>
  );
}
