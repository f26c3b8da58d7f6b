import type { account as english } from "../en/account";

export const account: typeof english = {
  signIn: {
    brand: "Vanwarden",
    tagline: "Dein Wohnmobil bewachen, heizen und finden.",
    submit: "Anmelden",
    wrong: "E-Mail oder Passwort ist falsch.",
    create: "Konto erstellen",
    forgot:
      "Passwort vergessen? Ein neues bekommst du von der Firma, die deinen Vanwarden-Dienst betreibt. Meist hat sie auch dein Gerät geliefert.",
  },
  account: {
    edit: "Profil bearbeiten",
    changePassword: "Passwort ändern",
    changePasswordIntro:
      "Alle anderen Telefone werden abgemeldet und erhalten bis zur nächsten Anmeldung keine Alarme.",
    passwordChanged: "Passwort geändert",
    theme: "Darstellung",
    themes: {
      system: "System",
      light: "Hell",
      dark: "Dunkel",
    },
    language: "Sprache",
    languages: {
      system: "System",
      en: "English",
      de: "Deutsch",
    },
    signOut: "Abmelden",
    data: "Deine Daten",
    delete: "Konto löschen",
    deleteIntro:
      "Das löscht dein Konto mit allen Fahrzeugen, Ereignissen und Fahrten endgültig. Ein scharfes Gerät bleibt scharf.",
    deleteConfirm: "Alles löschen",
    deleted: "Dein Konto wurde gelöscht",
    credit: "Ortsnamen: GeoNames, CC BY 4.0",
  },
};
