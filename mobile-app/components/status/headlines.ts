import { type Capabilities, eventTitle, type VehicleState, zoneName } from "@vanwarden/contract";
import { isTracker } from "@/domain/abilities";
import { alarmCauseOf, isInAlarm, sensedState, type VehicleStatus } from "@/domain/vehicle-status";
import type { Copy } from "@/i18n/copy";
import { describeAge, describeMoment, joinParts } from "@/i18n/phrases";
import { nameOfZoneId } from "../zones/zone-view";
import type { Headline } from "./status-band";
import { describeLastMode, MODE_LOOKS, modeLook, STALE_ICON } from "./vehicle-view";

export function describeSeen(copy: Copy, { state, now }: VehicleStatus): string {
  return copy.t("status.seen", { age: describeAge(copy, state?.reportedAt, now) });
}

/** The headline while the present readings are unknown. `was` says what they last showed. */
export function staleHeadline(copy: Copy, status: VehicleStatus, was?: string): Headline {
  const { state, staleness } = status;
  const detail = state
    ? joinParts(sensedState(state) && was, describeSeen(copy, status))
    : copy.t("status.newDetail");
  if (state?.positionOnly && !staleness) {
    const { label, ...look } = modeLook(copy, state);
    return { ...look, title: label, detail };
  }
  return {
    tone: "quiet",
    stale: true,
    icon: STALE_ICON,
    title: copy.t(`status.${staleness ?? "new"}`),
    detail,
  };
}

/** The cause, its zone and its time. The cause is left out where `title` has just said it. */
export function describeAlarm(copy: Copy, status: VehicleStatus, title?: string): string {
  const cause = alarmCauseOf(status);
  if (!cause) return "";
  const what = eventTitle(cause.code, copy.language);
  return joinParts(
    what !== title && what,
    nameOfZoneId(copy, status.state?.zones ?? [], cause.zoneId),
    describeMoment(copy, cause.occurredAt, status.now),
  );
}

export function describeTaker({ t }: Copy, { openAlarm }: Pick<VehicleStatus, "openAlarm">) {
  return openAlarm?.takenBy
    ? t("alarms.taken", { name: openAlarm.takenBy.displayName })
    : undefined;
}

/** An alarm stays red when it gets old: nothing has said that it is over. */
export function alarmHeadline(copy: Copy, status: VehicleStatus): Headline {
  const { t } = copy;
  const { state, staleness } = status;
  const { gasAlarm, panic } = state ?? {};
  const title = t(gasAlarm ? "status.gas" : panic ? "status.panic" : "status.alarm");
  const cause = describeAlarm(copy, status, title);
  return {
    tone: "alarm",
    icon: gasAlarm ? "exit-run" : "alarm-light",
    title,
    detail: joinParts(
      cause,
      state && !state.alarm && !staleness && modeLook(copy, state).label,
      (!cause || staleness) && describeSeen(copy, status),
    ),
    advice: gasAlarm ? t("status.gasAdvice") : describeTaker(copy, status),
  };
}

function describeOpenings(copy: Copy, { zones }: VehicleState, capabilities: Capabilities) {
  const [first, ...others] = zones.filter((zone) => zone.state !== "closed");
  // A tracker has inputs for only a few of the openings.
  const closed = isTracker(capabilities) ? "tracker.zonesClosed" : "status.allClosed";
  if (!first) return zones.length > 0 && copy.t(closed);
  if (others.length > 0) return copy.t("status.zonesOpen", { n: others.length + 1 });
  return copy.t(first.state === "unknown" ? "status.zoneUnknown" : "status.zoneOpen", {
    zone: zoneName(first, copy.language),
  });
}

/** Answers "is it safe?". */
export function securityHeadline(copy: Copy, status: VehicleStatus): Headline {
  const { state, staleness } = status;
  if (isInAlarm(status)) return alarmHeadline(copy, status);
  if (!state) return staleHeadline(copy, status);
  if (staleness || state.positionOnly)
    return staleHeadline(copy, status, describeLastMode(copy, state.armMode, status));
  return {
    ...MODE_LOOKS[state.armMode],
    title: copy.t(`modes.names.${state.armMode}`),
    detail: joinParts(
      describeOpenings(copy, state, status.capabilities),
      describeSeen(copy, status),
    ),
  };
}
