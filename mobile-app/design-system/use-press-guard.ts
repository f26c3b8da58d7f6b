import { useEffect, useRef, useState } from "react";
import type { ActionState } from "./atoms/action-button";

// Longer than a double tap, and than it takes to notice a change.
const SETTLES_IN_MS = 600;

/**
 * For a control that can turn into its opposite. It takes no press just after its `meaning` has
 * changed, nor one that began before. With another `first` meaning, its appearing counts as a change.
 */
export function usePressGuard<Meaning>(
  meaning: Meaning,
  { onPress, disabled }: ActionState,
  first = meaning,
) {
  const [settled, setSettled] = useState(first);
  const pressed = useRef<Meaning>(undefined);

  useEffect(() => {
    if (settled === meaning) return;
    const timer = setTimeout(() => setSettled(meaning), SETTLES_IN_MS);
    return () => clearTimeout(timer);
  }, [meaning, settled]);

  return {
    disabled: disabled || settled !== meaning,
    onPressIn() {
      pressed.current = meaning;
    },
    onPress() {
      const isMeant = (pressed.current ?? meaning) === meaning;
      pressed.current = undefined;
      if (isMeant) onPress();
    },
  };
}
