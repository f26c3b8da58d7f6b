import type { alerts as english } from "../en/alerts";

export const alerts: typeof english = {
  alerts: {
    reaches: "Mitteilungen sind an",
    checking: "Mitteilungen werden geprüft…",
    denied: "Mitteilungen sind aus",
    muted: "Alarme sind stumm",
    do_not_disturb: "„Nicht stören“ ist an",
    total_silence: "„Nicht stören“ ist an",
    unreached: "Bei geschlossener App kommen keine Alarme an",
    why: {
      reaches: "Alarme erreichen dieses Telefon auch bei geschlossener App.",
      checking: "Das dauert einen Moment.",
      denied: "Du erfährst von keinem Alarm.",
      muted: "Ein Alarm käme ohne Ton an.",
      do_not_disturb: "Ein Alarm kann stumm bleiben. Nimm Alarme davon aus.",
      total_silence: "Ein Alarm kann stumm bleiben, und Ausnahmen gelten nicht. Schalte es aus.",
      no_token: "Dieses Telefon ließ sich nicht für Push einrichten.",
      no_relay: "Der Server ist nicht für Push eingerichtet.",
      unregistered: "Der Server hat dieses Telefon noch nicht bestätigt.",
    },
    openSettings: "Einstellungen",
    test: {
      send: "Testalarm senden",
      hint: "Er klingt wie ein echter Alarm. Stell das Telefon dafür so ein wie nachts.",
      sent: "Testalarm gesendet. Er sollte gleich ertönen.",
      tooSoon: "Gerade wurde einer gesendet. Versuche es gleich noch einmal.",
    },
    channels: {
      urgent: "Alarme, Gas und Notfälle",
      routine: "Andere Ereignisse",
      silent: "Leise Ereignisse",
    },
  },
};
