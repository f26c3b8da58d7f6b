import { ActionButton, type ActionProps } from "../atoms/action-button";
import { usePressGuard } from "../use-press-guard";

/** A button whose `meaning`, by default its label, can change under the finger. */
export function GuardedButton({ meaning, ...button }: ActionProps & { meaning?: string }) {
  const guard = usePressGuard(meaning ?? button.label, button);
  return <ActionButton {...button} {...guard} />;
}
