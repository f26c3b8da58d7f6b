import {
  batteryLimitAt,
  DEFAULT_LIMITS,
  type LimitName,
  type Limits,
  voltageScale,
} from "@vanwarden/contract";
import { AppText, type Quantity } from "@/design-system";
import type { VehicleStatus } from "@/domain/vehicle-status";
import { withUnit } from "@/i18n/formats";
import { joinParts } from "@/i18n/phrases";
import { useCopy } from "@/i18n/use-copy";
import { MeasureField } from "../forms/measure-field";
import { NumberField } from "../forms/number-field";
import { CountryPicker } from "./country-picker";
import { DurationField } from "./duration-field";
import { DAY_MIN, HOUR_MIN } from "./limit-view";

const SLIDERS = {
  interiorAboveC: { min: 15, max: 60, step: 1 },
  interiorBelowC: { min: -15, max: 20, step: 1 },
  speedAboveKmh: { min: 30, max: 180, step: 5 },
};
const VOLTS = { min: 10.5, max: 13.4, step: 0.1 };
const SILENCE_STEPS = [
  ...[0.25, 0.5, 1, 2, 3, 6, 12].map((hours) => hours * HOUR_MIN),
  ...[1, 2, 3, 7].map((days) => days * DAY_MIN),
];

type Props = {
  name: LimitName;
  values: Limits;
  status: VehicleStatus;
  onChange(change: Partial<Limits>): void;
};

/** The value of a limit that is switched on. */
export function LimitField({ name, values, status, onChange }: Props) {
  const { t, formats } = useCopy();
  const { state, staleness, capabilities } = status;
  if (name === "countries")
    return (
      <CountryPicker
        codes={values.countries ?? []}
        onChange={(countries) => onChange({ countries })}
      />
    );

  const value = Number(values[name]);
  const field = {
    label: t(`limits.fields.${name}`),
    onChange: (next: number) => onChange({ [name]: next }),
  };
  const present = (shown: Quantity) =>
    staleness || !shown.unit ? undefined : t("limits.now", { value: withUnit(shown) });

  switch (name) {
    case "silentForMin": {
      const note = capabilities.staysConnected ? undefined : t("limits.quietWhenParked");
      return <DurationField {...field} note={note} steps={SILENCE_STEPS} minutes={value} />;
    }
    case "speedAboveKmh":
      return (
        <MeasureField
          {...field}
          kind="kmh"
          note={t("limits.speedLasts")}
          range={SLIDERS[name]}
          value={value}
        />
      );
    case "batteryBelowV": {
      const batteryV = state?.batteryV ?? null;
      const volts = batteryLimitAt(value, batteryV ?? value);
      const scale = voltageScale(volts);
      return (
        <>
          <NumberField
            {...field}
            note={joinParts(t("limits.batteryLasts"), present(formats.volts(batteryV)))}
            range={VOLTS}
            value={volts / scale}
            shown={formats.volts(volts)}
          />
          {value === DEFAULT_LIMITS.batteryBelowV && (
            <AppText variant="small" muted>
              {t("limits.batteryDefault")}
            </AppText>
          )}
        </>
      );
    }
    default: {
      const note = present(formats.celsius(state?.interiorTempC ?? null));
      return (
        <MeasureField {...field} kind="celsius" note={note} range={SLIDERS[name]} value={value} />
      );
    }
  }
}
