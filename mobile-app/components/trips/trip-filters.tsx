import { MINUTE_MS, type TripPage } from "@vanwarden/contract";
import { useCopy } from "@/composition/use-copy";
import { ActionButton, Column, Row, TextBox, Words } from "@/design-system";
import { parseAmount } from "@/domain/typed-amount";
import { inline } from "@/i18n/formats";
import { dotted } from "@/i18n/phrases";
import { DayRangeFilter } from "../dates/day-range-filter";
import type { TripFilterState } from "./use-trip-filter";

type Props = Pick<TripFilterState, "entries" | "enter"> & {
  totals?: TripPage["totals"];
  onLookUp(): void;
};

export function TripFilters({ entries, enter, totals, onLookUp }: Props) {
  const { t, formats } = useCopy();
  return (
    <>
      <Row wrap gap="tight">
        <DayRangeFilter value={entries.days} onChange={(days) => enter({ days })} />
        <ActionButton
          shape="chip"
          tone="plain"
          icon="map-clock"
          label={t("lookup.title")}
          onPress={onLookUp}
        />
      </Row>
      <Row stretch>
        {(["minKm", "overKmh"] as const).map((name) => (
          <Column key={name} grow>
            <TextBox
              label={t(`trips.${name}`)}
              placeholder={t("trips.any")}
              inputMode="decimal"
              enterKeyHint="done"
              value={entries[name]}
              problem={parseAmount(entries[name]) === null ? t("trips.amountProblem") : undefined}
              onChangeText={(text) => enter({ [name]: text })}
            />
          </Column>
        ))}
      </Row>
      {totals && totals.trips > 0 && (
        <Words as="strong" centered>
          {dotted(
            t(totals.trips === 1 ? "trips.one" : "trips.many", { n: formats.number(totals.trips) }),
            inline(formats.km(totals.distanceKm)),
            inline(formats.duration(totals.durationMin * MINUTE_MS)),
          )}
        </Words>
      )}
    </>
  );
}
