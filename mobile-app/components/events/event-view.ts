import { eventTypeOf, isSerious, isUrgent, type VehicleEvent } from "@vanwarden/contract";
import type { IconName, Tone } from "@/design-system";
import type { Copy } from "@/i18n/copy";
import { eventIcon } from "../status/marks";

export function eventLook({ code, category }: Pick<VehicleEvent, "code" | "category">): {
  icon: IconName;
  tone: Tone;
} {
  const urgentTone = eventTypeOf(code)?.calm ? "caution" : "alarm";
  const otherTone = isSerious(code) ? "caution" : "quiet";
  return { icon: eventIcon(code), tone: isUrgent(category) ? urgentTone : otherTone };
}

/** Who is behind an event, for a list. Empty when it is the vehicle's own doing. */
export function eventAuthor(
  { t }: Copy,
  { source, by }: Pick<VehicleEvent, "source" | "by">,
): string {
  if (source === "timer") return t("events.sources.timer");
  if (by) return t("events.byName", { name: by.displayName });
  return source === "command" || source === "person" ? t("events.byApp") : "";
}
