import { Column, Row, TextField, type TextFieldProps } from "@/design-system";
import { DayField } from "./day-field";
import type { MomentText } from "./moment-text";

type Props = Pick<TextFieldProps, "enterKeyHint" | "onSubmitEditing"> & {
  labels: MomentText;
  value: MomentText;
  problems?: Partial<MomentText>;
  onChange(value: MomentText): void;
};

export function MomentFields({ labels, value, problems, onChange, ...lastField }: Props) {
  return (
    <Row stretch>
      <Column style={{ flex: 3 }}>
        <DayField
          label={labels.day}
          value={value.day}
          onChangeText={(text) => onChange({ ...value, day: text })}
          problem={problems?.day}
        />
      </Column>
      <Column style={{ flex: 2 }}>
        <TextField
          label={labels.time}
          placeholder="14:05"
          value={value.time}
          onChangeText={(text) => onChange({ ...value, time: text })}
          keyboardType="numbers-and-punctuation"
          problem={problems?.time}
          {...lastField}
        />
      </Column>
    </Row>
  );
}
