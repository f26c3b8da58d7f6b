import { type ActionState, DetailRow, LinkRow, TitledPanel } from "@/design-system";
import { useCopy } from "@/i18n/use-copy";

type Props = { unitSerial: string; removal: ActionState; onRename(): void };

export function VehicleGroup({ unitSerial, removal, onRename }: Props) {
  const { t } = useCopy();
  return (
    <TitledPanel title={t("settings.vehicle")}>
      <DetailRow label={t("fields.serial")} value={unitSerial} />
      <LinkRow icon="pencil" label={t("settings.rename")} onPress={onRename} />
      <LinkRow icon="trash-can-outline" label={t("settings.remove")} {...removal} />
    </TitledPanel>
  );
}
