import { type ReactNode, useEffect, useEffectEvent } from "react";
import { Modal, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ActionButton, type ActionProps } from "../atoms/action-button";
import { AppText } from "../atoms/app-text";
import { Column } from "../atoms/layout";
import { createThemedStyles, useThemedStyles } from "../theme";
import { RADIUS, SIZE, SPACING } from "../tokens";

type Props = {
  title: string;
  subtitle?: string;
  children: ReactNode;
  actions: ActionProps[];
  cancel: ActionProps;
};

const cancelers = new Set<() => void>();

/** Cancels every open dialog. They lie above all screens, so they would outlast their own. */
export function closeDialogs(): void {
  for (const cancel of cancelers) cancel();
}

export function Dialog({ title, subtitle, children, actions, cancel }: Props) {
  const styles = useThemedStyles(STYLES);
  const { top, bottom } = useSafeAreaInsets();
  const onCancel = useEffectEvent(cancel.onPress);
  useEffect(() => {
    const canceler = () => onCancel();
    cancelers.add(canceler);
    return () => void cancelers.delete(canceler);
  }, []);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={cancel.onPress}
    >
      <View
        style={[styles.scrim, { paddingTop: top + SPACING.md, paddingBottom: bottom + SPACING.md }]}
      >
        <Column gap="lg" style={styles.card}>
          <Column gap="xs">
            <AppText role="heading" variant="figure">
              {title}
            </AppText>
            {subtitle ? (
              <AppText variant="strong" muted>
                {subtitle}
              </AppText>
            ) : null}
          </Column>
          <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          <Column gap="sm">
            {actions.map((action) => (
              <ActionButton key={action.label} {...action} />
            ))}
            <ActionButton tone="quiet" {...cancel} />
          </Column>
        </Column>
      </View>
    </Modal>
  );
}

const STYLES = createThemedStyles((colors) => ({
  scrim: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACING.md,
    backgroundColor: colors.scrim,
  },
  card: {
    width: "100%",
    maxWidth: SIZE.dialog,
    maxHeight: "100%",
    padding: SPACING.lg,
    borderRadius: RADIUS.panel,
    backgroundColor: colors.panel,
  },
  content: { gap: SPACING.md },
}));
