import type { ReactNode } from "react";
import { Modal, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ActionButton, type ActionProps } from "../atoms/action-button";
import { AppText } from "../atoms/app-text";
import { Column } from "../atoms/layout";
import { createThemedStyles, useThemedStyles } from "../theme";
import { RADIUS, SIZE, SPACING } from "../tokens";

type Props = { title: string; children: ReactNode; actions: ActionProps[]; cancel: ActionProps };

export function Dialog({ title, children, actions, cancel }: Props) {
  const styles = useThemedStyles(STYLES);
  const { top, bottom } = useSafeAreaInsets();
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
          <AppText role="heading" variant="figure">
            {title}
          </AppText>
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
