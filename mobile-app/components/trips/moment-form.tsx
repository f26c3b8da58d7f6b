import { useState } from "react";
import { Keyboard } from "react-native";
import { ActionButton, Column, Dialog, Row, TextField } from "@/design-system";
import { momentsAt, parseDay, parseTimeOfDay } from "@/domain/typed-moment";
import { useCopy } from "@/i18n/use-copy";
import { Calendar } from "../dates/calendar";

export function MomentForm({ onLookUp }: { onLookUp(moments: number[]): void }) {
  const { t, formats } = useCopy();
  const today = formats.typedDay(Date.now());
  const [dayText, setDayText] = useState(today);
  const [timeText, setTimeText] = useState("");
  const [isPicking, setPicking] = useState(false);
  const [wasSent, setWasSent] = useState(false);

  const monthFirst = formats.typedDay(new Date(2023, 10, 22).getTime()).startsWith("11");
  const day = parseDay(dayText, monthFirst);
  const time = parseTimeOfDay(timeText);
  const moments = day && time ? momentsAt(day, time) : [];
  const timeProblem = time ? day && moments.length === 0 && "lookup.skipped" : "lookup.timeProblem";

  function send() {
    setWasSent(true);
    if (moments.length > 0) Keyboard.dismiss();
    onLookUp(moments);
  }

  function pick(picked: number) {
    setDayText(formats.typedDay(picked));
    setPicking(false);
  }

  return (
    <>
      <Row stretch>
        <Column style={{ flex: 3 }}>
          <TextField
            label={t("lookup.date")}
            value={dayText}
            onChangeText={setDayText}
            keyboardType="numbers-and-punctuation"
            problem={wasSent && !day ? t("lookup.dateProblem", { example: today }) : undefined}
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
            label={t("lookup.time")}
            placeholder="14:05"
            value={timeText}
            onChangeText={setTimeText}
            onSubmitEditing={send}
            keyboardType="numbers-and-punctuation"
            enterKeyHint="search"
            problem={wasSent && timeProblem ? t(timeProblem) : undefined}
          />
        </Column>
      </Row>
      <ActionButton label={t("lookup.submit")} onPress={send} />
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
