import type { pin as english } from "../en/pin";

export const pin: typeof english = {
  pin: {
    title: "Neue PIN",
    intro:
      "Wer Seriennummer und PIN kennt, kann dieses Gerät hinzufügen, sobald es nicht mehr in deinem Konto ist. Erzeuge eine neue PIN, wenn die Karte fehlt oder jemand sie gesehen hat.",
    secondHand:
      "Dieses Gerät hat schon einmal jemandem gehört. Die gedruckte PIN gilt nicht mehr, damit niemand es sich zurückholt.",
    make: "Neue PIN erzeugen",
    question: "Neue PIN erzeugen?",
    questionDetail: "Die auf der Karte gilt dann sofort nicht mehr. Halte Karte und Stift bereit.",
    writeDown:
      "Schreibe sie auf die Karte des Geräts und streiche die alte durch. Du siehst sie nur dieses eine Mal.",
    written: "Ich habe sie notiert",
    lost: "Die Antwort kam nicht an",
    lostDetail: "Die PIN hat sich vielleicht trotzdem geändert. Erzeuge zur Sicherheit noch eine.",
    unconfirmed: "Die neue PIN fehlt vielleicht auf der Gerätekarte",
    unconfirmedDetail: "Die alte gilt nicht mehr. Erzeuge eine weitere und notiere diese.",
  },
  removal: {
    exportTrips: "Erst Fahrten exportieren",
    exportEvents: "Erst Ereignisse exportieren",
    pin: "Wer das Gerät als Nächstes hinzufügt, braucht die PIN auf der Karte. Erzeuge eine neue, wenn sie fehlt oder jemand anderes sie kennen könnte.",
    unconfirmedPin:
      "Die neue PIN steht vielleicht nicht auf der Karte, und ohne sie kann niemand das Gerät hinzufügen.",
    accountCards:
      "Wer ein Gerät als Nächstes hinzufügt, braucht die PIN auf dessen Karte. Exporte und eine neue PIN findest du vorher in den Optionen des Fahrzeugs.",
  },
};
