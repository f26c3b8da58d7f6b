import { MINUTE_MS } from "@vanwarden/contract";
import { sendsOnlyPositions } from "@/domain/abilities";
import type { KnownVehicle } from "@/domain/fleet";
import { isInAlarm, sensedState, type VehicleStatus } from "@/domain/vehicle-status";
import type { Copy } from "@/i18n/copy";
import { withUnit } from "@/i18n/formats";
import { describeAge, joinParts } from "@/i18n/phrases";
import { heatingLeftMs } from "../heater/heater-view";
import { exceededMarks, LIMIT_ICONS, temporaryModeMark } from "../limits/limit-view";
import { describePlace, describeSpeed, isFixOld } from "../map/position-view";
import { rentalMark } from "../rentals/rental-view";
import { describeAlarm, describeTaker } from "../status/headlines";
import { faultMark, type Mark, refusedSettingsMark } from "../status/marks";
import { batteryLook, describeLastMode, modeLook, STALE_ICON } from "../status/vehicle-view";
import { stolenMark } from "../theft/theft-view";
import { isOtherLimit, reasonsForAttention } from "./attention";

const present = <Item>(...items: (Item | false | null | undefined)[]) =>
  items.flatMap((item) => (item ? [item] : []));

function statusMark(copy: Copy, status: VehicleStatus, isSilent: boolean): Mark | null {
  const { state, staleness } = status;
  if (!staleness) {
    const mode = state && modeLook(copy, state);
    return mode && isInAlarm(status) ? { ...mode, tone: "quiet" } : mode;
  }
  return {
    icon: STALE_ICON,
    tone: isSilent ? "caution" : "quiet",
    label: joinParts(
      copy.t(`status.${staleness}`),
      state && !state.positionOnly && describeLastMode(copy, state.armMode, status),
    ),
  };
}

/** The temperatures that the vehicle measures, and its heater. */
function cabinFigures(
  { t, formats }: Copy,
  vehicle: KnownVehicle,
  { staleness, now }: VehicleStatus,
) {
  const state = sensedState(vehicle.state);
  if (!state) return [];
  const temperatures = (["interiorTempC", "outsideTempC"] as const)
    .filter((measure) => vehicle.capabilities.measures.includes(measure))
    .filter((measure) => measure !== "outsideTempC" || vehicle.hasOutsideTemp)
    .map((measure) => ({
      label: t(`sensors.${measure}`),
      value: withUnit(formats.celsius(state[measure])),
      isActive: false,
    }));

  const leftMs = staleness ? null : heatingLeftMs(state, now);
  const whileOn =
    leftMs === null
      ? t(staleness ? "common.wasOn" : "common.on")
      : withUnit(formats.minutes(Math.ceil(leftMs / MINUTE_MS)));
  const heater = {
    label: t("heater.title"),
    value: state.heaterOn ? whileOn : t("common.off"),
    isActive: state.heaterOn && !staleness,
  };
  return present(...temperatures, vehicle.heaterType !== "none" && heater);
}

function batteryView({ t, formats }: Copy, { state, staleness }: VehicleStatus) {
  const volts = state?.batteryV ?? null;
  const { share, isLow, tone } = batteryLook(volts, state?.exceeded);
  return {
    share,
    isLow,
    tone: staleness && !isLow ? "quiet" : tone,
    text: joinParts(withUnit(formats.volts(volts)), isLow && t("fleet.low")),
  };
}

export type CardView = ReturnType<typeof cardView>;

/** All that a card shows. Each reason for attention shows once, and in amber. */
export function cardView(
  copy: Copy,
  vehicle: KnownVehicle,
  status: VehicleStatus,
  isDetailed: boolean,
) {
  const { t } = copy;
  const { state, staleness, now } = status;
  // While this phone is cut off, it can't tell whether the unit is.
  const isSilent =
    staleness !== "unconfirmed" && reasonsForAttention(vehicle, now).includes("silent");
  const alarm = joinParts(describeAlarm(copy, status), describeTaker(copy, status));
  // Otherwise the age of the last report is that of the position too.
  const fixAge =
    state?.fixAt &&
    isFixOld(state.fixAt, Date.parse(state.reportedAt)) &&
    describeAge(copy, state.fixAt, now);

  return {
    name: vehicle.name,
    plate: vehicle.plate,
    stale: staleness !== null,
    isAlarmed: isInAlarm(vehicle),
    isPositionOnly: sendsOnlyPositions(vehicle.capabilities),
    battery: vehicle.capabilities.measures.includes("batteryV") ? batteryView(copy, status) : null,
    status: statusMark(copy, status, isSilent),
    place: joinParts(fixAge, describePlace(copy, vehicle, status)),
    contact: joinParts(describeSpeed(copy, status), describeAge(copy, state?.reportedAt, now)),
    figures: isDetailed ? cabinFigures(copy, vehicle, status) : [],
    notes: present<Mark>(
      alarm !== "" && { icon: "alarm-light", tone: "alarm", label: alarm },
      stolenMark(copy, vehicle, now),
      ...exceededMarks(copy, state, now).filter(({ name }) => isOtherLimit(name)),
      isSilent &&
        !staleness && {
          icon: LIMIT_ICONS.silentForMin,
          label: t("limits.exceeded.silentForMin"),
          tone: "caution",
        },
      ...(state?.faults ?? []).map((code) => faultMark(copy, code)),
      refusedSettingsMark(copy, vehicle),
      vehicle.rental && rentalMark(copy, vehicle.rental, now),
      temporaryModeMark(copy, state, now),
    ),
  };
}
