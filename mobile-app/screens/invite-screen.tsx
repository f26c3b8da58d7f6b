import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { type NewGrant, permits } from "@vanwarden/contract";
import { useState } from "react";
import { Keyboard } from "react-native";
import {
  defaultInvitation,
  type InvitationEntries,
  readInvitation,
} from "@/components/people/invitation-entries";
import { InvitationFields } from "@/components/people/invitation-fields";
import { useNow } from "@/composition/use-clock";
import { useFleetSnapshot } from "@/composition/use-fleet";
import { useGrantChanges } from "@/composition/use-grants";
import { ActionButton, FormOutcome, FormScroll, Notice, PageScroll } from "@/design-system";
import type { KnownVehicle } from "@/domain/fleet";
import { newIdempotencyKey } from "@/domain/idempotency-key";
import { describeFailure } from "@/i18n/phrases";
import { useCopy } from "@/i18n/use-copy";
import { useLeaveGuard } from "./hooks/use-leave-guard";
import { InvitationShare } from "./parts/invitation-share";
import { VehicleScreen } from "./parts/vehicle-screen";
import type { RouteProps } from "./routes";

function InvitationForm({ vehicle }: { vehicle: KnownVehicle }) {
  const copy = useCopy();
  const navigation = useNavigation();
  const now = useNow();
  const { invite } = useGrantChanges();
  const owned = Object.values(useFleetSnapshot()).filter(({ role }) => role === "owner");
  const [key] = useState(newIdempotencyKey);
  const [defaults] = useState(() => defaultInvitation(copy, vehicle, now));
  const [edits, setEdits] = useState<Partial<InvitationEntries>>({});
  const [wasSent, setWasSent] = useState(false);
  const entries = { ...defaults, ...edits };
  const { request, problems } = readInvitation(copy, vehicle, entries, now);
  const creation = useMutation({ mutationFn: (body: NewGrant) => invite(body, key), gcTime: 0 });
  useLeaveGuard(!creation.data && Boolean(edits.note || edits.from || edits.until));

  function send() {
    setWasSent(true);
    if (!request) return;
    Keyboard.dismiss();
    creation.mutate(request);
  }

  if (creation.data) {
    return (
      <PageScroll>
        <InvitationShare invitation={creation.data} />
        <ActionButton tone="plain" label={copy.t("invite.done")} onPress={navigation.goBack} />
      </PageScroll>
    );
  }

  return (
    <FormScroll>
      <InvitationFields
        entries={entries}
        problems={wasSent ? problems : {}}
        offersManager={permits(vehicle.role, "invite_managers")}
        offersAllVehicles={owned.length > 1}
        onEdit={(edit) => setEdits((earlier) => ({ ...earlier, ...edit }))}
      />
      {creation.error && (
        <FormOutcome>
          <Notice
            tone="caution"
            icon="alert-circle-outline"
            title={describeFailure(copy, creation.error)}
          />
        </FormOutcome>
      )}
      <ActionButton label={copy.t("invite.submit")} busy={creation.isPending} onPress={send} />
    </FormScroll>
  );
}

export function InviteScreen({ route }: RouteProps<"Invite">) {
  const { t } = useCopy();
  return (
    <VehicleScreen
      vehicleId={route.params.vehicleId}
      title={t("invite.title")}
      needs="invite_guests"
    >
      {(vehicle) => <InvitationForm vehicle={vehicle} />}
    </VehicleScreen>
  );
}
