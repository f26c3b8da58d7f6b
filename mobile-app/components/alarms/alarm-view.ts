import type { Alarm, ArmMode, CommandType, VehicleEvent } from "@vanwarden/contract";
import type { KnownVehicle } from "@/domain/fleet";
import { isUnitSilent, type VehicleStatus } from "@/domain/vehicle-status";
import type { Copy } from "@/i18n/copy";
import { describeMoment, joinParts } from "@/i18n/phrases";

const COMMAND_OF_MODE: Record<ArmMode, CommandType | null> = {
  disarmed: null,
  armed: "arm",
  active_security: "active_security",
  stay_home: "stay_home",
};

export function describeClosing(
  copy: Copy,
  { closedAt, closedBy, closedWith }: Alarm,
  now: number,
): string {
  const { t } = copy;
  return joinParts(
    closedBy && t("events.byName", { name: closedBy.displayName }),
    closedWith && t(`alarms.closedWith.${closedWith}`),
    closedAt && describeMoment(copy, closedAt, now),
  );
}

/** What followed an open alarm leads to it too, since any push may be the one that is tapped. */
export function alarmIdOf(event: VehicleEvent, { openAlarm }: KnownVehicle): string | null {
  const follows = openAlarm && event.occurredAt >= openAlarm.openedAt;
  return event.alarmId ?? (follows ? openAlarm.id : null);
}

/** The present mode, where sending it again would end something. Gas and Panic outlast it. */
export function silencingCommand({
  state,
  capabilities,
  staleness,
}: VehicleStatus): CommandType | null {
  if (!state?.alarm || state.panic || isUnitSilent(staleness)) return null;
  const outlastsIt = state.gasAlarm || (state.moved && !capabilities.hasSiren);
  const isBrokenInto = state.zones.some((zone) => zone.state === "triggered");
  return outlastsIt && !isBrokenInto ? null : COMMAND_OF_MODE[state.armMode];
}
