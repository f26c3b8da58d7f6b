import type { Vehicle } from "@vanwarden/contract";
import { Notice } from "@/design-system";
import { useCopy } from "@/i18n/use-copy";
import { activeTheftReport } from "./theft-view";

type Props = { vehicle: Pick<Vehicle, "stolen">; now: number; onOpen?(): void };

export function StolenNotice({ vehicle, now, onOpen }: Props) {
  const { t, formats } = useCopy();
  const report = activeTheftReport(vehicle, now);
  return (
    report && (
      <Notice
        tone="caution"
        icon="police-badge-outline"
        title={t("theft.reported")}
        detail={t("theft.activeUntil", { time: formats.dayAndTime(report.expiresAt) })}
        action={onOpen && { label: t("theft.show"), onPress: onOpen }}
      />
    )
  );
}
