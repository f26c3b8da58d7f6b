import {
  type Grant,
  type Invitation,
  invitationLink,
  PERMISSION_TO_GRANT,
  permits,
  type Role,
} from "@vanwarden/contract";
import type { Copy } from "@/i18n/copy";
import { joinParts } from "@/i18n/phrases";

export type Ending = "revoke" | "withdraw" | "leave";

/** How this person may end a grant, if at all. */
export function endingOf(grant: Grant, userId: string | undefined, role: Role): Ending | null {
  if (grant.user && grant.user.id === userId) return "leave";
  if (!permits(role, PERMISSION_TO_GRANT[grant.role])) return null;
  return grant.user ? "revoke" : "withdraw";
}

export function describeVehicles({ t }: Copy, { vehicleName, owner }: Grant): string {
  return vehicleName ?? t("people.vehiclesOf", { owner: owner.displayName });
}

/** Empty for a grant that has begun and never ends. */
export function describeSpan({ t, formats }: Copy, { role, from, until }: Grant, now: number) {
  return joinParts(
    Date.parse(from) > now && t("people.from", { time: formats.dayAndTime(from) }),
    until
      ? t("people.until", { time: formats.dayAndTime(until) })
      : role === "guest" && t("people.untilReturn"),
  );
}

export function describeGrant(copy: Copy, grant: Grant, now: number): string[] {
  const { t, formats } = copy;
  const { role, vehicleId, user, note, codeExpiresAt } = grant;
  return [
    joinParts(t(`people.roles.${role}`), !vehicleId && t("people.allVehicles"), user && note),
    describeSpan(copy, grant, now),
    codeExpiresAt ? t("people.codeUntil", { time: formats.dayAndTime(codeExpiresAt) }) : "",
  ].filter(Boolean);
}

export function describeCodeEnd({ formats }: Copy, { codeExpiresAt, from }: Invitation): string {
  return formats.dayAndTime(codeExpiresAt ?? from);
}

/** Many messengers don't make an app's own link tappable, so the code is given too. */
export function invitationMessage(copy: Copy, invitation: Invitation): string {
  const { code } = invitation;
  return copy.t("invite.message", {
    vehicles: describeVehicles(copy, invitation),
    link: invitationLink(code),
    code,
    time: describeCodeEnd(copy, invitation),
  });
}
