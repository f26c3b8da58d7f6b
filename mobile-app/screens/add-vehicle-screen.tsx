import { StackActions, useNavigation } from "@react-navigation/native";
import { type NewVehicle, newVehicleSchema, type Vehicle } from "@vanwarden/contract";
import { useState } from "react";
import { LOST_ANSWER_ADVICE } from "@/components/forms/advice";
import { FIELDS } from "@/components/forms/fields";
import { useChangeFleet } from "@/composition/use-fleet";
import { useServer } from "@/composition/use-server";
import { useSnackbar } from "@/design-system";
import { vehicleReceived } from "@/domain/fleet";
import { useCopy } from "@/i18n/use-copy";
import { FormScreen } from "./parts/form-screen";
import { InvitationButton } from "./parts/invitation-button";
import { NewPin } from "./parts/new-pin";
import { TextForm } from "./parts/text-form";

export function AddVehicleScreen() {
  const { t } = useCopy();
  const navigation = useNavigation();
  const call = useServer();
  const changeFleet = useChangeFleet();
  const showSnackbar = useSnackbar();
  const { unitSerial, pin, name, plate } = FIELDS;
  const [handedOver, setHandedOver] = useState<{ vehicle: Vehicle; pin: string }>();

  const open = ({ id }: Vehicle) =>
    navigation.dispatch(StackActions.replace("Vehicle", { vehicleId: id, screen: "Dashboard" }));

  async function add(body: NewVehicle) {
    const vehicle = await call("addVehicle", { body });
    // A unit that the account has already comes back as it is, without what was typed here.
    if (vehicle.name !== body.name || vehicle.plate !== body.plate)
      showSnackbar({ text: t("fleet.alreadyAdded", { name: vehicle.name }) });
    return vehicle;
  }

  if (handedOver) {
    return (
      <FormScreen title={t("pin.title")} intro={t("pin.secondHand")}>
        <NewPin {...handedOver} onDone={() => open(handedOver.vehicle)} />
      </FormScreen>
    );
  }

  return (
    <FormScreen title={t("fleet.add")} intro={t("fleet.addIntro")}>
      <TextForm
        schema={newVehicleSchema}
        fields={{ unitSerial, pin, name, plate }}
        submit={{ label: t("fleet.add") }}
        refusals={{ not_found: "fleet.unitNotFound" }}
        advice={{
          ...LOST_ANSWER_ADVICE,
          rate_limited: "advice.newPin",
          already_linked: "advice.formerOwner",
        }}
        onSubmit={add}
        onDone={({ newPin, ...vehicle }) => {
          changeFleet(vehicleReceived(vehicle));
          if (newPin) setHandedOver({ vehicle, pin: newPin });
          else open(vehicle);
        }}
      />
      <InvitationButton />
    </FormScreen>
  );
}
