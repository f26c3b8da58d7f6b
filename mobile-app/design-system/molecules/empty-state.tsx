import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { ActionButton, type ActionProps } from "../atoms/action-button";
import { AppText } from "../atoms/app-text";
import type { IconName } from "../atoms/icon";
import { IconBadge } from "../atoms/icon-badge";
import { Column } from "../atoms/layout";
import { Spinner } from "../atoms/spinner";
import { ICON_SIZE, SIZE, SPACING } from "../tokens";

type Props = {
  icon: IconName | "busy";
  title: string;
  detail?: string;
  action?: ActionProps;
  /** Further actions. */
  children?: ReactNode;
};

/** Fills a screen that is loading, empty or failed, and says what to do next. */
export function EmptyState({ icon, title, detail, action, children }: Props) {
  return (
    <Column gap="lg" style={styles.centre}>
      {icon === "busy" ? (
        <Spinner size={ICON_SIZE.large} />
      ) : (
        <IconBadge icon={icon} tone="quiet" size={SIZE.tile} />
      )}
      <Column gap="sm" style={styles.text}>
        <AppText variant="title" centered>
          {title}
        </AppText>
        {detail ? (
          <AppText muted centered>
            {detail}
          </AppText>
        ) : null}
      </Column>
      {action && (
        <Column>
          <ActionButton {...action} />
          {children}
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, alignItems: "center", justifyContent: "center", padding: SPACING.xl },
  text: { width: "100%", maxWidth: SIZE.narrow },
});
