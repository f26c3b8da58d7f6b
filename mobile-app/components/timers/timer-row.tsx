import type { HeaterTimer } from "@vanwarden/contract";
import {
  type ActionState,
  AppText,
  Column,
  ICON_SIZE,
  Icon,
  Notice,
  Row,
  SPACING,
  Tappable,
  Toggle,
  useColors,
} from "@/design-system";
import { joinParts } from "@/i18n/phrases";
import { useCopy } from "@/i18n/use-copy";
import { describeNextStart, describeTimer } from "./timer-view";

type Controls = { onOpen(): void; toggle: Required<ActionState>; startHere?: ActionState };

type Props = {
  timer: HeaterTimer;
  now: number;
  isOwn: boolean;
  /** Absent for someone who may not change it. */
  controls?: Controls;
};

export function TimerRow({ timer, now, isOwn, controls }: Props) {
  const copy = useCopy();
  const { t } = copy;
  const { muted } = useColors();
  const { time, schedule, isOn, hasEnded, obstacle, isElsewhere } = describeTimer(copy, timer, now);
  const note = joinParts(
    isOn
      ? describeNextStart(copy, [{ ...timer, skipCode: null }], now)
      : t(hasEnded ? "timers.ended" : "common.off"),
    !isOwn && t("timers.setBy", { name: timer.setBy.displayName }),
  );
  const summary = (
    <Column gap="xs">
      <Row gap="sm">
        <AppText variant="title" muted={!isOn}>
          {time}
        </AppText>
        {controls && <Icon name="pencil" size={ICON_SIZE.small} color={muted} />}
      </Row>
      <AppText variant="small" muted>
        {schedule}
      </AppText>
      {note ? <AppText variant="small">{note}</AppText> : null}
    </Column>
  );

  return (
    <Column gap="sm" style={{ paddingBottom: SPACING.sm }}>
      {controls ? (
        <Row>
          <Tappable
            aria-label={joinParts(t("timers.change", { time }), schedule, note)}
            onPress={controls.onOpen}
            style={{ flex: 1 }}
          >
            {summary}
          </Tappable>
          {!hasEnded && (
            <Toggle label={t("timers.switch", { time })} isOn={isOn} {...controls.toggle} />
          )}
        </Row>
      ) : (
        summary
      )}
      {obstacle && (
        <Notice
          tone="caution"
          icon="timer-off-outline"
          title={t("timers.willSkip")}
          detail={obstacle}
          action={
            isElsewhere && controls?.startHere
              ? { label: t("timers.startHere"), ...controls.startHere }
              : undefined
          }
        />
      )}
    </Column>
  );
}
