import type { CommandSender } from "@/components/commands/command-sender";
import { describeSeen } from "@/components/status/headlines";
import { ActionButton, Notice } from "@/design-system";
import type { KnownVehicle } from "@/domain/fleet";
import { isInAlarm } from "@/domain/vehicle-status";
import { useCopy } from "@/i18n/use-copy";
import { useVehicleStatus } from "../hooks/use-vehicle-status";

/** For a gas event. It only ever closes, so a second tap in haste does no harm. */
export function ValveAction({ vehicle, sender }: { vehicle: KnownVehicle; sender: CommandSender }) {
  const copy = useCopy();
  const status = useVehicleStatus(vehicle);
  const isOpen = vehicle.state?.gasValveOpen;
  if (isOpen) return <ActionButton icon="pipe-valve" {...sender.buttonFor("gas_close")} />;
  return (
    isOpen === false &&
    isInAlarm(vehicle) && (
      <Notice
        tone="quiet"
        icon="valve-closed"
        title={copy.t("alarms.valveClosed")}
        detail={status.staleness ? describeSeen(copy, status) : undefined}
      />
    )
  );
}
