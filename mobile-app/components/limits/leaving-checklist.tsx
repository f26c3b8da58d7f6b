import type { TemporaryModeKind, VehicleState } from "@vanwarden/contract";
import { AppText, GuardedButton, IconLine, type IconName, TitledPanel } from "@/design-system";
import type { EquippedVehicle } from "@/domain/abilities";
import { leavingSteps } from "@/domain/leaving-steps";
import { useCopy } from "@/i18n/use-copy";
import type { CommandSender } from "../commands/command-sender";

const ICONS = {
  heater_stop: "fire-off",
  stay_home: "bed",
  gas_close: "pipe-valve",
} satisfies Record<string, IconName>;

type Props = {
  kind: TemporaryModeKind;
  vehicle: EquippedVehicle;
  state: VehicleState;
  sender: CommandSender;
};

export function LeavingChecklist({ kind, vehicle, state, sender }: Props) {
  const { t } = useCopy();
  const steps = leavingSteps(kind, vehicle, state);
  const stepOf = (wanted: keyof typeof ICONS) => steps.find(({ type }) => type === wanted);
  if (kind === "workshop" && steps.every(({ isDone }) => isDone)) return null;

  return (
    <TitledPanel title={t("temporaryMode.beforeLeaving")}>
      {steps.map(({ type, isDone }) =>
        isDone ? (
          <IconLine key={type} icon="check-circle" text={t(`temporaryMode.done.${type}`)} />
        ) : (
          <GuardedButton key={type} icon={ICONS[type]} {...sender.buttonFor(type)} />
        ),
      )}
      {kind === "ferry" && !stepOf("gas_close") && (
        <IconLine icon="propane-tank" text={t("temporaryMode.gasByHand")} />
      )}
      {stepOf("stay_home")?.isDone === false && (
        <AppText variant="small" muted>
          {t("temporaryMode.stayHome")}
        </AppText>
      )}
    </TitledPanel>
  );
}
