import type { people as english } from "../en/people";

export const people: typeof english = {
  people: {
    title: "Personen",
    withAccess: "Mit Zugang",
    invited: "Noch nicht angenommen",
    you: "{{name}} (du)",
    unnamed: "Einladung",
    alone: "Lade Familie, Mitarbeitende oder Gäste ein. Alle nutzen ihr eigenes Konto.",
    roles: { owner: "Eigentümer", manager: "Verwalter", guest: "Gast" },
    vehiclesOf: "Alle Fahrzeuge von {{owner}}",
    from: "ab {{time}}",
    until: "bis {{time}}",
    untilReturn: "bis zur Rückgabe",
    codeUntil: "Code bis {{time}}",
    end: {
      revoke: {
        action: "Entziehen",
        label: "Zugang für {{name}} entziehen",
        question: "Zugang für {{name}} entziehen?",
        detail:
          "Er endet sofort, samt Mitteilungen, Timern, wartenden Befehlen und offenen Einladungen dieser Person.",
      },
      withdraw: {
        action: "Zurückziehen",
        label: "Zurückziehen: {{name}}",
        question: "Diese Einladung zurückziehen?",
        detail: "Ihr Code gilt dann nicht mehr.",
      },
      leave: {
        action: "Austreten",
        label: "Austreten",
        question: "Deinen Zugang aufgeben?",
        detail: "Du erhältst keine Alarme mehr. Zurück kommst du nur mit einer neuen Einladung.",
      },
    },
    senderGone: "Der Zugang der Person, die ihn gesendet hat, ist beendet.",
    own: "Dein Zugang",
    role: "Rolle",
    atReturn: "Bei der Rückgabe",
    noEnd: "Ohne Ende",
    appearsAt: "Erscheint hier am {{time}}.",
    noneYet: "Sie erscheinen hier, sobald es welche gibt.",
  },
  invite: {
    title: "Person einladen",
    rights: {
      guest:
        "Sieht und steuert das Fahrzeug auf Zeit und erhält seine Alarme. Sieht keinen früheren Verlauf und ändert keine Einstellungen.",
      manager:
        "Für Familie oder Mitarbeitende. Sieht den ganzen Verlauf, ändert Einstellungen und lädt Gäste ein. Kann weder das Fahrzeug entfernen noch die PIN ändern.",
    },
    thisVehicle: "Nur dieses",
    allMine: "Alle meine",
    laterOnes: "Auch die, die du später hinzufügst.",
    start: "Beginn",
    now: "Sofort",
    later: "Später",
    end: "Ende",
    atTime: "Befristet",
    startDay: "Beginnt am",
    startTime: "Beginnt um",
    endDay: "Endet am",
    endTime: "Endet um",
    problems: {
      starts_too_early: "Der Beginn darf höchstens eine Woche zurückliegen.",
      ends_before_start: "Das Ende muss nach dem Beginn liegen.",
      ends_in_past: "Dieses Ende ist schon vorbei.",
      pastOwnEnd: "Dein eigener Zugang endet am {{time}}.",
    },
    note: "Für wen? (optional)",
    noteHint: "Eine Notiz für deine Liste. Die Person sieht sie nicht.",
    noteProblem: "Verwende höchstens 80 Zeichen.",
    submit: "Einladung erstellen",
    code: "Einladungscode",
    shownOnce: "Er gilt einmal, bis {{time}}. Du siehst ihn nur jetzt.",
    share: "Einladung teilen",
    message:
      "Du bist zu Vanwarden eingeladen: {{vehicles}}\n\nÖffne diesen Link auf deinem Telefon:\n{{link}}\n\nOder wähle in der App „Ich habe eine Einladung“ und gib {{code}} ein. Der Code gilt einmal, bis {{time}}.",
  },
  join: {
    entry: "Ich habe eine Einladung",
    title: "Einladung",
    intro: "Gib den Code ein oder füge die ganze Nachricht ein.",
    codeProblem: "Ein Code hat 12 Buchstaben und Ziffern, etwa 7KQ2-M9XD-4TWB.",
    next: "Weiter",
    unknown: "Dieser Code ist falsch, benutzt oder abgelaufen.",
    askAgain: "Prüfe ihn oder bitte um eine neue Einladung.",
    waiting: "Du hast eine Einladung",
    waitingDetail: "Melde dich an oder erstelle ein Konto, um sie anzunehmen.",
    rights: {
      guest: "In deinem Zeitraum siehst und steuerst du das Fahrzeug und erhältst seine Alarme.",
      manager:
        "Du siehst und steuerst alles, änderst Einstellungen, lädst Gäste ein und erhältst die Alarme.",
    },
    watched: "Der Eigentümer sieht Position und Fahrten des Fahrzeugs",
    watchedDetail:
      "Das gilt auch für Verwalter, während deiner Zeit und danach. Sie sehen außerdem das Tempo und welche Befehle von dir kamen.",
    accept: "Beitreten",
  },
};
