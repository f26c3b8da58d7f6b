import { createContext, type ReactNode, useContext, useEffect, useState } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Words } from "../atoms/words";
import { useInks } from "../theme";
import { CORNER, GAP, SIZE, type Tone } from "../tokens";

const SHOWN_FOR_MS = 5000;

type Flash = { text: string; tone?: Tone };

const FlashContext = createContext((_flash: Flash) => {});

/** Shows a toast. */
export function useFlash() {
  return useContext(FlashContext);
}

export function FlashHost({ children }: { children: ReactNode }) {
  const [flash, setFlash] = useState<Flash | null>(null);
  const { fill, on } = useInks().tones[flash?.tone ?? "strong"];
  // At the top, because the foot of a screen holds its open command and its Save button.
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (!flash) return;
    AccessibilityInfo.announceForAccessibility(flash.text);
    const timer = setTimeout(() => setFlash(null), SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [flash]);

  return (
    <FlashContext value={setFlash}>
      {children}
      {flash && (
        <View style={[sheet.shelf, { top: top + GAP.near }]}>
          <View role="alert" style={[sheet.flash, { backgroundColor: fill }]}>
            <Words as="control" color={on} centered>
              {flash.text}
            </Words>
          </View>
        </View>
      )}
    </FlashContext>
  );
}

const sheet = StyleSheet.create({
  shelf: {
    position: "absolute",
    left: GAP.apart,
    right: GAP.apart,
    alignItems: "center",
    pointerEvents: "none",
  },
  flash: {
    width: "100%",
    maxWidth: SIZE.column,
    minHeight: SIZE.button,
    justifyContent: "center",
    padding: GAP.apart,
    borderRadius: CORNER.control,
  },
});
