import type { Grant } from "@vanwarden/contract";
import { DetailRow } from "@/design-system";
import { useCopy } from "@/i18n/use-copy";
import { describeSpan } from "./grant-view";

/** A grant's terms, for the person who holds it or is offered it. */
export function GrantRows({ grant, now }: { grant: Grant; now: number }) {
  const copy = useCopy();
  const { t } = copy;
  const span = describeSpan(copy, grant, now);
  return (
    <>
      <DetailRow label={t("people.roles.owner")} value={grant.owner.displayName} />
      <DetailRow label={t("people.role")} value={t(`people.roles.${grant.role}`)} />
      <DetailRow label={t("people.time")} value={span || t("people.noEnd")} />
    </>
  );
}
