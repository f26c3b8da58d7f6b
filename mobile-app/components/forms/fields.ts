import type { TextInputProps } from "react-native";
import type { CopyKey } from "@/i18n/copy";

export type FieldSpec = { label: CopyKey; problem: CopyKey; hint?: CopyKey; input: TextInputProps };

const secret = { secureTextEntry: true, autoCapitalize: "none" } as const;

/** How each input looks. Its rules are in the contract's schemas. */
export const FIELDS = {
  email: {
    label: "fields.email",
    problem: "fields.emailProblem",
    input: { inputMode: "email", autoCapitalize: "none", autoComplete: "email" },
  },
  password: {
    label: "fields.password",
    problem: "fields.passwordProblem",
    input: { ...secret, autoComplete: "current-password" },
  },
  newPassword: {
    label: "fields.newPassword",
    problem: "fields.newPasswordRule",
    hint: "fields.newPasswordRule",
    input: { ...secret, autoComplete: "new-password" },
  },
  mailCode: {
    label: "mail.code",
    problem: "mail.codeProblem",
    input: { inputMode: "numeric", autoComplete: "one-time-code" },
  },
  displayName: {
    label: "fields.displayName",
    problem: "fields.displayNameProblem",
    input: { autoCapitalize: "words", autoComplete: "name" },
  },
  unitSerial: {
    label: "fields.serial",
    problem: "fields.serialProblem",
    input: { inputMode: "numeric", autoComplete: "off" },
  },
  pin: {
    label: "fields.pin",
    problem: "fields.pinProblem",
    input: { inputMode: "numeric", autoComplete: "off" },
  },
  invitationCode: {
    label: "invite.code",
    problem: "join.codeProblem",
    input: { autoCapitalize: "characters", autoComplete: "off", spellCheck: false },
  },
  name: {
    label: "fields.name",
    problem: "fields.nameProblem",
    input: { autoCapitalize: "words", autoComplete: "off" },
  },
  plate: {
    label: "fields.plate",
    problem: "fields.plateProblem",
    input: { autoCapitalize: "characters", autoComplete: "off" },
  },
} satisfies Record<string, FieldSpec>;
