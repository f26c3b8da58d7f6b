import { useState } from "react";
import { ActionButton, Dialog, TextField, type TextFieldProps } from "@/design-system";
import { useCopy } from "@/i18n/use-copy";
import { Calendar } from "./calendar";
import { readMomentText } from "./moment-text";

type Props = TextFieldProps & { value: string; onChangeText(text: string): void };

/** A date that is typed, or picked from the calendar. */
export function DayField(field: Props) {
  const copy = useCopy();
  const { t, formats } = copy;
  const [isPicking, setPicking] = useState(false);
  const { day } = readMomentText(copy, { day: field.value, time: "" });

  function pick(picked: number) {
    field.onChangeText(formats.typedDay(picked));
    setPicking(false);
  }

  return (
    <>
      <TextField
        {...field}
        keyboardType="numbers-and-punctuation"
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
