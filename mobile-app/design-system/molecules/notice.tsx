import { StyleSheet } from "react-native";
import { ActionButton, type ActionProps } from "../atoms/action-button";
import { AppText } from "../atoms/app-text";
import { Icon, type IconName } from "../atoms/icon";
import { Column, Row } from "../atoms/layout";
import { Spinner } from "../atoms/spinner";
import { useColors } from "../theme";
import { RADIUS, SIZE, SPACING, type Tone } from "../tokens";
import { useAnnouncement } from "../use-announcement";

export type NoticeProps = {
  title: string;
  detail?: string;
  tone: Tone;
  icon: IconName | "busy";
  action?: ActionProps;
  secondAction?: ActionProps;
};

export function Notice({ title, detail, tone, icon, action, secondAction }: NoticeProps) {
  const { fill, on } = useColors().tones[tone];
  useAnnouncement(detail ? `${title}. ${detail}` : title, { atFirst: true });
  return (
    <Row wrap role="status" aria-live="polite" style={[styles.notice, { backgroundColor: fill }]}>
      <Row style={styles.message}>
        {icon === "busy" ? <Spinner color={on} /> : <Icon name={icon} color={on} />}
        <Column gap="xs" grow>
          <AppText variant="strong" color={on}>
            {title}
          </AppText>
          {detail ? (
            <AppText variant="small" color={on}>
              {detail}
            </AppText>
          ) : null}
        </Column>
      </Row>
      {action && (
        <Row wrap gap="sm" style={styles.actions}>
          {secondAction && <ActionButton shape="chip" tone="plain" {...secondAction} />}
          <ActionButton shape="chip" tone="plain" {...action} />
        </Row>
      )}
    </Row>
  );
}

export type Problem = Pick<NoticeProps, "title" | "detail" | "action">;

export function ProblemNotice(problem: Problem) {
  return <Notice tone="caution" icon="alert-circle-outline" {...problem} />;
}

const styles = StyleSheet.create({
  notice: {
    minHeight: SIZE.button,
    alignContent: "center",
    justifyContent: "flex-end",
    borderRadius: RADIUS.panel,
    padding: SPACING.md,
    paddingLeft: SPACING.lg,
  },
  actions: { flexShrink: 1, justifyContent: "flex-end" },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: "50%" },
});
