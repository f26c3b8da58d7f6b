import {
  DAY_MS,
  findSpanProblem,
  type GrantRole,
  HOUR_MS,
  INVITATION_LIFE_MS,
  type NewGrant,
  newGrantSchema,
  toInstant,
  type Vehicle,
} from "@vanwarden/contract";
import { accessEndOf } from "@/domain/access";
import type { Copy } from "@/i18n/copy";
import { type MomentText, readMomentText, toMomentText } from "../dates/moment-text";

export type InvitationEntries = {
  role: GrantRole;
  vehicles: "one" | "all";
  starts: "now" | "later";
  ends: "never" | "later";
  from: MomentText;
  until: MomentText;
  note: string;
};

export type InvitationProblems = {
  from?: Partial<MomentText>;
  until?: Partial<MomentText>;
  note?: string;
};

type Host = Pick<Vehicle, "id" | "roleUntil">;

export const hasEnd = ({ role, ends }: InvitationEntries) => role === "guest" || ends === "later";

export function defaultInvitation(copy: Copy, vehicle: Host, now: number): InvitationEntries {
  const nextHour = Math.ceil(now / HOUR_MS) * HOUR_MS;
  return {
    role: "guest",
    vehicles: "one",
    starts: "now",
    ends: "never",
    from: toMomentText(copy, nextHour + DAY_MS),
    until: toMomentText(copy, Math.min(nextHour + 7 * DAY_MS, accessEndOf(vehicle))),
    note: "",
  };
}

/** Gives the request, or else what is wrong with the entries. */
export function readInvitation(
  copy: Copy,
  vehicle: Host,
  entries: InvitationEntries,
  now: number,
): { request?: NewGrant; problems: InvitationProblems } {
  const { t, formats } = copy;
  const problems: InvitationProblems = {};

  function readMoment(field: "from" | "until") {
    const read = readMomentText(copy, entries[field]);
    if (read.moments.length === 0) problems[field] = read.problems;
    return read.moments[0];
  }
  const fromMs = entries.starts === "later" ? readMoment("from") : undefined;
  const untilMs = hasEnd(entries) ? readMoment("until") : undefined;

  // Its code would have expired already.
  if (fromMs && fromMs + INVITATION_LIFE_MS <= now)
    problems.from = { day: t("invite.problems.starts_too_early") };
  const ofSpan = findSpanProblem(fromMs ?? now, untilMs ?? Infinity, now);
  if (ofSpan) {
    problems.until = { day: t(`invite.problems.${ofSpan}`) };
  } else if (untilMs && untilMs > accessEndOf(vehicle)) {
    const time = formats.dayAndTime(accessEndOf(vehicle));
    problems.until = { day: t("invite.problems.pastOwnEnd", { time }) };
  }
  const { role, note } = entries;
  if (!newGrantSchema.shape.note.safeParse(note).success) problems.note = t("invite.noteProblem");
  if (Object.keys(problems).length > 0) return { problems };

  const request = {
    role,
    vehicleId: role === "manager" && entries.vehicles === "all" ? null : vehicle.id,
    from: fromMs ? toInstant(fromMs) : null,
    until: untilMs ? toInstant(untilMs) : null,
    note,
  };
  return { request, problems };
}
