import type { Vehicle } from "@vanwarden/contract";
import { PinCard } from "@/components/settings/pin-card";
import { useChangeFleet } from "@/composition/use-fleet";
import { useServer } from "@/composition/use-server";
import { ActionButton } from "@/design-system";
import { vehicleReceived } from "@/domain/fleet";
import { failureCodeOf } from "@/domain/request-error";
import { useCopy } from "@/i18n/use-copy";
import { useAction } from "../hooks/use-action";

type Props = { vehicle: Pick<Vehicle, "id" | "unitSerial">; pin: string; onDone(): void };

/** The PIN lives in its screen's state alone, so it is in no saved answer, link or navigation state. */
export function NewPin({ vehicle: { id, unitSerial }, pin, onDone }: Props) {
  const { t } = useCopy();
  const call = useServer();
  const changeFleet = useChangeFleet();
  const confirmation = useAction(async () => {
    try {
      changeFleet(vehicleReceived(await call("confirmPin", { id, body: { pin } })));
      onDone();
    } catch (error) {
      if (failureCodeOf(error) === "pin_replaced") onDone();
      throw error;
    }
  });
  return (
    <>
      <PinCard unitSerial={unitSerial} pin={pin} />
      <ActionButton label={t("pin.written")} {...confirmation} />
    </>
  );
}
