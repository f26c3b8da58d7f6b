import { type ReactNode, type Ref, useState } from "react";
import { TextInput, type TextInputProps } from "react-native";
import { AppText } from "../atoms/app-text";
import { Icon, type IconName } from "../atoms/icon";
import { Column, Row } from "../atoms/layout";
import { createThemedStyles, useColors, useScheme, useThemedStyles } from "../theme";
import { RADIUS, SIZE, SPACING, TYPOGRAPHY } from "../tokens";
import { useAnnouncement } from "../use-announcement";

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
  const { muted, tones } = useColors();
  const scheme = useScheme();
  const [focused, setFocused] = useState(false);
  useAnnouncement(problem);

  return (
    <Column gap="sm">
      {!icon && (
        <AppText variant="label" muted>
          {label}
        </AppText>
      )}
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
      {problem ? (
        <AppText role="alert" aria-live="polite" variant="control" color={tones.caution.accent}>
          {problem}
        </AppText>
      ) : null}
      {hint && !problem ? (
        <AppText variant="small" muted>
          {hint}
        </AppText>
      ) : null}
    </Column>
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
