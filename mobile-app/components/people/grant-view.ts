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

/** The role, and the start and end where they are still to come. */
export function describeGrant({ t, formats }: Copy, grant: Grant, now: number): string[] {
  const { role, vehicleId, user, note, from, until } = grant;
  const lines = [
    joinParts(t(`people.roles.${role}`), !vehicleId && t("common.allVehicles"), user && note),
  ];
  if (Date.parse(from) > now) lines.push(t("people.from", { time: formats.dayAndTime(from) }));
  if (until) lines.push(t("people.until", { time: formats.dayAndTime(until) }));
  else if (role === "guest") lines.push(t("people.untilReturn"));
  return lines;
}

export function describeCodeEnd({ formats }: Copy, { codeExpiresAt, from }: Grant): string {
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
