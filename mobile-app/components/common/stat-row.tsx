import { AppText, Column, type Quantity, Row } from "@/design-system";
import { withUnit } from "@/i18n/formats";

export function StatRow({ stats }: { stats: [label: string, quantity: Quantity][] }) {
  return (
    <Row wrap gap="sm">
      {stats.map(([label, quantity]) => (
        <Column key={label} style={{ gap: 0, flexGrow: 1, minWidth: "30%" }}>
          <AppText variant="label" muted>
            {label}
          </AppText>
          <AppText variant="strong">{withUnit(quantity)}</AppText>
        </Column>
      ))}
    </Row>
  );
}
