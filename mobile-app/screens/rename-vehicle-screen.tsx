import { useNavigation } from "@react-navigation/native";
import { vehicleChangeSchema } from "@vanwarden/contract";
import { FIELDS } from "@/components/forms/fields";
import { useChangeFleet, useVehicle } from "@/composition/use-fleet";
import { useServer } from "@/composition/use-server";
import { vehicleReceived } from "@/domain/fleet";
import { useCopy } from "@/i18n/use-copy";
import { FormScreen } from "./parts/form-screen";
import { TextForm } from "./parts/text-form";
import type { RouteProps } from "./routes";

export function RenameVehicleScreen({ route }: RouteProps<"RenameVehicle">) {
  const { t } = useCopy();
  const navigation = useNavigation();
  const call = useServer();
  const changeFleet = useChangeFleet();
  const id = route.params.vehicleId;
  const { name, plate } = useVehicle(id) ?? {};
  return (
    <FormScreen title={t("settings.rename")}>
      <TextForm
        schema={vehicleChangeSchema}
        fields={{ name: FIELDS.name, plate: FIELDS.plate }}
        stored={{ name, plate }}
        submit={{ label: t("common.save") }}
        onSubmit={async (_values, body) =>
          changeFleet(vehicleReceived(await call("changeVehicle", { id, body })))
        }
        onDone={() => navigation.goBack()}
      />
    </FormScreen>
  );
}
