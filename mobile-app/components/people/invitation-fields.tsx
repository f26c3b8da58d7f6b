import type { ComponentProps } from "react";
import { AppText, Field, SegmentedButtons, TextField } from "@/design-system";
import { useCopy } from "@/i18n/use-copy";
import { MomentFields } from "../dates/moment-fields";
import { hasEnd, type InvitationEntries, type InvitationProblems } from "./invitation-entries";

type ChoiceProps<Value extends string> = ComponentProps<typeof SegmentedButtons<Value>> & {
  hint?: string;
};

function Choice<Value extends string>({ hint, ...buttons }: ChoiceProps<Value>) {
  return (
    <Field label={buttons.label} hint={hint}>
      <SegmentedButtons {...buttons} />
    </Field>
  );
}

type Props = {
  entries: InvitationEntries;
  problems: InvitationProblems;
  offersManager: boolean;
  offersAllVehicles: boolean;
  onEdit(edit: Partial<InvitationEntries>): void;
};

export function InvitationFields(props: Props) {
  const { entries, problems, offersManager, offersAllVehicles, onEdit } = props;
  const { t } = useCopy();
  const isManager = entries.role === "manager";
  const rights = t(`invite.rights.${entries.role}`);
  return (
    <>
      {offersManager ? (
        <Choice
          label={t("people.role")}
          options={[
            { value: "guest", label: t("people.roles.guest") },
            { value: "manager", label: t("people.roles.manager") },
          ]}
          value={entries.role}
          hint={rights}
          onChange={(role) => onEdit({ role })}
        />
      ) : (
        <AppText muted>{`${t("people.roles.guest")}: ${rights}`}</AppText>
      )}
      {isManager && offersAllVehicles && (
        <Choice
          label={t("tabs.Vehicles")}
          options={[
            { value: "one", label: t("invite.thisVehicle") },
            { value: "all", label: t("invite.allMine") },
          ]}
          value={entries.vehicles}
          hint={entries.vehicles === "all" ? t("invite.laterOnes") : undefined}
          onChange={(vehicles) => onEdit({ vehicles })}
        />
      )}
      <Choice
        label={t("invite.start")}
        options={[
          { value: "now", label: t("invite.now") },
          { value: "later", label: t("invite.later") },
        ]}
        value={entries.starts}
        onChange={(starts) => onEdit({ starts })}
      />
      {entries.starts === "later" && (
        <MomentFields
          labels={{ day: t("invite.startDay"), time: t("invite.startTime") }}
          value={entries.from}
          problems={problems.from}
          onChange={(from) => onEdit({ from })}
        />
      )}
      {isManager && (
        <Choice
          label={t("invite.end")}
          options={[
            { value: "never", label: t("people.noEnd") },
            { value: "later", label: t("invite.atTime") },
          ]}
          value={entries.ends}
          onChange={(ends) => onEdit({ ends })}
        />
      )}
      {hasEnd(entries) && (
        <MomentFields
          labels={{ day: t("invite.endDay"), time: t("invite.endTime") }}
          value={entries.until}
          problems={problems.until}
          onChange={(until) => onEdit({ until })}
        />
      )}
      <TextField
        label={t("invite.note")}
        hint={t("invite.noteHint")}
        value={entries.note}
        problem={problems.note}
        autoComplete="off"
        onChangeText={(note) => onEdit({ note })}
      />
    </>
  );
}
