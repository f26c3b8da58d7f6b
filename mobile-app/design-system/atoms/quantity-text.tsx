import { AppText } from "./app-text";

export type Quantity = { value: string; unit?: string };

export function QuantityText({ value, unit }: Quantity) {
  return (
    <AppText variant="figure">
      {value}
      {unit ? <AppText variant="control"> {unit}</AppText> : null}
    </AppText>
  );
}
