import type { ReactNode } from "react";
import { ActionButton } from "../atoms/action-button";
import { AppText } from "../atoms/app-text";
import { Column, Row } from "../atoms/layout";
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
        <AppText role="heading" variant={back ? "title" : "display"} numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="mono" muted numberOfLines={2}>
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      {trailing}
    </Row>
  );
}
