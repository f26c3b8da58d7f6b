import type { Invitation } from "@vanwarden/contract";
import { useState } from "react";
import { useServer } from "@/composition/use-server";
import { ActionButton, AppText, Panel } from "@/design-system";
import { newIdempotencyKey } from "@/domain/idempotency-key";
import { useCopy } from "@/i18n/use-copy";
import { useAction } from "../hooks/use-action";
import { InvitationShare } from "./invitation-share";

export function RenterInvitation({ rentalId }: { rentalId: string }) {
  const { t } = useCopy();
  const call = useServer();
  const [idempotencyKey] = useState(newIdempotencyKey);
  const [invitation, setInvitation] = useState<Invitation>();
  const inviting = useAction(() =>
    call("inviteRenter", { id: rentalId, idempotencyKey }).then(setInvitation),
  );

  if (invitation) return <InvitationShare invitation={invitation} />;
  return (
    <Panel>
      <ActionButton tone="quiet" icon="account-plus" label={t("rentals.invite")} {...inviting} />
      <AppText variant="small" muted centered>
        {t("rentals.inviteDetail")}
      </AppText>
    </Panel>
  );
}
