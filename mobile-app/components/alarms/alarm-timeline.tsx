import { type Alarm, eventTitle, type TimelineEntry, zoneName } from "@vanwarden/contract";
import { Fragment } from "react";
import { BadgeRow, LinkRow, TitledPanel } from "@/design-system";
import { describeMoment, joinParts } from "@/i18n/phrases";
import { useCopy } from "@/i18n/use-copy";
import { eventAuthor, eventLook } from "../events/event-view";

type Props = { alarm: Alarm; now: number; onEvents(): void };

export function AlarmTimeline({ alarm: { timeline, notes }, now, onEvents }: Props) {
  const copy = useCopy();
  const { t, language } = copy;
  const describe = (entry: TimelineEntry) =>
    joinParts(
      describeMoment(copy, entry.occurredAt, now),
      entry.zone && zoneName(entry.zone, language),
      eventAuthor(copy, entry),
    );

  return (
    <TitledPanel title={t("alarms.timeline")}>
      {timeline.map((entry) => (
        <Fragment key={entry.id}>
          {entry.followsGap && (
            <LinkRow icon="dots-vertical" label={t("alarms.gap")} onPress={onEvents} />
          )}
          <BadgeRow
            {...eventLook(entry)}
            title={eventTitle(entry.code, language)}
            detail={describe(entry)}
          />
        </Fragment>
      ))}
      {notes.map(({ text, by, writtenAt }) => (
        <BadgeRow
          key={writtenAt + text}
          icon="note-text-outline"
          tone="quiet"
          title={text}
          detail={joinParts(describeMoment(copy, writtenAt, now), eventAuthor(copy, { by }))}
        />
      ))}
    </TitledPanel>
  );
}
