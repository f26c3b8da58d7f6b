import type { mail as english } from "../en/mail";

export const mail: typeof english = {
  mail: {
    code: "Code",
    codeProblem: "Der Code hat 8 Ziffern.",
    codeAdvice: "Ein Code gilt 30 Minuten und erlaubt fünf Versuche. Es zählt nur der neueste.",
    resend: "Neuen Code senden",
    resent: "Ein neuer Code ist unterwegs.",
    tooMany: "Es wurden zu viele Codes gesendet. Versuche es in {{wait}} wieder.",
    confirm: {
      notice: "E-Mail bestätigen",
      why: "Für Alarme per E-Mail und ein vergessenes Passwort.",
      intro: "Gib den Code ein, der an {{email}} ging. Er gilt 30 Minuten.",
      action: "Bestätigen",
      done: "Deine E-Mail ist bestätigt",
    },
    forgot: {
      title: "Passwort vergessen",
      intro: "Gib die E-Mail deines Kontos ein, um einen Code für ein neues Passwort zu erhalten.",
      send: "Code senden",
      lockAdvice: "Oder wähle „Passwort vergessen“. Ein neues gilt sofort.",
    },
    reset: {
      title: "Passwort zurücksetzen",
      intro:
        "Wenn {{email}} zu einem Konto gehört und bestätigt ist, kommt gleich ein Code. Alle anderen Telefone werden danach abgemeldet.",
      askedAgain: "Neuer Code angefordert. Pro Stunde gibt es höchstens fünf.",
      noMail:
        "Keine E-Mail? Sieh im Spam-Ordner nach. Hast du deine Adresse nie bestätigt, bekommst du ein neues Passwort von der Firma, die deinen Vanwarden-Dienst betreibt.",
    },
  },
};
