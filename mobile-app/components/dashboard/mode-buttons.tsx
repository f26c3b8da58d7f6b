import { useCopy } from "@/composition/use-copy";
import { ActionButton, Row } from "@/design-system";
import type { Commander } from "../commands/use-commander";
import { MODE_LOOKS } from "../fleet/vehicle-view";
import type { Sighting } from "./status-view";

type Props = { sighting: Sighting; commander: Commander };

export function ModeButtons({ sighting: { state, doubt }, commander }: Props) {
  const { t } = useCopy();
  const { buttonFor, send } = commander;
  const mode = state?.armMode ?? "disarmed";
  const modeTone = doubt || state?.alarm ? "quiet" : "safe";

  return (
    <Row stretch>
      <ActionButton
        shape="tile"
        icon={MODE_LOOKS[mode === "disarmed" ? "armed" : "disarmed"].icon}
        {...buttonFor(mode === "disarmed" ? "arm" : "disarm")}
      />
      {(["active_security", "stay_home"] as const).map((each) => {
        const button = buttonFor(each);
        // The mode that is on offers the way back to plain Armed.
        const offerArmed = () =>
          send(
            "arm",
            {},
            {
              title: t("modes.isOn", { mode: button.label }),
              body: t(`modes.lines.${each}`),
              confirm: t("modes.switchToArmed"),
            },
          );
        return (
          <ActionButton
            key={each}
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
