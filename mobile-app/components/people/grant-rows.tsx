import type { Grant } from "@vanwarden/contract";
import { DetailRow } from "@/design-system";
import { useCopy } from "@/i18n/use-copy";

/** A grant's terms, for the person who holds it or is offered it. */
export function GrantRows({ grant, now }: { grant: Grant; now: number }) {
  const { t, formats } = useCopy();
  const { owner, role, from, until } = grant;
  const openEnd = t(role === "guest" ? "people.atReturn" : "people.noEnd");
  return (
    <>
      <DetailRow label={t("people.roles.owner")} value={owner.displayName} />
      <DetailRow label={t("people.role")} value={t(`people.roles.${role}`)} />
      {Date.parse(from) > now && (
        <DetailRow label={t("invite.start")} value={formats.dayAndTime(from)} />
      )}
      <DetailRow label={t("invite.end")} value={until ? formats.dayAndTime(until) : openEnd} />
    </>
  );
}
