import type { ReactNode } from "react";
import type { ViewProps } from "react-native";
import { Column } from "../atoms/layout";
import { Panel } from "../atoms/panel";
import { Words } from "../atoms/words";
import { GAP } from "../tokens";

type Props = Pick<ViewProps, "onLayout"> & { title: string; children: ReactNode };

export function GroupHeading({ title }: { title: string }) {
  return (
    <Words role="heading" as="label" muted style={{ paddingTop: GAP.near, paddingLeft: GAP.tight }}>
      {title}
    </Words>
  );
}

export function TitledPanel({ title, children, onLayout }: Props) {
  return (
    <Column gap="tight" onLayout={onLayout}>
      <GroupHeading title={title} />
      <Panel>{children}</Panel>
    </Column>
  );
}
