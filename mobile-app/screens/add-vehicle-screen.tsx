import { StackActions, useNavigation } from "@react-navigation/native";
import { newVehicleSchema } from "@vanwarden/contract";
import { FIELDS } from "@/components/forms/fields";
import { useChangeFleet } from "@/composition/use-fleet";
import { useServer } from "@/composition/use-server";
import { vehicleReceived } from "@/domain/fleet";
import { useCopy } from "@/i18n/use-copy";
import { FormScreen } from "./parts/form-screen";
import { TextForm } from "./parts/text-form";

export function AddVehicleScreen() {
  const { t } = useCopy();
  const navigation = useNavigation();
  const call = useServer();
  const changeFleet = useChangeFleet();
  const { unitSerial, pin, name, plate } = FIELDS;
  return (
    <FormScreen title={t("fleet.add")} intro={t("fleet.addIntro")}>
      <TextForm
        schema={newVehicleSchema}
        fields={{ unitSerial, pin, name, plate }}
        submit={{ label: t("fleet.add") }}
        refusals={{ not_found: "fleet.unitNotFound" }}
        onSubmit={(body) => call("addVehicle", { body })}
        onDone={(vehicle) => {
          changeFleet(vehicleReceived(vehicle));
          navigation.dispatch(
            StackActions.replace("Vehicle", { vehicleId: vehicle.id, screen: "Dashboard" }),
          );
        }}
      />
    </FormScreen>
  );
}
