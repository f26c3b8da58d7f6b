import { GuardedButton, Row } from "@/design-system";
import { modesOf } from "@/domain/abilities";
import { isInAlarm, type VehicleStatus } from "@/domain/vehicle-status";
import { useCopy } from "@/i18n/use-copy";
import type { CommandSender } from "../commands/command-sender";
import { explainMode, MODE_LOOKS } from "../status/vehicle-view";

type Props = { status: VehicleStatus; sender: CommandSender };

export function ModeButtons({ status, sender }: Props) {
  const { state, staleness, capabilities } = status;
  const copy = useCopy();
  const { t } = copy;
  const { buttonFor, send } = sender;
  const mode = state?.armMode ?? "disarmed";
  const modeTone = staleness || isInAlarm(status) ? "quiet" : "safe";
  const otherModes = modesOf(capabilities, mode).filter((each) => each !== "armed");

  return (
    <Row stretch>
      <GuardedButton
        shape="tile"
        icon={MODE_LOOKS[mode === "disarmed" ? "armed" : "disarmed"].icon}
        {...buttonFor(mode === "disarmed" ? "arm" : "disarm")}
      />
      {otherModes.map((each) => {
        const button = buttonFor(each);
        // The mode that is on offers the way back to plain Armed.
        const offerArmed = () =>
          send(
            "arm",
            {},
            {
              title: t("modes.isOn", { mode: button.label }),
              body: explainMode(copy, each, capabilities),
              confirmLabel: t("modes.switchToArmed"),
            },
          );
        return (
          <GuardedButton
            key={each}
            meaning={mode === each ? "arm" : each}
            shape="tile"
            icon={MODE_LOOKS[each].icon}
            {...button}
            tone={mode === each ? modeTone : "plain"}
            onPress={mode === each ? offerArmed : button.onPress}
          />
        );
      })}
    </Row>
  );
}
