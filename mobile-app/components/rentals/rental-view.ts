import { type OpenRental, type RentalPeriod, rentalStatus } from "@vanwarden/contract";
import type { Copy } from "@/i18n/copy";
import { describeMoment } from "@/i18n/phrases";

const LOOKS = {
  upcoming: { icon: "calendar-clock", tone: "quiet" },
  running: { icon: "key-variant", tone: "quiet" },
  overdue: { icon: "clock-alert-outline", tone: "caution" },
  returned: { icon: "check", tone: "quiet" },
} as const;

/** Says "Rented until …", or how else the rental stands. */
export function rentalMark(copy: Copy, rental: OpenRental & Partial<RentalPeriod>, now: number) {
  const status = rentalStatus(rental, now);
  const at = rental.returnedAt ?? (status === "upcoming" ? rental.startAt : rental.dueAt);
  const label = copy.t(`rentals.marks.${status}`, { time: describeMoment(copy, at, now) });
  return { ...LOOKS[status], label };
}

export function describeOverlap({ t, formats }: Copy, other: RentalPeriod): string {
  const words = { reference: other.reference, from: formats.dayAndTime(other.startAt) };
  return other.returnedAt
    ? t("rentals.overlapsPast", { ...words, to: formats.dayAndTime(other.returnedAt) })
    : t("rentals.overlapsOpen", words);
}
