import { memo } from "react";
import { useClocked } from "@/composition/use-clock";
import { useCopy } from "@/composition/use-copy";
import { useVehicle } from "@/composition/use-fleet";
import {
  Column,
  GAP,
  Level,
  Panel,
  Pill,
  Row,
  SIZE,
  themedSheets,
  useInks,
  useSheet,
  Words,
} from "@/design-system";
import { inline } from "@/i18n/formats";
import { describeAge, dotted } from "@/i18n/phrases";
import { useDoubt } from "./use-doubt";
import { batteryLook, DOUBT_ICON, isDriving, MODE_LOOKS } from "./vehicle-view";

type Props = { id: string; onOpen(id: string): void };

/** Follows its own vehicle, so that an update renders no other card. */
export const VehicleCard = memo(function VehicleCard({ id, onOpen }: Props) {
  const copy = useCopy();
  const { t, formats } = copy;
  const sheet = useSheet(SHEETS);
  const { tones } = useInks();
  const vehicle = useVehicle(id);
  const state = vehicle?.state ?? null;
  const doubt = useDoubt(state);
  const contact = useClocked((now) =>
    dotted(
      state && !doubt && isDriving(state, now) && t("fleet.driving"),
      describeAge(copy, state?.reportedAt, now),
    ),
  );
  if (!vehicle) return null;

  const volts = state?.batteryV ?? null;
  const battery = batteryLook(volts);
  return (
    <Panel
      stale={doubt !== null}
      onPress={() => onOpen(id)}
      style={[sheet.card, state?.alarm && sheet.alarmed]}
    >
      <Row wrap style={sheet.top}>
        <Column gap="hair" style={sheet.names}>
          <Words as="title">{vehicle.name}</Words>
          {vehicle.plate ? (
            <Words as="mono" muted>
              {vehicle.plate}
            </Words>
          ) : null}
        </Column>
        <Row wrap gap="tight" style={sheet.names}>
          {state?.alarm && <Pill icon="alarm-light" tone="alarm" label={t("status.alarm")} />}
          {doubt && (
            <Pill
              icon={DOUBT_ICON}
              tone="quiet"
              label={dotted(t(`status.${doubt}`), state && t(`modes.was.${state.armMode}`))}
            />
          )}
          {state && !doubt && (
            <Pill
              icon={MODE_LOOKS[state.armMode].icon}
              tone={state.alarm ? "quiet" : MODE_LOOKS[state.armMode].tone}
              label={t(`modes.names.${state.armMode}`)}
            />
          )}
        </Row>
      </Row>
      <Row wrap style={sheet.foot}>
        <Level
          width={SIZE.tile}
          share={battery.share}
          tone={doubt && !battery.isLow ? "quiet" : battery.tone}
        />
        <Words as="strong" color={battery.isLow ? tones.caution.ink : undefined}>
          {dotted(inline(formats.volts(volts)), battery.isLow && t("fleet.low"))}
        </Words>
        <Words as="mono" muted style={sheet.contact}>
          {contact}
        </Words>
      </Row>
    </Panel>
  );
});

const SHEETS = themedSheets((inks) => ({
  card: {
    marginBottom: GAP.near,
    padding: GAP.apart - GAP.hair,
    borderWidth: GAP.hair,
    borderColor: inks.panel,
  },
  alarmed: { borderColor: inks.tones.alarm.ink },
  top: { alignItems: "flex-start", justifyContent: "space-between" },
  names: { flexShrink: 1 },
  foot: { rowGap: GAP.hair },
  contact: { marginLeft: "auto" },
}));
