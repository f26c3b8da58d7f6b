import { useNavigation } from "@react-navigation/native";
import { type Permission, permits } from "@vanwarden/contract";
import { temporaryModeTitle } from "@/components/limits/limit-view";
import {
  Column,
  DetailRow,
  type IconName,
  LinkRow,
  Panel,
  SPACING,
  TitledPanel,
} from "@/design-system";
import type { KnownVehicle } from "@/domain/fleet";
import type { CopyKey } from "@/i18n/copy";
import { useCopy } from "@/i18n/use-copy";
import { RemovalRow } from "./removal-row";

const LINKS = {
  Limits: { icon: "bell-alert", label: "limits.title", needs: "configure" },
  TemporaryMode: { icon: "ferry", label: "temporaryMode.title", needs: "command" },
  People: { icon: "account-multiple", label: "people.title", needs: "invite_guests" },
  ReportStolen: { icon: "police-badge", label: "theft.title", needs: "report_stolen" },
  RenameVehicle: { icon: "pencil", label: "settings.rename", needs: "configure" },
  Rentals: { icon: "key-variant", label: "rentals.title", needs: "rent_out" },
  PositionHistory: { icon: "map-clock", label: "retention.title", needs: "erase" },
  NewPin: { icon: "dialpad", label: "pin.title", needs: "renew_pin" },
} satisfies Record<string, { icon: IconName; label: CopyKey; needs: Permission }>;

type Props = { vehicle: KnownVehicle };

function Link({ to, vehicle, title }: Props & { to: keyof typeof LINKS; title?: string }) {
  const { t } = useCopy();
  const navigation = useNavigation();
  const { icon, label, needs } = LINKS[to];
  const open = () => navigation.navigate(to, { vehicleId: vehicle.id });
  return (
    permits(vehicle.role, needs) && <LinkRow icon={icon} label={title ?? t(label)} onPress={open} />
  );
}

/** What is needed on the road or in a hurry, and so heads the Settings tab. */
export function EverydayLinks({ vehicle }: Props) {
  const copy = useCopy();
  return (
    <Panel rows>
      <Link to="Limits" vehicle={vehicle} />
      <Link to="TemporaryMode" vehicle={vehicle} title={temporaryModeTitle(copy, vehicle.role)} />
      <Link to="People" vehicle={vehicle} />
      <Link to="ReportStolen" vehicle={vehicle} />
    </Panel>
  );
}

export function VehicleLinks({ vehicle, onRemoved }: Props & { onRemoved(): void }) {
  const { t } = useCopy();
  return (
    <TitledPanel rows title={t("settings.vehicle")}>
      <Column style={{ paddingVertical: SPACING.md }}>
        <DetailRow label={t("fields.serial")} value={vehicle.unitSerial} />
      </Column>
      <Link to="RenameVehicle" vehicle={vehicle} />
      <Link to="Rentals" vehicle={vehicle} />
      <Link to="PositionHistory" vehicle={vehicle} />
      <Link to="NewPin" vehicle={vehicle} />
      {permits(vehicle.role, "remove") && <RemovalRow vehicle={vehicle} onRemoved={onRemoved} />}
    </TitledPanel>
  );
}
