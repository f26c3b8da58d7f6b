import { GrantRows } from "@/components/people/grant-rows";
import { useNow } from "@/composition/use-clock";
import { useOwnGrants } from "@/composition/use-grants";
import { LinkRow, TitledPanel } from "@/design-system";
import { covers } from "@/domain/access";
import type { KnownVehicle } from "@/domain/fleet";
import { useCopy } from "@/i18n/use-copy";
import { useGrantEnding } from "../hooks/use-grant-ending";

/** For a manager or guest: whose vehicle this is, for how long they have it, and the way out. */
export function OwnAccess({ vehicle, onLeft }: { vehicle: KnownVehicle; onLeft(): void }) {
  const { t } = useCopy();
  const now = useNow();
  const { endingIds, onEnd } = useGrantEnding(onLeft);
  const held = (useOwnGrants().data ?? []).filter(
    (grant) => covers(grant, vehicle) && Date.parse(grant.from) <= now,
  );
  const [longest] = held
    .filter(({ role }) => role === vehicle.role)
    .sort((a, b) => (!a.until || (b.until && a.until > b.until) ? -1 : 1));
  if (!longest) return null;
  return (
    <TitledPanel title={t("people.own")}>
      <GrantRows grant={longest} now={now} />
      <LinkRow
        icon="logout"
        label={t("people.end.leave.action")}
        busy={endingIds.length > 0}
        onPress={() => onEnd("leave", held)}
      />
    </TitledPanel>
  );
}
