import type { Grant, Person, Role } from "@vanwarden/contract";
import { ActionButton, AppText, BadgeRow, type IconName, TitledPanel } from "@/design-system";
import { useCopy } from "@/i18n/use-copy";
import { describeCodeEnd, describeGrant, type Ending, endingOf } from "./grant-view";

const ICONS: Record<Role, IconName> = {
  owner: "key-variant",
  manager: "account-cog",
  guest: "account-clock",
};

type Props = {
  owner: Person;
  grants: Grant[];
  viewer: { id: string; role: Role };
  now: number;
  endingIds: string[];
  onEnd(ending: Ending, grants: Grant[]): void;
};

export function PeopleList({ owner, grants, viewer, now, endingIds, onEnd }: Props) {
  const copy = useCopy();
  const { t } = copy;
  const invitations = grants.filter(({ user }) => !user);
  const nameOf = ({ id, displayName: name }: Person) =>
    id === viewer.id ? t("people.you", { name }) : name;

  function renderGrant(grant: Grant) {
    const { id, role, user, note } = grant;
    const name = user ? nameOf(user) : (note ?? t("people.unnamed"));
    const ending = endingOf(grant, viewer.id, viewer.role);
    const lines = describeGrant(copy, grant, now);
    if (!user) lines.push(t("people.codeUntil", { time: describeCodeEnd(copy, grant) }));
    return (
      <BadgeRow
        key={id}
        icon={user ? ICONS[role] : "email-outline"}
        tone="quiet"
        title={name}
        detail={lines.join("\n")}
      >
        {ending && (
          <ActionButton
            shape="square"
            tone="quiet"
            icon={ending === "leave" ? "logout" : "close"}
            label={t(`people.end.${ending}.label`, { name })}
            busy={endingIds.includes(id)}
            onPress={() => onEnd(ending, [grant])}
          />
        )}
      </BadgeRow>
    );
  }

  return (
    <>
      <TitledPanel title={t("people.withAccess")}>
        <BadgeRow
          icon={ICONS.owner}
          tone="quiet"
          title={nameOf(owner)}
          detail={t("people.roles.owner")}
        />
        {grants.filter(({ user }) => user).map(renderGrant)}
      </TitledPanel>
      {invitations.length > 0 && (
        <TitledPanel title={t("people.invited")}>{invitations.map(renderGrant)}</TitledPanel>
      )}
      {grants.length === 0 && <AppText muted>{t("people.alone")}</AppText>}
    </>
  );
}
