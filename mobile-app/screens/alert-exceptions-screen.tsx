import type { NotifyLevel, Settings } from "@vanwarden/contract";
import { useState } from "react";
import { Keyboard } from "react-native";
import { ExceptionList } from "@/components/settings/exception-list";
import { SaveBar } from "@/components/settings/save-bar";
import { useSettings } from "@/composition/use-settings";
import { eventCodesOf } from "@/domain/event-codes";
import type { KnownVehicle } from "@/domain/fleet";
import { useCopy } from "@/i18n/use-copy";
import { useLeaveGuard } from "./hooks/use-leave-guard";
import { useSettingsSave } from "./hooks/use-settings-save";
import { NotLoaded } from "./parts/not-loaded";
import { VehicleScreen } from "./parts/vehicle-screen";
import type { RouteProps } from "./routes";

function ExceptionsEditor({ vehicle, settings }: { vehicle: KnownVehicle; settings: Settings }) {
  const saved = settings.notifyExceptions;
  const [edits, setEdits] = useState<Record<string, NotifyLevel | null>>({});
  const unsaved = Object.entries(edits).filter(([code, level]) => level !== (saved[code] ?? null));
  // Once it is saved, a level follows other phones again.
  if (unsaved.length < Object.keys(edits).length) setEdits(Object.fromEntries(unsaved));

  const hasChanges = unsaved.length > 0;
  const saving = useSettingsSave(settings, {
    hasChanges,
    takeChange: () => ({ notifyExceptions: edits }),
  });
  useLeaveGuard(hasChanges);

  function change(code: number, level: NotifyLevel | null) {
    // It would cover Save.
    Keyboard.dismiss();
    setEdits({ ...edits, [code]: level });
  }

  return (
    <>
      <ExceptionList
        codes={eventCodesOf(vehicle)}
        saved={settings}
        levels={{ ...saved, ...edits }}
        onChange={change}
      />
      <SaveBar phase="confirmed" hasChanges={hasChanges} {...saving} />
    </>
  );
}

export function AlertExceptionsScreen({ route }: RouteProps<"AlertExceptions">) {
  const { t } = useCopy();
  const { vehicleId } = route.params;
  const settings = useSettings(vehicleId);
  const { data, error } = settings;
  return (
    <VehicleScreen vehicleId={vehicleId} title={t("alertChoices.exceptions")} source={settings}>
      {(vehicle) =>
        data ? <ExceptionsEditor vehicle={vehicle} settings={data} /> : <NotLoaded error={error} />
      }
    </VehicleScreen>
  );
}
