import { AppText, TextField } from "@/design-system";
import { useCopy } from "@/i18n/use-copy";
import { MomentFields } from "../dates/moment-fields";
import type { MomentField, RentalEntries, RentalTask, readEntries } from "./rental-entries";

type Props = Pick<ReturnType<typeof readEntries>, "problems" | "hasReturn"> & {
  kind: RentalTask["kind"];
  entries: RentalEntries;
  onEdit(edit: Partial<RentalEntries>): void;
};

export function RentalFields({ kind, entries, problems, hasReturn, onEdit }: Props) {
  const { t, formats } = useCopy();
  const moment = (field: MomentField) => (
    <MomentFields
      labels={{ day: t(`rentals.${field}`), time: t(`rentals.timeOf.${field}`) }}
      value={entries[field]}
      problems={problems[field]}
      onChange={(text) => onEdit({ [field]: text })}
    />
  );

  if (kind === "return") return moment("returnedAt");
  return (
    <>
      <TextField
        label={t("rentals.reference")}
        hint={t("rentals.referenceHint")}
        value={entries.reference}
        problem={problems.reference}
        onChangeText={(reference) => onEdit({ reference })}
        autoFocus={kind !== "correct"}
        autoComplete="off"
      />
      <TextField
        label={t("rentals.includedIn", { symbol: formats.conversions.km.symbol })}
        hint={t("rentals.includedHint")}
        value={entries.includedKm}
        problem={problems.includedKm}
        onChangeText={(includedKm) => onEdit({ includedKm })}
        inputMode="decimal"
        autoComplete="off"
      />
      {moment("startAt")}
      {moment("dueAt")}
      {hasReturn && moment("returnedAt")}
      {hasReturn && kind === "handOver" && (
        <AppText variant="small" muted>
          {t("rentals.stillOut")}
        </AppText>
      )}
    </>
  );
}
