import { type ReactNode, type Ref, useState } from "react";
import { TextInput, type TextInputProps } from "react-native";
import { Icon, type IconName } from "../atoms/icon";
import { Row } from "../atoms/layout";
import { createThemedStyles, useColors, useScheme, useThemedStyles } from "../theme";
import { RADIUS, SIZE, SPACING, TYPOGRAPHY } from "../tokens";
import { Field } from "./field";

export type TextFieldProps = TextInputProps & {
  label: string;
  /** Stands for the label, which then shows inside the empty box. */
  icon?: IconName;
  hint?: string;
  problem?: string;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
};

export function TextField({ label, icon, hint, problem, trailing, ...input }: TextFieldProps) {
  const styles = useThemedStyles(STYLES);
  const { muted } = useColors();
  const scheme = useScheme();
  const [focused, setFocused] = useState(false);

  return (
    <Field label={icon ? undefined : label} hint={hint} problem={problem}>
      <Row
        gap="sm"
        style={[styles.box, focused && styles.focused, Boolean(problem) && styles.wrong]}
      >
        {icon && <Icon name={icon} color={muted} />}
        <TextInput
          aria-label={label}
          placeholder={icon && label}
          placeholderTextColor={muted}
          keyboardAppearance={scheme}
          autoCorrect={false}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[styles.input, input.multiline && styles.tall]}
          {...input}
        />
        {trailing}
      </Row>
    </Field>
  );
}

const STYLES = createThemedStyles((colors) => ({
  box: {
    paddingLeft: SPACING.md + SPACING.xs,
    borderRadius: RADIUS.control,
    borderWidth: SPACING.xs,
    borderColor: colors.divider,
    backgroundColor: colors.panel,
  },
  focused: { borderColor: colors.text },
  wrong: { borderColor: colors.tones.caution.accent },
  tall: { minHeight: SIZE.tile, paddingVertical: SPACING.md, textAlignVertical: "top" },
  input: {
    flex: 1,
    minWidth: 0,
    paddingRight: SPACING.md,
    minHeight: SIZE.target,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize + 1,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
}));
