import { describeVehicles } from "@/components/people/grant-view";
import { Notice } from "@/design-system";
import { useCopy } from "@/i18n/use-copy";
import { useGrantEnding } from "../hooks/use-grant-ending";
import type { WaitingGrant } from "../hooks/use-waiting-grants";

export function WaitingGrants({ grants }: { grants: WaitingGrant[] }) {
  const copy = useCopy();
  const { t, formats } = copy;
  const { endingIds, onEnd } = useGrantEnding();
  return grants.map((grant) => (
    <Notice
      key={grant.id}
      tone="quiet"
      icon="calendar-clock"
      title={describeVehicles(copy, grant)}
      detail={t(grant.hasBegun ? "people.noneYet" : "people.appearsAt", {
        time: formats.dayAndTime(grant.from),
      })}
      action={{
        label: t("people.end.leave.action"),
        busy: endingIds.includes(grant.id),
        onPress: () => onEnd("leave", [grant]),
      }}
    />
  ));
}
