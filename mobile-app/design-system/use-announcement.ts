import { createContext, useContext, useEffect, useEffectEvent, useRef } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/** False under a screen that another one covers. */
export const InViewContext = createContext(true);

type Options = {
  /** Also as the text first appears. */
  atFirst?: boolean;
  /** Speaks only when this changes, for a text that holds a running clock. */
  trigger?: string;
};

/** Has VoiceOver speak a text when it changes, as `aria-live` does everywhere but on iOS. */
export function useAnnouncement(
  text: string | undefined,
  { atFirst, trigger = text }: Options = {},
) {
  const isInView = useContext(InViewContext);
  const last = useRef(atFirst ? undefined : trigger);
  const speak = useEffectEvent(() => {
    if (Platform.OS === "ios" && isInView && text)
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  });
  useEffect(() => {
    if (trigger !== last.current) speak();
    last.current = trigger;
  }, [trigger]);
}
