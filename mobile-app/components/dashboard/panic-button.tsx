import { HoldButton, type Question } from "@/design-system";
import { useCopy } from "@/i18n/use-copy";
import type { CommandSender } from "../commands/command-sender";

const HOLD_MS = 2000;

type Props = {
  isOn: boolean;
  /** A tracker holds its siren for a set time. */
  endsByItself: boolean;
  sender: CommandSender;
  onTouch(): void;
};

export function PanicButton({ isOn, endsByItself, sender: { buttonFor, send }, onTouch }: Props) {
  const { t } = useCopy();
  const { label, busy, disabled } = buttonFor(isOn ? "panic_off" : "panic_on");
  const question: Question = {
    title: t("panic.question"),
    body: t(endsByItself ? "tracker.panicDetail" : "panic.questionDetail"),
    confirmLabel: label,
    tone: "alarm",
  };

  return (
    <HoldButton
      icon={isOn ? "volume-off" : "bullhorn"}
      label={isOn ? label : t("panic.hold")}
      holdingLabel={t("panic.holding")}
      holdMs={HOLD_MS}
      isOn={isOn}
      busy={busy}
      disabled={disabled}
      onTouch={onTouch}
      onHeld={() => send("panic_on")}
      onActivate={() => send("panic_on", {}, question)}
      onStop={() => send("panic_off")}
    />
  );
}
