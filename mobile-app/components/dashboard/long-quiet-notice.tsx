import { Notice } from "@/design-system";
import { isLongQuiet, type VehicleStatus } from "@/domain/vehicle-status";
import { useCopy } from "@/i18n/use-copy";

export function LongQuietNotice({ status }: { status: VehicleStatus }) {
  const { t } = useCopy();
  return (
    isLongQuiet(status) && (
      <Notice
        tone="caution"
        icon="sleep"
        title={t("tracker.quiet")}
        detail={t("tracker.quietDetail")}
      />
    )
  );
}
