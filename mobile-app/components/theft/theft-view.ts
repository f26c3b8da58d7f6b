import type { Vehicle } from "@vanwarden/contract";
import type { Copy } from "@/i18n/copy";

/** Null without a link for the police. No message announces that one has run out. */
export function stolenMark({ t, formats }: Copy, { stolen }: Pick<Vehicle, "stolen">, now: number) {
  if (!stolen || now >= Date.parse(stolen.expiresAt)) return null;
  return {
    icon: "police-badge-outline",
    tone: "caution",
    label: t("theft.reported"),
    detail: t("theft.activeUntil", { time: formats.dayAndTime(stolen.expiresAt) }),
  } as const;
}
