import { useAdapters } from "@/composition/adapters";
import { ActionButton, HoldButton } from "@/design-system";
import { useCopy } from "@/i18n/use-copy";
import type { CommandSender } from "@/screens/hooks/use-command-sender";

const HOLD_MS = 2000;

export function PanicButton({
  isOn,
  sender: { buttonFor, send },
}: {
  isOn: boolean;
  sender: CommandSender;
}) {
  const { t } = useCopy();
  const { haptics } = useAdapters();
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
      onTouch={() => haptics("touch")}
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
