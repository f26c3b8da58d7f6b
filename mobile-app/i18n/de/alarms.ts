import type { alarms as english } from "../en/alarms";

export const alarms: typeof english = {
  alarms: {
    take: "Ich kümmere mich",
    taken: "{{name}} kümmert sich",
    silence: "Sirene aus, scharf bleiben",
    call: "{{number}} anrufen",
    noDialer: "Anrufen geht hier nicht. Wähle {{number}} auf einem Telefon.",
    close: "Alarm abschließen",
    closeIntro:
      "Damit enden die Erinnerungen für alle. Der Alarm bleibt samt Notiz in den Ereignissen.",
    note: "Notiz (optional)",
    noteHint: "Was geschehen ist und was getan wurde.",
    noteProblem: "Eine Notiz hat höchstens 500 Zeichen.",
    stillOn: "Das Fahrzeug meldet noch Alarm",
    stillGas: "Der Sensor meldet noch Gas",
    stillOnDetail: "Abschließen schaltet nichts aus. Es bleibt rot, bis das vorbei ist.",
    closed: "Alarm abgeschlossen",
    closedWith: {
      close: "In der App",
      disarm: "Durch Entschärfen",
      panic_off: "Durch Beenden des Panikalarms",
      contact: "Wieder erreichbar, unbewegt",
    },
    valveClosed: "Das Gasventil ist zu",
    whereNow: "Wo es jetzt ist",
    whereThen: "Wo es geschah",
    timeline: "Verlauf",
    gap: "Mehr dazwischen: siehe Ereignisse",
  },
};
