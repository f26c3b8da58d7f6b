import type { Rental } from "@vanwarden/contract";
import { AppText, Column, Panel, Pill, Row } from "@/design-system";
import { useCopy } from "@/i18n/use-copy";
import { StatRow } from "../common/stat-row";
import { rentalMark } from "./rental-view";
import { distanceStats } from "./statement-view";

type Props = { rental: Rental; vehicleName?: string; now: number; onPress(): void };

export function RentalRow({ rental, vehicleName, now, onPress }: Props) {
  const copy = useCopy();
  const { t } = copy;
  const { status, gaps } = rental.statement;
  return (
    <Panel onPress={onPress}>
      <Column gap="xs">
        <AppText variant="title">{rental.reference}</AppText>
        {vehicleName !== undefined && (
          <AppText variant="mono" muted>
            {vehicleName}
          </AppText>
        )}
      </Column>
      <Row wrap gap="sm">
        <Pill {...rentalMark(copy, rental, now)} />
        {status === "estimated" && (
          <Pill icon="map-marker-off" tone="caution" label={t("statement.estimated")} />
        )}
        {rental.returnedAt !== null && (status === "updating" || status === "awaiting_unit") && (
          <Pill icon="timer-sand" tone="caution" label={t("statement.provisional")} />
        )}
        {gaps.length > 0 && (
          <Pill icon="signal-off" tone="caution" label={t("statement.gapsMark")} />
        )}
      </Row>
      <StatRow stats={distanceStats(copy, rental)} />
    </Panel>
  );
}
