import type { failures as english } from "../en/failures";

export const failures: typeof english = {
  failures: {
    unreachable: "Der Server ist nicht erreichbar. Prüfe die Verbindung und versuche es erneut.",
    unavailable: "Der Server ist gerade nicht verfügbar. Versuche es gleich noch einmal.",
    internal: "Etwas ist schiefgegangen. Versuche es erneut.",
    invalid: "Der Server hat diese Eingaben nicht angenommen.",
    too_many_timers: "Es gibt schon drei Timer. Ändere oder lösche einen.",
    too_large: "Das ist zu lang.",
    unauthorized: "Du wurdest abgemeldet. Melde dich wieder an, um weiter Alarme zu erhalten.",
    wrong_password: "Das Passwort ist falsch.",
    wrong_code: "Der Code ist falsch oder gilt nicht mehr.",
    forbidden: "Deine Rolle erlaubt das bei diesem Fahrzeug nicht.",
    not_found: "Das ist nicht mehr in deinem Konto.",
    email_taken: "Zu dieser E-Mail gibt es schon ein Konto.",
    already_linked: "Dieses Gerät gehört schon zu einem Konto. Es muss dort erst entfernt werden.",
    pin_replaced: "Diese PIN wurde inzwischen ersetzt. Erzeuge eine neue.",
    command_pending: "Ein anderer Befehl läuft noch.",
    not_cancellable: "Zu spät: Der Befehl ist schon beim Gerät.",
    no_push_relay: "Dieser Server ist nicht für Push eingerichtet. Frage den Betreiber.",
    no_push_token:
      "Dieses Telefon ist nicht für Push angemeldet. Starte die App neu und versuche es erneut.",
    no_mail_server: "Dieser Server ist nicht für E-Mail eingerichtet. Frage den Betreiber.",
    rental_overlap: "Das Fahrzeug hat in dieser Zeit eine andere Vermietung.",
    own_invitation: "Diese Einladung vergibst du selbst. Schicke sie der Person, für die sie ist.",
    too_many_grants: "Dieses Fahrzeug hat zu viele Personen und Einladungen. Entferne erst einige.",
    rental_returned: "Diese Vermietung ist beendet.",
    not_fitted: "Dieses Fahrzeug hat diese Ausstattung nicht.",
    gas_alarm: "Bei Gasalarm nicht möglich.",
    on_ferry: "Im Fährmodus bleibt die Heizung aus.",
    in_workshop: "Im Werkstattmodus bleibt die Heizung aus.",
    battery_low: "Batterie zu schwach",
    zones_open: "Eine Zone ist offen.",
    rate_limited: "Zu viele Fehlversuche. Versuche es in {{wait}} wieder.",
  },
  wait: {
    minute: "1 Minute",
    minutes: "{{n}} Minuten",
    hour: "1 Stunde",
    hours: "{{n}} Stunden",
  },
  advice: {
    lostAnswer: "Vielleicht hat es trotzdem geklappt. Ein zweiter Versuch schadet nicht.",
    newPassword:
      "Oder bitte die Firma, die deinen Vanwarden-Dienst betreibt, um ein neues Passwort. Es gilt sofort.",
    newPin:
      "Oder bitte die Firma, die deinen Vanwarden-Dienst betreibt, um eine neue PIN. Sie gilt sofort.",
    formerOwner:
      "Erreichst du dort niemanden, kann die Firma, die deinen Vanwarden-Dienst betreibt, es freigeben.",
  },
};
