import { ScrollView, View } from "react-native";
import { Tappable } from "../atoms/tappable";
import { Words } from "../atoms/words";
import { themedSheets, useInks, useSheet } from "../theme";
import { CORNER, GAP } from "../tokens";

type Props<Value> = {
  label: string;
  options: { value: Value; label: string; disabled?: boolean }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
  /** It lies on a panel, not on the page. */
  sunken?: boolean;
  scrolls?: boolean;
};

export function ChoiceBar<Value extends string>({
  label,
  options,
  value,
  onChange,
  sunken,
  scrolls,
}: Props<Value>) {
  const sheet = useSheet(SHEETS);
  const { tones } = useInks();
  const choices = options.map((option) => {
    const isChosen = option.value === value;
    return (
      <Tappable
        key={option.value}
        role="radio"
        aria-checked={isChosen}
        disabled={option.disabled}
        onPress={() => onChange(option.value)}
        style={[sheet.choice, isChosen && sheet.chosen]}
      >
        <Words as="control" centered color={isChosen ? tones.strong.on : undefined}>
          {option.label}
        </Words>
      </Tappable>
    );
  });

  return (
    <View role="radiogroup" aria-label={label} style={[sheet.bar, sunken && sheet.sunken]}>
      {scrolls ? (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={sheet.scrolled}
        >
          {choices}
        </ScrollView>
      ) : (
        choices
      )}
    </View>
  );
}

const SHEETS = themedSheets((inks) => ({
  bar: {
    flexDirection: "row",
    padding: GAP.hair,
    borderRadius: CORNER.control + GAP.hair,
    backgroundColor: inks.panel,
    overflow: "hidden",
  },
  sunken: { backgroundColor: inks.page },
  scrolled: { flexGrow: 1 },
  choice: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: GAP.near + GAP.hair,
    borderRadius: CORNER.control,
  },
  chosen: { backgroundColor: inks.tones.strong.fill },
}));
