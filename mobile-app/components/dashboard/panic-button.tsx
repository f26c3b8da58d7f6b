import { ActionButton, HoldButton } from "@/design-system";
import { useCopy } from "@/i18n/use-copy";
import type { CommandSender } from "../commands/command-sender";

const HOLD_MS = 2000;

type Props = { isOn: boolean; sender: CommandSender; onTouch(): void };

export function PanicButton({ isOn, sender: { buttonFor, send }, onTouch }: Props) {
  const { t } = useCopy();
  if (isOn) return <ActionButton tone="alarm" icon="volume-off" {...buttonFor("panic_off")} />;

  const { label, busy, disabled, onPress } = buttonFor("panic_on");
  return (
    <HoldButton
      icon="bullhorn"
      label={t("panic.hold")}
      holdingLabel={t("panic.holding")}
      holdMs={HOLD_MS}
      busy={busy}
      disabled={disabled}
      onTouch={onTouch}
      onHeld={onPress}
      onActivate={() =>
        send(
          "panic_on",
          {},
          {
            title: t("panic.question"),
            body: t("panic.questionDetail"),
            confirmLabel: label,
            tone: "alarm",
          },
        )
      }
    />
  );
}
