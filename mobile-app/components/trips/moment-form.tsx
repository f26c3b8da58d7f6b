import { useState } from "react";
import { Keyboard } from "react-native";
import { ActionButton } from "@/design-system";
import { useCopy } from "@/i18n/use-copy";
import { MomentFields } from "../dates/moment-fields";
import { readMomentText } from "../dates/moment-text";

export function MomentForm({ onLookUp }: { onLookUp(moments: number[]): void }) {
  const copy = useCopy();
  const { t, formats } = copy;
  const [text, setText] = useState({ day: formats.typedDay(Date.now()), time: "" });
  const [wasSent, setWasSent] = useState(false);
  const { moments, problems } = readMomentText(copy, text);

  function send() {
    setWasSent(true);
    if (moments.length > 0) Keyboard.dismiss();
    onLookUp(moments);
  }

  return (
    <>
      <MomentFields
        labels={{ day: t("lookup.date"), time: t("lookup.time") }}
        value={text}
        problems={wasSent ? problems : undefined}
        onChange={setText}
        enterKeyHint="search"
        onSubmitEditing={send}
      />
      <ActionButton label={t("lookup.submit")} onPress={send} />
    </>
  );
}
