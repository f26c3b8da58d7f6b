import { addressOf } from "@vanwarden/contract";
import { isEarlierPosition } from "../access/as-seen-by";
import type { Reader } from "../mail/mail-outbox";
import type { MailContent } from "../mail/mail-sender";
import type { Queryable } from "../platform/database/database";
import { pushMessage } from "./push-text";
import { readStoredAlerts } from "./stored-alerts";

const WORDS = {
  en: {
    vehicle: "Vehicle",
    time: "Time",
    place: "Place",
    advice: "Open Vanwarden to see how the vehicle is now, and to take or close this alarm.",
    reason: "You get this mail because of your alert choices in this vehicle's Settings.",
  },
  de: {
    vehicle: "Fahrzeug",
    time: "Zeit",
    place: "Ort",
    advice:
      "Öffne Vanwarden, um nach dem Fahrzeug zu sehen und den Alarm zu übernehmen oder zu schließen.",
    reason:
      "Du bekommst diese E-Mail wegen deiner Mitteilungen in den Einstellungen des Fahrzeugs.",
  },
};

/** Mail may be read much later, so it gives the time and no age. */
export async function wordAlarmMail(
  db: Queryable,
  eventId: string,
  reader: Reader,
): Promise<MailContent | null> {
  const [alert] = await readStoredAlerts(db, [eventId]);
  if (!alert || alert.occurredAt < (reader.since ?? "")) return null;
  const { language, timeZone } = reader;
  const { vehicleName, plate } = alert;
  const place = isEarlierPosition(alert, reader) ? null : alert.place;
  const words = WORDS[language];
  const occurredMs = Date.parse(alert.occurredAt);
  const cause = pushMessage(alert, occurredMs, language, reader);
  const time = new Intl.DateTimeFormat(language, {
    timeZone,
    dateStyle: "medium",
    timeStyle: "long",
  });
  const facts = [
    `${words.vehicle}: ${plate ? `${vehicleName} (${plate})` : vehicleName}`,
    `${words.time}: ${time.format(occurredMs)}`,
    ...(place ? [`${words.place}: ${addressOf(place, language, reader)}`] : []),
  ];
  return {
    subject: `${vehicleName}: ${cause}`,
    text: [cause, facts.join("\n"), words.advice, words.reason].join("\n\n"),
  };
}
