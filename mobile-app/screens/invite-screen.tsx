import { useNavigation } from "@react-navigation/native";
import { type Invitation, permits } from "@vanwarden/contract";
import { useState } from "react";
import { SubmitButton } from "@/components/forms/submit-button";
import {
  defaultInvitation,
  type InvitationEntries,
  readInvitation,
} from "@/components/people/invitation-entries";
import { InvitationFields } from "@/components/people/invitation-fields";
import { useNow } from "@/composition/use-clock";
import { useFleetSnapshot } from "@/composition/use-fleet";
import { useGrantChanges } from "@/composition/use-grants";
import { ActionButton, FormScroll, PageScroll } from "@/design-system";
import type { KnownVehicle } from "@/domain/fleet";
import { newIdempotencyKey } from "@/domain/idempotency-key";
import { useCopy } from "@/i18n/use-copy";
import { useSubmit } from "./hooks/use-submit";
import { InvitationShare } from "./parts/invitation-share";
import { VehicleScreen } from "./parts/vehicle-screen";
import type { RouteProps } from "./routes";

type FormProps = { vehicle: KnownVehicle; onDone(invitation: Invitation): void };

function InvitationForm({ vehicle, onDone }: FormProps) {
  const copy = useCopy();
  const now = useNow();
  const { invite } = useGrantChanges();
  const owned = Object.values(useFleetSnapshot()).filter(({ role }) => role === "owner");
  const [key] = useState(newIdempotencyKey);
  const [defaults] = useState(() => defaultInvitation(copy, vehicle, now));
  const [edits, setEdits] = useState<Partial<InvitationEntries>>({});
  const entries = { ...defaults, ...edits };
  const { request, problems } = readInvitation(copy, vehicle, entries, now);
  const { wasTried, button } = useSubmit({
    request,
    hasChanges: Boolean(edits.note || edits.from || edits.until),
    send: (body) => invite(body, key),
    onDone,
  });

  return (
    <FormScroll>
      <InvitationFields
        entries={entries}
        problems={wasTried ? problems : {}}
        offersManager={permits(vehicle.role, "invite_managers")}
        offersAllVehicles={owned.length > 1}
        onEdit={(edit) => setEdits((earlier) => ({ ...earlier, ...edit }))}
      />
      <SubmitButton label={copy.t("invite.submit")} {...button} />
    </FormScroll>
  );
}

export function InviteScreen({ route }: RouteProps<"Invite">) {
  const { t } = useCopy();
  const navigation = useNavigation();
  const [invitation, setInvitation] = useState<Invitation>();
  return (
    <VehicleScreen
      vehicleId={route.params.vehicleId}
      title={t("invite.title")}
      needs="invite_guests"
    >
      {(vehicle) =>
        invitation ? (
          <PageScroll>
            <InvitationShare invitation={invitation} />
            <ActionButton tone="plain" label={t("common.done")} onPress={navigation.goBack} />
          </PageScroll>
        ) : (
          <InvitationForm vehicle={vehicle} onDone={setInvitation} />
        )
      }
    </VehicleScreen>
  );
}
