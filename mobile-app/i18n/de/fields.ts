import type { fields as english } from "../en/fields";

export const fields: typeof english = {
  fields: {
    email: "E-Mail",
    emailProblem: "Gib eine E-Mail-Adresse wie name@example.com ein.",
    password: "Passwort",
    currentPassword: "Aktuelles Passwort",
    passwordProblem: "Gib dein Passwort ein.",
    passwordForEmail: "Nur nötig, um die E-Mail zu ändern.",
    newPassword: "Neues Passwort",
    newPasswordRule: "Verwende 10 bis 200 Zeichen.",
    reveal: "Eingabe anzeigen",
    conceal: "Eingabe verbergen",
    displayName: "Dein Name oder deine Firma",
    displayNameProblem: "Gib einen Namen mit 1 bis 80 Zeichen ein.",
    serial: "Seriennummer",
    serialProblem: "Die Seriennummer hat 10 Ziffern.",
    pin: "Geräte-PIN",
    pinProblem: "Die PIN hat 4 Ziffern.",
    name: "Name",
    nameProblem: "Gib einen Namen mit 1 bis 40 Zeichen ein.",
    plate: "Kennzeichen (optional)",
    plateProblem: "Ein Kennzeichen hat höchstens 20 Zeichen.",
  },
};
