import type { ReactNode } from "react";
import { DetailRow, LinkRow, TitledPanel } from "@/design-system";
import { useCopy } from "@/i18n/use-copy";

type Props = { unitSerial: string; onRename(): void; children: ReactNode };

export function VehicleGroup({ unitSerial, onRename, children }: Props) {
  const { t } = useCopy();
  return (
    <TitledPanel title={t("settings.vehicle")}>
      <DetailRow label={t("fields.serial")} value={unitSerial} />
      <LinkRow icon="pencil" label={t("settings.rename")} onPress={onRename} />
      {children}
    </TitledPanel>
  );
}
