import { Words } from "./words";

export type Quantity = { value: string; unit?: string };

export function Figure({ value, unit }: Quantity) {
  return (
    <Words as="figure">
      {value}
      {unit ? <Words as="control"> {unit}</Words> : null}
    </Words>
  );
}
