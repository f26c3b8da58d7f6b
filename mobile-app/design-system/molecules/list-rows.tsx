import type { ReactNode } from "react";
import { AppText } from "../atoms/app-text";
import { Icon, type IconName } from "../atoms/icon";
import { IconBadge } from "../atoms/icon-badge";
import { Column, Row } from "../atoms/layout";
import { Spinner } from "../atoms/spinner";
import { Tappable } from "../atoms/tappable";
import { useColors } from "../theme";
import type { Tone } from "../tokens";

type LinkProps = { icon: IconName; label: string; busy?: boolean; onPress(): void };

export function LinkRow({ icon, label, busy, onPress }: LinkProps) {
  const { muted } = useColors();
  return (
    <Tappable
      aria-label={label}
      disabled={busy}
      onPress={onPress}
      style={{ justifyContent: "center" }}
    >
      <Row>
        {busy ? <Spinner /> : <Icon name={icon} />}
        <AppText variant="strong" grow>
          {label}
        </AppText>
        <Icon name="chevron-right" color={muted} />
      </Row>
    </Tappable>
  );
}

export function DetailRow({ label, value }: { label: string; value: string }) {
  return (
    <Row accessible wrap style={{ rowGap: 0 }}>
      <AppText muted>{label}</AppText>
      <AppText variant="strong" selectable style={{ marginLeft: "auto", textAlign: "right" }}>
        {value}
      </AppText>
    </Row>
  );
}

export function IconLine({ icon, text }: { icon: IconName; text: string }) {
  return (
    <Row>
      <Icon name={icon} />
      <AppText grow>{text}</AppText>
    </Row>
  );
}

type BadgeProps = {
  icon: IconName;
  tone: Tone;
  title: string;
  detail: string;
  children?: ReactNode;
};

export function BadgeRow({ title, detail, children, ...badge }: BadgeProps) {
  return (
    <Row>
      <IconBadge {...badge} />
      <Column accessible gap="xs" grow>
        <AppText variant="strong" selectable>
          {title}
        </AppText>
        <AppText variant="small" muted>
          {detail}
        </AppText>
      </Column>
      {children}
    </Row>
  );
}
