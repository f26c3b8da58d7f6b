import type { ReactNode } from "react";
import { Modal, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ActionButton, type ActionProps } from "../atoms/action-button";
import { Column } from "../atoms/layout";
import { Words } from "../atoms/words";
import { themedSheets, useSheet } from "../theme";
import { CORNER, GAP, SIZE } from "../tokens";

type Props = { title: string; children: ReactNode; actions: ActionProps[]; cancel: ActionProps };

export function Dialog({ title, children, actions, cancel }: Props) {
  const sheet = useSheet(SHEETS);
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={cancel.onPress}
    >
      <View style={[sheet.veil, { paddingTop: top + GAP.near, paddingBottom: bottom + GAP.near }]}>
        <Column gap="apart" style={sheet.card}>
          <Words role="heading" as="figure">
            {title}
          </Words>
          <ScrollView tabIndex={0} contentContainerStyle={sheet.content}>
            {children}
          </ScrollView>
          <Column gap="tight">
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

const SHEETS = themedSheets((inks) => ({
  veil: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: GAP.near,
    backgroundColor: inks.veil,
  },
  card: {
    width: "100%",
    maxWidth: SIZE.dialog,
    maxHeight: "100%",
    padding: GAP.apart,
    borderRadius: CORNER.panel,
    backgroundColor: inks.panel,
  },
  content: { gap: GAP.near },
}));
