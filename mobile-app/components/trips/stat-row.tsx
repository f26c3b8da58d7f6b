import { AppText, Column, type Quantity, Row } from "@/design-system";
import { withUnit } from "@/i18n/formats";

export function StatRow({ stats }: { stats: [label: string, quantity: Quantity][] }) {
  return (
    <Row gap="sm">
      {stats.map(([label, quantity]) => (
        <Column key={label} grow style={{ gap: 0 }}>
          <AppText variant="label" muted>
            {label}
          </AppText>
          <AppText variant="strong">{withUnit(quantity)}</AppText>
        </Column>
      ))}
    </Row>
  );
}
