import type { Zone } from "@vanwarden/contract";
import type { ReactNode } from "react";
import { useCopy } from "@/composition/use-copy";
import { Column, Roundel, Row, Words } from "@/design-system";
import { zoneCondition, zoneLook, zoneName } from "./zone-view";

export function ZoneLine({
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
      <Roundel icon={icon} tone={tone} />
      <Column accessible gap="hair" grow>
        <Words as="strong">{zoneName(copy, zone)}</Words>
        <Words as="mono" muted>
          {zoneCondition(copy, zone)}
        </Words>
      </Column>
      {children}
    </Row>
  );
}
