import { useWindowDimensions } from "react-native";
import { ActionButton, AppText, Icon, Row, SIZE, SPACING, useColors } from "@/design-system";
import { useCopy } from "@/i18n/use-copy";
import { type FleetEntry, summarizeAttention } from "./fleet-view";

type Props = { entries: FleetEntry[]; isLive: boolean; onEvents(): void; onRentals?(): void };

/** It is there on a good morning too, so that no card moves when the first trouble comes. */
export function FleetSummary({ entries, isLive, onEvents, onRentals }: Props) {
  const copy = useCopy();
  const { icon, label, tone } = summarizeAttention(copy, entries, isLive);
  const color = useColors().tones[tone].accent;
  const { width } = useWindowDimensions();
  return (
    <Row gap="sm" style={{ paddingLeft: SPACING.sm }}>
      <Icon name={icon} color={color} />
      <AppText aria-live="polite" variant="strong" color={color} grow numberOfLines={2}>
        {label}
      </AppText>
      {onRentals && (
        <ActionButton
          shape={width < SIZE.column ? "square" : "chip"}
          tone="plain"
          icon="key-variant"
          label={copy.t("rentals.title")}
          onPress={onRentals}
        />
      )}
      <ActionButton
        shape={onRentals && width < SIZE.narrow ? "square" : "chip"}
        tone="plain"
        icon="history"
        label={copy.t("tabs.Events")}
        onPress={onEvents}
      />
    </Row>
  );
}
