import type { ReactNode } from "react";
import type { ViewProps } from "react-native";
import { AppText } from "../atoms/app-text";
import { Column } from "../atoms/layout";
import { Panel } from "../atoms/panel";
import { SPACING } from "../tokens";

type Props = Pick<ViewProps, "onLayout"> & { title: string; rows?: boolean; children: ReactNode };

export function GroupHeading({ title }: { title: string }) {
  return (
    <AppText
      role="heading"
      variant="label"
      muted
      style={{ paddingTop: SPACING.md, paddingLeft: SPACING.sm }}
    >
      {title}
    </AppText>
  );
}

export function TitledPanel({ title, rows, children, onLayout }: Props) {
  return (
    <Column gap="sm" onLayout={onLayout}>
      <GroupHeading title={title} />
      <Panel rows={rows}>{children}</Panel>
    </Column>
  );
}
