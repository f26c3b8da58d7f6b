import { StatusRow } from "@/design-system";
import { isLongQuiet, type VehicleStatus } from "@/domain/vehicle-status";
import { useCopy } from "@/i18n/use-copy";

export function LongQuietRow({ status }: { status: VehicleStatus }) {
  const { t } = useCopy();
  return (
    isLongQuiet(status) && (
      <StatusRow
        tone="caution"
        icon="sleep"
        label={t("tracker.quiet")}
        detail={t("tracker.quietDetail")}
      />
    )
  );
}
