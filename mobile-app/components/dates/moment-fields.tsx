import { useState } from "react";
import { ActionButton, Column, Dialog, Row, TextField, type TextFieldProps } from "@/design-system";
import { useCopy } from "@/i18n/use-copy";
import { Calendar } from "./calendar";
import { type MomentText, readMomentText } from "./moment-text";

type Props = Pick<TextFieldProps, "enterKeyHint" | "onSubmitEditing"> & {
  labels: MomentText;
  value: MomentText;
  problems?: Partial<MomentText>;
  onChange(value: MomentText): void;
};

export function MomentFields({ labels, value, problems, onChange, ...lastField }: Props) {
  const copy = useCopy();
  const { t, formats } = copy;
  const [isPicking, setPicking] = useState(false);
  const { day } = readMomentText(copy, value);

  function pick(picked: number) {
    onChange({ ...value, day: formats.typedDay(picked) });
    setPicking(false);
  }

  return (
    <>
      <Row stretch>
        <Column style={{ flex: 3 }}>
          <TextField
            label={labels.day}
            value={value.day}
            onChangeText={(text) => onChange({ ...value, day: text })}
            keyboardType="numbers-and-punctuation"
            problem={problems?.day}
            trailing={
              <ActionButton
                shape="square"
                tone="plain"
                icon="calendar"
                label={t("lookup.calendar")}
                onPress={() => setPicking(true)}
              />
            }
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
      {isPicking && (
        <Dialog
          title={t("lookup.calendar")}
          actions={[]}
          cancel={{ label: t("common.cancel"), onPress: () => setPicking(false) }}
        >
          <Calendar first={day ? new Date(...day, 12).getTime() : undefined} onPick={pick} />
        </Dialog>
      )}
    </>
  );
}
