import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useExport } from "@/composition/use-export";
import { useRemoveVehicle } from "@/composition/use-fleet";
import { AppText, Dialog, LinkRow, usePressGuard } from "@/design-system";
import { isTracker } from "@/domain/abilities";
import type { KnownVehicle } from "@/domain/fleet";
import { csvOptionsOf } from "@/i18n/formats";
import { useCopy } from "@/i18n/use-copy";
import { useAction } from "../hooks/use-action";

type DialogProps = { vehicle: KnownVehicle; onRemove(): void; onClose(): void };

function RemovalDialog({ vehicle, onRemove, onClose }: DialogProps) {
  const { t, formats } = useCopy();
  const navigation = useNavigation();
  const share = useExport();
  const { id, name, capabilities, pinUnconfirmed } = vehicle;
  const everything = { id, query: csvOptionsOf(formats) };
  const trips = useAction(() => share("exportTrips", everything, `${name} ${t("tabs.Trips")}`));
  const events = useAction(() => share("exportEvents", everything, `${name} ${t("tabs.Events")}`));
  const remove = usePressGuard(id, { onPress: onRemove }, "");

  function openNewPin() {
    onClose();
    navigation.navigate("NewPin", { vehicleId: id });
  }

  return (
    <Dialog
      title={t("settings.removeQuestion", { name })}
      actions={[{ label: t("settings.removeConfirm"), ...remove }]}
      cancel={{ label: t("common.cancel"), onPress: onClose }}
    >
      <AppText>
        {t(isTracker(capabilities) ? "tracker.removeDetail" : "settings.removeDetail")}
      </AppText>
      <LinkRow icon="export-variant" label={t("removal.exportTrips")} {...trips} />
      <LinkRow icon="export-variant" label={t("removal.exportEvents")} {...events} />
      <AppText>{t(pinUnconfirmed ? "removal.unconfirmedPin" : "removal.pin")}</AppText>
      <LinkRow icon="dialpad" label={t("pin.make")} onPress={openNewPin} />
    </Dialog>
  );
}

export function RemovalRow({ vehicle, onRemoved }: { vehicle: KnownVehicle; onRemoved(): void }) {
  const { t } = useCopy();
  const removeVehicle = useRemoveVehicle();
  const removal = useAction(() => removeVehicle(vehicle.id).then(onRemoved));
  const [isAsking, setAsking] = useState(false);

  function remove() {
    setAsking(false);
    removal.onPress();
  }

  return (
    <>
      <LinkRow
        icon="trash-can-outline"
        label={t("settings.remove")}
        busy={removal.busy}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <RemovalDialog vehicle={vehicle} onRemove={remove} onClose={() => setAsking(false)} />
      )}
    </>
  );
}
