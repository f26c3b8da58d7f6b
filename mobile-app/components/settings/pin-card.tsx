import { AppText, DetailRow, Panel, SPACING, useAnnouncement } from "@/design-system";
import { useCopy } from "@/i18n/use-copy";

export function PinCard({ unitSerial, pin }: { unitSerial: string; pin: string }) {
  const { t } = useCopy();
  useAnnouncement(`${t("pin.title")}: ${[...pin].join(" ")}`, { atFirst: true });
  return (
    <Panel>
      <DetailRow label={t("fields.serial")} value={unitSerial} />
      <AppText
        role="status"
        variant="display"
        centered
        selectable
        style={{ letterSpacing: SPACING.md, paddingVertical: SPACING.xl }}
      >
        {pin}
      </AppText>
      <AppText>{t("pin.writeDown")}</AppText>
    </Panel>
  );
}
