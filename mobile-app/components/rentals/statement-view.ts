import {
  countryName,
  eventTitle,
  MINUTE_MS,
  type Rental,
  type Statement,
  type Vehicle,
} from "@vanwarden/contract";
import type { NoticeProps, Quantity } from "@/design-system";
import type { Copy } from "@/i18n/copy";
import { timeZoneName, withUnit } from "@/i18n/formats";
import { joinParts } from "@/i18n/phrases";

const GAPS_LISTED = 3;

type Line = [label: string, value: string];

export function distanceStats({ t, formats }: Copy, rental: Rental): [string, Quantity][] {
  const { includedKm, statement } = rental;
  const included = includedKm === null ? { value: t("rentals.unlimited") } : formats.km(includedKm);
  return [
    [t("statement.driven"), formats.km(statement.drivenKm)],
    [t("rentals.included"), included],
    [t("statement.excess"), formats.km(statement.excessKm)],
  ];
}

export function timeLines({ t, formats }: Copy, rental: Rental): Line[] {
  return (["startAt", "dueAt", "returnedAt"] as const).flatMap((field): Line[] => {
    const at = rental[field];
    return at ? [[t(`rentals.${field}`), `${formats.day(at)}, ${formats.time(at)}`]] : [];
  });
}

export function conductLines({ t, formats, language }: Copy, statement: Statement): Line[] {
  const { limitKmh, isDefaultLimit, times, minutes } = statement.speeding;
  const limit = withUnit(formats.kmh(limitKmh));
  const duration = withUnit(formats.duration(minutes * MINUTE_MS));
  // Speeding is measured on the track, which an estimate lacks.
  const noSpeeding = statement.status === "estimated" ? "statement.unknown" : "statement.never";
  const countries = statement.countries.map((code) => countryName(code, language));
  const alarms = statement.alarms.map((alarm) =>
    t("statement.times", { n: alarm.times, what: eventTitle(alarm.code, language) }),
  );
  return [
    [t("trips.carried"), withUnit(formats.km(statement.carriedKm))],
    [t("statement.top"), withUnit(formats.kmh(statement.maxKmh))],
    [
      t(isDefaultLimit ? "statement.speedingByDefault" : "statement.speeding", { limit }),
      times > 0 ? t("statement.spells", { n: times, duration }) : t(noSpeeding),
    ],
    [t("statement.countries"), countries.join(", ") || t("statement.unknown")],
    [t("statement.alarms"), alarms.join(", ") || t("statement.none")],
  ];
}

function progressNotice({ t, formats }: Copy, rental: Rental): NoticeProps | null {
  const { status, reportedUntil } = rental.statement;
  const lastReport = reportedUntil
    ? t("statement.runningDetail", { time: formats.dayAndTime(reportedUntil) })
    : t("statement.neverReported");
  if (!rental.returnedAt)
    return { tone: "quiet", icon: "timer-sand", title: t("statement.running"), detail: lastReport };
  if (status === "final") return null;
  const title = t(`statement.${status}`);
  if (status === "estimated")
    return {
      tone: "caution",
      icon: "map-marker-off",
      title,
      detail: t("statement.estimatedDetail"),
    };
  return status === "updating"
    ? { tone: "quiet", icon: "busy", title, detail: t("statement.updatingDetail") }
    : {
        tone: "caution",
        icon: "timer-sand",
        title,
        detail: `${lastReport} ${t("statement.awaitingDetail")}`,
      };
}

function gapsNotice({ t, formats }: Copy, { gaps, shorterGaps }: Statement): NoticeProps | null {
  if (gaps.length === 0) return null;
  const lines = gaps
    .slice(0, GAPS_LISTED)
    .map(({ from, to }) => `${formats.dayAndTime(from)} – ${formats.dayAndTime(to)}`);
  if (gaps.length > GAPS_LISTED)
    lines.push(
      t("statement.moreGaps", { n: gaps.length + (shorterGaps?.times ?? 0) - GAPS_LISTED }),
    );
  const detail = [t("statement.gapsDetail"), ...lines].join("\n");
  return { tone: "caution", icon: "signal-off", title: t("statement.gaps"), detail };
}

/** Why the figures may not be the last word. */
export function reservationsOf(copy: Copy, rental: Rental): NoticeProps[] {
  return [progressNotice(copy, rental), gapsNotice(copy, rental.statement)].filter(
    (notice) => notice !== null,
  );
}

export function statementText(
  copy: Copy,
  rental: Rental,
  { name, plate }: Pick<Vehicle, "name" | "plate">,
): string {
  const { t, formats } = copy;
  const write = ([label, value]: Line) => `${label}: ${value}`;
  const distances = distanceStats(copy, rental).map(([label, km]): Line => [label, withUnit(km)]);
  const paragraphs = [
    [write([t("statement.title"), rental.reference]), joinParts(name, plate)],
    [
      ...timeLines(copy, rental).map(write),
      t("statement.zone", { zone: timeZoneName(formats.timeZone) }),
    ],
    [...distances, ...conductLines(copy, rental.statement)].map(write),
    ...reservationsOf(copy, rental).map(({ title, detail }) => [`${title}. ${detail}`]),
  ];
  return paragraphs.map((lines) => lines.join("\n")).join("\n\n");
}
