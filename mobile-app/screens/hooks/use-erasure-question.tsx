import type { TripFilter } from "@vanwarden/contract";
import { useServer } from "@/composition/use-server";
import { AppText, DetailRow, type Question, useConfirm } from "@/design-system";
import { useCopy } from "@/i18n/use-copy";

type Erasure = Pick<Question, "title" | "subtitle"> & {
  vehicleIds: string[];
  range: TripFilter;
  note?: string;
};

/** Says what an erasure would take, and resolves with whether the owner agrees. */
export function useErasureQuestion() {
  const { t, formats } = useCopy();
  const call = useServer();
  const confirm = useConfirm();

  async function count({ vehicleIds: [id, ...others], range }: Erasure) {
    if (!id || others.length > 0) return { label: t("tabs.Vehicles"), n: others.length + 1 };
    const { totals } = await call("listTrips", { id, query: range });
    return { label: t("erasure.trips"), n: totals.trips };
  }

  return async (erasure: Erasure) => {
    const { title, subtitle, note } = erasure;
    const { label, n } = await count(erasure);
    const extra = (
      <>
        <DetailRow label={label} value={formats.number(n)} />
        {note ? <AppText variant="strong">{note}</AppText> : null}
        <AppText>{t("erasure.goes")}</AppText>
      </>
    );
    const [body, confirmLabel] = [t("erasure.stays"), t("erasure.confirm")];
    return confirm({ title, subtitle, extra, body, confirmLabel });
  };
}
