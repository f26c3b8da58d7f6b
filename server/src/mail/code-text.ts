import { type Language, MAIL_CODE } from "@vanwarden/contract";
import type { MailContent } from "./mail-sender";

export type CodePurpose = "confirm" | "reset";

const WORDS = {
  en: {
    confirm: {
      subject: "Confirm your email for Vanwarden",
      use: "To confirm this address, open Account in the Vanwarden app and enter this code:",
      otherwise: "If you have no Vanwarden account, ignore this mail.",
    },
    reset: {
      subject: "Reset your Vanwarden password",
      use: "To set a new password, enter this code in the Vanwarden app:",
      otherwise: "If you didn't ask for it, ignore this mail. Your password stays as it is.",
    },
    rule: `It works once, within ${MAIL_CODE.minutes} minutes of the request, and replaces any earlier code. Give it to nobody.`,
  },
  de: {
    confirm: {
      subject: "Bestätige deine E-Mail für Vanwarden",
      use: "Um diese Adresse zu bestätigen, öffne „Konto“ in der Vanwarden-App und gib diesen Code ein:",
      otherwise: "Wenn du kein Vanwarden-Konto hast, ignoriere diese E-Mail.",
    },
    reset: {
      subject: "Setze dein Vanwarden-Passwort zurück",
      use: "Um ein neues Passwort festzulegen, gib diesen Code in der Vanwarden-App ein:",
      otherwise:
        "Wenn du ihn nicht angefordert hast, ignoriere diese E-Mail. Dein Passwort bleibt, wie es ist.",
    },
    rule: `Er gilt einmal, bis ${MAIL_CODE.minutes} Minuten nach der Anfrage, und ersetzt frühere Codes. Gib ihn niemandem weiter.`,
  },
};

/** It holds no name: whoever registers could otherwise have us mail their text to any address. */
export function codeMail(purpose: CodePurpose, code: string, language: Language): MailContent {
  const { subject, use, otherwise } = WORDS[language][purpose];
  return { subject, text: [use, code, WORDS[language].rule, otherwise].join("\n\n") };
}
