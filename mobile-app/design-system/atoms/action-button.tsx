import { StyleSheet } from "react-native";
import { useInks } from "../theme";
import { CORNER, GAP, SIZE, type Tone } from "../tokens";
import { Pictogram, type PictogramName } from "./pictogram";
import { Spinner } from "./spinner";
import { Tappable } from "./tappable";
import { Words } from "./words";

export type ActionProps = {
  label: string;
  onPress(): void;
  icon?: PictogramName;
  tone?: Tone;
  /** A `square` shows only its icon, and a `tile` shares a row with others. */
  shape?: "bar" | "chip" | "square" | "tile";
  busy?: boolean;
  disabled?: boolean;
};

export function ActionButton({
  label,
  onPress,
  icon,
  tone = "strong",
  shape = "bar",
  busy,
  disabled,
}: ActionProps) {
  const { fill, on } = useInks().tones[tone];
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[sheet.base, sheet[shape], { backgroundColor: fill }]}
    >
      {busy ? <Spinner color={on} /> : icon && <Pictogram name={icon} color={on} />}
      {shape !== "square" && (
        <Words as={shape === "bar" ? "strong" : "control"} color={on} centered>
          {label}
        </Words>
      )}
    </Tappable>
  );
}

const sheet = StyleSheet.create({
  base: {
    alignItems: "center",
    justifyContent: "center",
    gap: GAP.tight,
    borderRadius: CORNER.control,
  },
  bar: {
    flexDirection: "row",
    minHeight: SIZE.button,
    paddingHorizontal: GAP.apart,
    paddingVertical: GAP.tight,
  },
  chip: { flexDirection: "row", paddingHorizontal: GAP.near + GAP.hair },
  square: {},
  tile: {
    flex: 1,
    minHeight: SIZE.tile,
    borderRadius: CORNER.panel,
    paddingVertical: GAP.near,
    paddingHorizontal: GAP.hair,
  },
});
