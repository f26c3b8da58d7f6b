import { categoryOfCode } from "@vanwarden/contract";
import { StatusRow } from "@/design-system";
import type { KnownVehicle } from "@/domain/fleet";
import { useCopy } from "@/i18n/use-copy";
import { gasFaults } from "../gas/gas-view";
import { faultMark, refusedSettingsMark } from "../status/marks";

type Props = { vehicle: KnownVehicle; onOpen(screen: "Heater" | "Gas"): void; onSettings(): void };

export function FaultRows({ vehicle, onOpen, onSettings }: Props) {
  const copy = useCopy();
  const { state } = vehicle;
  const heaterFault = state?.faults?.find((code) => categoryOfCode(code) === "heater");
  const refusal = refusedSettingsMark(copy, vehicle);

  return (
    <>
      {gasFaults(state).map(({ code, advice }) => (
        <StatusRow
          key={code}
          {...faultMark(copy, code)}
          detail={copy.t(advice)}
          onPress={() => onOpen("Gas")}
        />
      ))}
      {heaterFault && (
        <StatusRow {...faultMark(copy, heaterFault)} onPress={() => onOpen("Heater")} />
      )}
      {refusal && <StatusRow {...refusal} onPress={onSettings} />}
    </>
  );
}
