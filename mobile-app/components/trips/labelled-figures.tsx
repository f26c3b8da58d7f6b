import { Column, type Quantity, Row, Words } from "@/design-system";
import { inline } from "@/i18n/formats";

export function LabelledFigures({ figures }: { figures: [label: string, quantity: Quantity][] }) {
  return (
    <Row gap="tight">
      {figures.map(([label, quantity]) => (
        <Column key={label} grow style={{ gap: 0 }}>
          <Words as="label" muted>
            {label}
          </Words>
          <Words as="strong">{inline(quantity)}</Words>
        </Column>
      ))}
    </Row>
  );
}
