import { useState } from "react";
import { ActionButton, AppText, Dialog, Row } from "@/design-system";
import { type DayRange, startOfDay } from "@/domain/days";
import { useCopy } from "@/i18n/use-copy";
import { Calendar } from "./calendar";

const PRESETS = [
  ["common.today", 1],
  ["dates.week", 7],
  ["dates.month", 30],
] as const;

type Props = { value: DayRange | null; today: number; onChange(days: DayRange | null): void };

export function DayRangeFilter({ value, today, onChange }: Props) {
  const { t, formats } = useCopy();
  const [draft, setDraft] = useState<Partial<DayRange> | null>(null);
  const label = value
    ? [...new Set([value.first, value.last].map(formats.shortDay))].join(" – ")
    : t("dates.any");

  function apply(first?: number, last = first) {
    setDraft(null);
    onChange(first && last ? { first: Math.min(first, last), last: Math.max(first, last) } : null);
  }

  return (
    <>
      <ActionButton
        shape="chip"
        icon="calendar-range"
        tone={value ? "strong" : "plain"}
        label={label}
        onPress={() => setDraft(value ?? {})}
      />
      {draft && (
        <Dialog
          title={t("dates.title")}
          actions={[
            {
              label: t("dates.apply"),
              disabled: !draft.first,
              onPress: () => apply(draft.first, draft.last),
            },
          ]}
          cancel={{ label: t("common.cancel"), onPress: () => setDraft(null) }}
        >
          <Row wrap gap="sm">
            {PRESETS.map(([name, days]) => (
              <ActionButton
                key={name}
                shape="chip"
                tone="quiet"
                label={t(name)}
                onPress={() => apply(startOfDay(today, 1 - days), today)}
              />
            ))}
            {value && (
              <ActionButton
                shape="chip"
                tone="quiet"
                label={t("dates.any")}
                onPress={() => apply()}
              />
            )}
          </Row>
          <Calendar
            picksRange
            {...draft}
            onPick={(day, edge) =>
              setDraft((days) => (edge === "first" ? { first: day } : { ...days, last: day }))
            }
          />
          <AppText variant="small" muted>
            {t("dates.hint")}
          </AppText>
        </Dialog>
      )}
    </>
  );
}
