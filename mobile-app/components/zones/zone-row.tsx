import { type Zone, zoneName } from "@vanwarden/contract";
import type { ReactNode } from "react";
import { AppText, Column, IconBadge, Row } from "@/design-system";
import { useCopy } from "@/i18n/use-copy";
import { zoneCondition, zoneLook } from "./zone-view";

export function ZoneRow({
  zone,
  stale,
  children,
}: {
  zone: Zone;
  stale?: boolean;
  children?: ReactNode;
}) {
  const copy = useCopy();
  const { icon, tone } = zoneLook(zone, stale);
  return (
    <Row>
      <IconBadge icon={icon} tone={tone} />
      <Column accessible gap="xs" grow>
        <AppText variant="strong">{zoneName(zone, copy.language)}</AppText>
        <AppText variant="mono" muted>
          {zoneCondition(copy, zone)}
        </AppText>
      </Column>
      {children}
    </Row>
  );
}
