import type { Invitation } from "@vanwarden/contract";
import { describeCodeEnd, describeGrant, invitationMessage } from "@/components/people/grant-view";
import { useAdapters } from "@/composition/adapters";
import { useNow } from "@/composition/use-clock";
import { ActionButton, AppText, Panel } from "@/design-system";
import { useCopy } from "@/i18n/use-copy";
import { useAction } from "../hooks/use-action";

/** Keep `invitation` in a screen's state alone: its code belongs in no saved answer. */
export function InvitationShare({ invitation }: { invitation: Invitation }) {
  const copy = useCopy();
  const { t } = copy;
  const { shareSheet } = useAdapters();
  const now = useNow();
  const sharing = useAction(() => shareSheet.shareText(invitationMessage(copy, invitation)));
  return (
    <Panel>
      <AppText variant="label" muted centered>
        {t("invite.code")}
      </AppText>
      <AppText variant="figure" centered selectable>
        {invitation.code}
      </AppText>
      <AppText centered>{describeGrant(copy, invitation, now).join("\n")}</AppText>
      <AppText variant="small" muted centered>
        {t("invite.shownOnce", { time: describeCodeEnd(copy, invitation) })}
      </AppText>
      <ActionButton icon="share-variant" label={t("invite.share")} {...sharing} />
    </Panel>
  );
}
