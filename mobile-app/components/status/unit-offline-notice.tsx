import { Notice } from "@/design-system";
import { isUnitSilent, type VehicleStatus } from "@/domain/vehicle-status";
import { useCopy } from "@/i18n/use-copy";
import { staleHeadline } from "./headlines";

export function UnitOfflineNotice({ status }: { status: VehicleStatus }) {
  const copy = useCopy();
  return isUnitSilent(status.staleness) && <Notice {...staleHeadline(copy, status)} />;
}
