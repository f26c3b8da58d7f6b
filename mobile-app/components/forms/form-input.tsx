import { useState } from "react";
import { ActionButton, TextField, type TextFieldProps } from "@/design-system";
import { useCopy } from "@/i18n/use-copy";
import type { FieldSpec } from "./fields";

type Props = Omit<TextFieldProps, "label"> & { spec: FieldSpec; isWrong: boolean };

export function FormInput({ spec: { label, problem, hint, input }, isWrong, ...box }: Props) {
  const { t } = useCopy();
  const [revealed, setRevealed] = useState(false);
  return (
    <TextField
      label={t(label)}
      hint={hint && t(hint)}
      problem={isWrong ? t(problem) : undefined}
      {...input}
      {...box}
      secureTextEntry={input.secureTextEntry && !revealed}
      trailing={
        input.secureTextEntry && (
          <ActionButton
            shape="square"
            tone="plain"
            icon={revealed ? "eye-off-outline" : "eye-outline"}
            label={t(revealed ? "fields.conceal" : "fields.reveal")}
            onPress={() => setRevealed(!revealed)}
          />
        )
      }
    />
  );
}
