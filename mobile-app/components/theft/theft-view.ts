import type { Vehicle } from "@vanwarden/contract";
import { theftReportOf } from "@/domain/vehicle-status";
import type { Copy } from "@/i18n/copy";

export function stolenMark({ t, formats }: Copy, vehicle: Pick<Vehicle, "stolen">, now: number) {
  const stolen = theftReportOf(vehicle, now);
  if (!stolen) return null;
  return {
    icon: "police-badge-outline",
    tone: "caution",
    label: t("theft.reported"),
    detail: t("theft.activeUntil", { time: formats.dayAndTime(stolen.expiresAt) }),
  } as const;
}
