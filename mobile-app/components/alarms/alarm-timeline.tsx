import { type Alarm, eventTitle, type TimelineEntry, zoneName } from "@vanwarden/contract";
import { Fragment } from "react";
import {
  AppText,
  Column,
  IconBadge,
  type IconName,
  LinkRow,
  Row,
  TitledPanel,
  type Tone,
} from "@/design-system";
import { describeMoment, joinParts } from "@/i18n/phrases";
import { useCopy } from "@/i18n/use-copy";
import { eventAuthor, eventLook } from "../events/event-view";

type LineProps = { icon: IconName; tone: Tone; title: string; detail: string };

function Line({ title, detail, ...look }: LineProps) {
  return (
    <Row accessible>
      <IconBadge {...look} />
      <Column gap="xs" grow>
        <AppText variant="strong" selectable>
          {title}
        </AppText>
        <AppText variant="small" muted>
          {detail}
        </AppText>
      </Column>
    </Row>
  );
}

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
          <Line
            {...eventLook(entry)}
            title={eventTitle(entry.code, language)}
            detail={describe(entry)}
          />
        </Fragment>
      ))}
      {notes.map(({ text, by, writtenAt }) => (
        <Line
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
