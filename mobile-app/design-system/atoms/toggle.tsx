import { View } from "react-native";
import { themedSheets, useInks, useSheet } from "../theme";
import { CORNER, GAP, ICON, SIZE } from "../tokens";
import { Pictogram } from "./pictogram";
import { Spinner } from "./spinner";
import { Tappable } from "./tappable";

type Props = { label: string; isOn: boolean; onPress(): void; busy: boolean; disabled: boolean };

/** Unlike the system's switch, it moves only once `isOn` does, so it never claims too much. */
export function Toggle({ label, isOn, onPress, busy, disabled }: Props) {
  const sheet = useSheet(SHEETS);
  const { text } = useInks();
  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={sheet.target}
    >
      <View style={[sheet.track, isOn && sheet.trackOn]}>
        <View style={sheet.knob}>
          {busy ? (
            <Spinner size={ICON.small} />
          ) : (
            <Pictogram name={isOn ? "check" : "close"} size={ICON.small} color={text} />
          )}
        </View>
      </View>
    </Tappable>
  );
}

const SHEETS = themedSheets((inks) => ({
  target: { justifyContent: "center" },
  track: {
    width: SIZE.button,
    padding: GAP.hair,
    borderRadius: CORNER.round,
    backgroundColor: inks.outline,
  },
  trackOn: { alignItems: "flex-end", backgroundColor: inks.tones.safe.ink },
  knob: {
    width: SIZE.button / 2,
    aspectRatio: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: CORNER.round,
    backgroundColor: inks.panel,
  },
}));
