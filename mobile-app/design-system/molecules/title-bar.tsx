import type { ReactNode } from "react";
import { ActionButton } from "../atoms/action-button";
import { Column, Row } from "../atoms/layout";
import { Words } from "../atoms/words";
import { SIZE } from "../tokens";

export type TitleBarProps = {
  title: string;
  subtitle?: string | null;
  back?: { label: string; onPress(): void };
  trailing?: ReactNode;
};

export function TitleBar({ title, subtitle, back, trailing }: TitleBarProps) {
  return (
    <Row style={{ minHeight: SIZE.button }}>
      {back && <ActionButton shape="square" tone="plain" icon="arrow-left" {...back} />}
      <Column grow style={{ gap: 0 }}>
        <Words role="heading" as={back ? "title" : "display"} numberOfLines={2}>
          {title}
        </Words>
        {subtitle ? (
          <Words as="mono" muted numberOfLines={2}>
            {subtitle}
          </Words>
        ) : null}
      </Column>
      {trailing}
    </Row>
  );
}
