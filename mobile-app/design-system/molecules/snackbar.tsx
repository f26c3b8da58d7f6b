import { createContext, type ReactNode, useContext, useEffect, useState } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "../atoms/app-text";
import { useColors } from "../theme";
import { RADIUS, SIZE, SPACING, type Tone } from "../tokens";

const SHOWN_FOR_MS = 5000;

type Snackbar = { text: string; tone?: Tone };

const SnackbarContext = createContext((_snackbar: Snackbar) => {});

export function useSnackbar() {
  return useContext(SnackbarContext);
}

type Props = {
  children: ReactNode;
  /** The screen has a Back button in its corner, which must stay free. */
  besideBack: boolean;
};

export function SnackbarProvider({ children, besideBack }: Props) {
  const [snackbar, setSnackbar] = useState<Snackbar | null>(null);
  const { fill, on } = useColors().tones[snackbar?.tone ?? "strong"];
  // At the top, because the foot of a screen holds its open command and its Save button.
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (!snackbar) return;
    AccessibilityInfo.announceForAccessibility(snackbar.text);
    const timer = setTimeout(() => setSnackbar(null), SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [snackbar]);

  return (
    <SnackbarContext value={setSnackbar}>
      {children}
      {snackbar && (
        <View style={[styles.container, { top: top + SPACING.md }]}>
          <View style={[styles.column, besideBack && styles.besideBack]}>
            <View role="alert" style={[styles.snackbar, { backgroundColor: fill }]}>
              <AppText variant="control" color={on} centered>
                {snackbar.text}
              </AppText>
            </View>
          </View>
        </View>
      )}
    </SnackbarContext>
  );
}

const styles = StyleSheet.create({
  container: {
    position: "absolute",
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: "center",
    pointerEvents: "none",
  },
  column: { width: "100%", maxWidth: SIZE.column },
  besideBack: { paddingLeft: SIZE.target + SPACING.sm },
  snackbar: {
    minHeight: SIZE.button,
    justifyContent: "center",
    padding: SPACING.lg,
    borderRadius: RADIUS.control,
  },
});
