import type { Grant } from "@vanwarden/contract";
import { AppText, IconBadge, Notice, Panel, Row } from "@/design-system";
import { useCopy } from "@/i18n/use-copy";
import { GrantRows } from "./grant-rows";
import { describeVehicles } from "./grant-view";

export function InvitationOffer({ grant, now }: { grant: Grant; now: number }) {
  const copy = useCopy();
  const { t } = copy;
  return (
    <>
      <Panel>
        <Row>
          <IconBadge icon="rv-truck" tone="safe" />
          <AppText role="heading" variant="title" grow>
            {describeVehicles(copy, grant)}
          </AppText>
        </Row>
        <GrantRows grant={grant} now={now} />
      </Panel>
      <AppText muted>{t(`join.rights.${grant.role}`)}</AppText>
      <Notice
        tone="quiet"
        icon="eye-outline"
        title={t("join.watched")}
        detail={t("join.watchedDetail")}
      />
    </>
  );
}
