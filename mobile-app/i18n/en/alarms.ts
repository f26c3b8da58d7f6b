export const alarms = {
  alarms: {
    take: "I'm on it",
    taken: "{{name}} is on it",
    silence: "Silence, stay armed",
    call: "Call {{number}}",
    noDialer: "This device can't make calls. Dial {{number}} on a phone.",
    close: "Close alarm",
    closeIntro:
      "Closing ends the reminders for everyone. The alarm stays in Events, with your note.",
    note: "Note (optional)",
    noteHint: "What happened, and what was done.",
    noteProblem: "A note has at most 500 characters.",
    stillOn: "The vehicle still reports an alarm",
    stillGas: "The sensor still reports gas",
    stillOnDetail: "Closing switches nothing off. It stays red until that is over.",
    closed: "Alarm closed",
    closedWith: {
      close: "In the app",
      disarm: "With Disarm",
      panic_off: "With Stop panic",
      contact: "Back in contact, unmoved",
    },
    whereNow: "Where it is now",
    whereThen: "Where it happened",
    timeline: "Timeline",
    gap: "More in between: see Events",
  },
};
