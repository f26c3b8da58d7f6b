import type { Grant, Person, Role } from "@vanwarden/contract";
import type { ReactNode } from "react";
import {
  ActionButton,
  AppText,
  Column,
  IconBadge,
  type IconName,
  Row,
  TitledPanel,
} from "@/design-system";
import { useCopy } from "@/i18n/use-copy";
import { describeCodeEnd, describeGrant, type Ending, endingOf } from "./grant-view";

const ICONS: Record<Role, IconName> = {
  owner: "key-variant",
  manager: "account-cog",
  guest: "account-clock",
};

type RowProps = { icon: IconName; name: string; lines: string[]; children?: ReactNode };

function PersonRow({ icon, name, lines, children }: RowProps) {
  return (
    <Row>
      <IconBadge icon={icon} tone="quiet" />
      <Column accessible gap="xs" grow>
        <AppText variant="strong">{name}</AppText>
        <AppText variant="small" muted>
          {lines.join("\n")}
        </AppText>
      </Column>
      {children}
    </Row>
  );
}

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
      <PersonRow key={id} icon={user ? ICONS[role] : "email-outline"} name={name} lines={lines}>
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
      </PersonRow>
    );
  }

  return (
    <>
      <TitledPanel title={t("people.withAccess")}>
        <PersonRow icon={ICONS.owner} name={nameOf(owner)} lines={[t("people.roles.owner")]} />
        {grants.filter(({ user }) => user).map(renderGrant)}
      </TitledPanel>
      {invitations.length > 0 && (
        <TitledPanel title={t("people.invited")}>{invitations.map(renderGrant)}</TitledPanel>
      )}
      {grants.length === 0 && <AppText muted>{t("people.alone")}</AppText>}
    </>
  );
}
