import { eventTitle, type VehicleState } from "@vanwarden/contract";
import type { Copy } from "@/i18n/copy";
import { describeAge, describeMoment, dotted } from "@/i18n/phrases";
import { DOUBT_ICON, type Doubt, MODE_LOOKS } from "../fleet/vehicle-view";
import type { Status } from "../shell/status-band";
import { nameOfZoneId, zoneName } from "../zones/zone-view";

export type Sighting = { state: VehicleState | null; doubt: Doubt | null; now: number };

export function describeSeen(copy: Copy, { state, now }: Sighting): string {
  return copy.t("status.seen", { age: describeAge(copy, state?.reportedAt, now) });
}

/** The headline for a state that is not the present. `was` says what it last showed. */
export function doubtfulStatus(copy: Copy, sighting: Sighting, was?: string): Status {
  return {
    tone: "quiet",
    stale: true,
    icon: DOUBT_ICON,
    title: copy.t(`status.${sighting.doubt ?? "new"}`),
    detail: sighting.state ? dotted(was, describeSeen(copy, sighting)) : copy.t("status.newDetail"),
  };
}

/** An alarm stays red when it gets old: nothing has said that it is over. */
export function alarmStatus(copy: Copy, state: VehicleState, sighting: Sighting): Status {
  const { t, language } = copy;
  const cause = state.alarmCause;
  const title = t(state.gasAlarm ? "status.gas" : state.panic ? "status.panic" : "status.alarm");
  const what = cause && eventTitle(cause.code, language);
  return {
    tone: "alarm",
    icon: state.gasAlarm ? "exit-run" : "alarm-light",
    title,
    detail: dotted(
      what !== title && what,
      cause && nameOfZoneId(copy, state.zones, cause.zoneId),
      cause && describeMoment(copy, cause.occurredAt, sighting.now),
      (!cause || sighting.doubt) && describeSeen(copy, sighting),
    ),
    advice: state.gasAlarm ? t("status.gasAdvice") : undefined,
  };
}

function describeOpenings(copy: Copy, { zones }: VehicleState) {
  const [first, ...others] = zones.filter((zone) => zone.state !== "closed");
  if (!first) return zones.length > 0 && copy.t("status.allClosed");
  if (others.length > 0) return copy.t("status.zonesOpen", { n: others.length + 1 });
  return copy.t(first.state === "unknown" ? "status.zoneUnknown" : "status.zoneOpen", {
    zone: zoneName(copy, first),
  });
}

/** Answers "is it safe?". */
export function securityStatus(copy: Copy, sighting: Sighting): Status {
  const { state, doubt } = sighting;
  if (!state) return doubtfulStatus(copy, sighting);
  if (state.alarm) return alarmStatus(copy, state, sighting);
  if (doubt) return doubtfulStatus(copy, sighting, copy.t(`modes.was.${state.armMode}`));
  return {
    ...MODE_LOOKS[state.armMode],
    title: copy.t(`modes.names.${state.armMode}`),
    detail: dotted(describeOpenings(copy, state), describeSeen(copy, sighting)),
  };
}
