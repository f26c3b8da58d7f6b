import { type ReactNode, type Ref, useState } from "react";
import { TextInput, type TextInputProps } from "react-native";
import { Column, Row } from "../atoms/layout";
import { Pictogram, type PictogramName } from "../atoms/pictogram";
import { Words } from "../atoms/words";
import { themedSheets, useInks, useScheme, useSheet } from "../theme";
import { CORNER, GAP, SIZE, TYPE } from "../tokens";

export type TextBoxProps = TextInputProps & {
  label: string;
  /** Stands for the label, which then shows inside the empty box. */
  icon?: PictogramName;
  hint?: string;
  problem?: string;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
};

export function TextBox({ label, icon, hint, problem, trailing, ...input }: TextBoxProps) {
  const sheet = useSheet(SHEETS);
  const { muted, tones } = useInks();
  const scheme = useScheme();
  const [focused, setFocused] = useState(false);

  return (
    <Column gap="tight">
      {!icon && (
        <Words as="label" muted>
          {label}
        </Words>
      )}
      <Row
        gap="tight"
        style={[sheet.box, focused && sheet.focused, Boolean(problem) && sheet.wrong]}
      >
        {icon && <Pictogram name={icon} color={muted} />}
        <TextInput
          aria-label={label}
          placeholder={icon && label}
          placeholderTextColor={muted}
          keyboardAppearance={scheme}
          autoCorrect={false}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={sheet.input}
          {...input}
        />
        {trailing}
      </Row>
      {problem ? (
        <Words role="alert" as="control" color={tones.caution.ink}>
          {problem}
        </Words>
      ) : null}
      {hint && !problem ? (
        <Words as="small" muted>
          {hint}
        </Words>
      ) : null}
    </Column>
  );
}

const SHEETS = themedSheets((inks) => ({
  box: {
    paddingLeft: GAP.near + GAP.hair,
    borderRadius: CORNER.control,
    borderWidth: GAP.hair,
    borderColor: inks.rule,
    backgroundColor: inks.panel,
  },
  focused: { borderColor: inks.text },
  wrong: { borderColor: inks.tones.caution.ink },
  input: {
    flex: 1,
    minWidth: 0,
    paddingRight: GAP.near,
    minHeight: SIZE.target,
    fontFamily: TYPE.body.fontFamily,
    fontSize: TYPE.body.fontSize + 1,
    color: inks.text,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
}));
