import type { theft as english } from "../en/theft";

export const theft: typeof english = {
  theft: {
    title: "Diebstahl melden",
    reported: "Als gestohlen gemeldet",
    activeUntil: "Der Link für die Polizei gilt bis {{time}}.",
    callPolice: "Ruf zuerst die Polizei",
    callPoliceDetail: "Vanwarden verständigt sie nicht. Verfolge das Fahrzeug nicht selbst.",
    link: "Link für die Polizei",
    shows:
      "Wer den Link hat, sieht Name, Kennzeichen, Position und Tempo des Fahrzeugs und seine Strecke seit dem Erstellen. Mehr ist nicht zu sehen, und ein Konto ist nicht nötig.",
    lasts: "Er gilt {{n}} Tage, und du kannst ihn jederzeit sperren. Gäste erfahren nichts davon.",
    make: "Link für die Polizei erstellen",
    share: "Link teilen",
    message: "{{vehicle}} wurde gestohlen. Aktuelle Position: {{url}}",
    reportedAt: "Gemeldet",
    reportedBy: "Von",
    replace: "Link ersetzen",
    replaceQuestion: "Link ersetzen?",
    replaceDetail:
      "Der jetzige Link gilt dann für niemanden mehr. Der neue gilt {{n}} Tage, und seine Strecke beginnt von vorn.",
    end: "Link sperren",
    endQuestion: "Link sperren?",
    endDetail: "Er gilt ab sofort nicht mehr, auch nicht für die Polizei.",
    ended: "Der Link ist gesperrt",
  },
};
