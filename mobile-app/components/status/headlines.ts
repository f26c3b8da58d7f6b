import { type Capabilities, eventTitle, type VehicleState, zoneName } from "@vanwarden/contract";
import { isTracker } from "@/domain/abilities";
import { sensedState, type VehicleStatus } from "@/domain/vehicle-status";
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

/** An alarm stays red when it gets old: nothing has said that it is over. */
export function alarmHeadline(copy: Copy, state: VehicleState, status: VehicleStatus): Headline {
  const { t, language } = copy;
  const cause = state.alarmCause;
  const title = t(state.gasAlarm ? "status.gas" : state.panic ? "status.panic" : "status.alarm");
  const what = cause && eventTitle(cause.code, language);
  return {
    tone: "alarm",
    icon: state.gasAlarm ? "exit-run" : "alarm-light",
    title,
    detail: joinParts(
      what !== title && what,
      cause && nameOfZoneId(copy, state.zones, cause.zoneId),
      cause && describeMoment(copy, cause.occurredAt, status.now),
      (!cause || status.staleness) && describeSeen(copy, status),
    ),
    advice: state.gasAlarm ? t("status.gasAdvice") : undefined,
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
  if (!state) return staleHeadline(copy, status);
  if (state.alarm) return alarmHeadline(copy, state, status);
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
