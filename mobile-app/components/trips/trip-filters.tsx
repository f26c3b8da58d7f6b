import { MINUTE_MS, type TripPage } from "@vanwarden/contract";
import { ActionButton, AppText, Column, Row, TextField } from "@/design-system";
import type { DayRange } from "@/domain/days";
import { parseAmount } from "@/domain/typed-amount";
import { withUnit } from "@/i18n/formats";
import { joinParts } from "@/i18n/phrases";
import { useCopy } from "@/i18n/use-copy";
import { DayRangeFilter } from "../dates/day-range-filter";

export type TripFilterEntries = { days: DayRange | null; minKm: string; overKmh: string };

const AMOUNTS = [
  { name: "minKm", kind: "km" },
  { name: "overKmh", kind: "kmh" },
] as const;

type Props = {
  entries: TripFilterEntries;
  today: number;
  totals?: TripPage["totals"];
  onEnter(change: Partial<TripFilterEntries>): void;
  onLookUp(): void;
};

export function TripFilters({ entries, today, totals, onEnter, onLookUp }: Props) {
  const { t, formats } = useCopy();
  const distance = withUnit(formats.km(totals?.distanceKm ?? 0));
  return (
    <>
      <Row wrap gap="sm">
        <DayRangeFilter value={entries.days} today={today} onChange={(days) => onEnter({ days })} />
        <ActionButton
          shape="chip"
          tone="plain"
          icon="map-clock"
          label={t("lookup.title")}
          onPress={onLookUp}
        />
      </Row>
      <Row stretch>
        {AMOUNTS.map(({ name, kind }) => (
          <Column key={name} grow>
            <TextField
              label={t(`trips.${name}`, { symbol: formats.conversions[kind].symbol })}
              placeholder={t("trips.any")}
              inputMode="decimal"
              enterKeyHint="done"
              value={entries[name]}
              problem={
                parseAmount(entries[name], formats.system) === null
                  ? t("trips.amountProblem")
                  : undefined
              }
              onChangeText={(text) => onEnter({ [name]: text })}
            />
          </Column>
        ))}
      </Row>
      {totals && totals.trips > 0 && (
        <Column gap="xs">
          <AppText variant="strong" centered>
            {joinParts(
              t(totals.trips === 1 ? "trips.one" : "trips.many", {
                n: formats.number(totals.trips),
              }),
              totals.carriedKm > 0 ? t("trips.drivenTotal", { distance }) : distance,
              withUnit(formats.duration(totals.durationMin * MINUTE_MS)),
            )}
          </AppText>
          {totals.carriedKm > 0 && (
            <AppText muted centered>
              {t("trips.carriedTotal", { distance: withUnit(formats.km(totals.carriedKm)) })}
            </AppText>
          )}
        </Column>
      )}
    </>
  );
}
