export const pin = {
  pin: {
    title: "New PIN",
    intro:
      "Whoever knows the serial and the PIN can add this unit once it has left your account. Make a new PIN if the card is lost, or if someone else has seen it.",
    secondHand:
      "This unit has had an owner before. Its printed PIN no longer works, so they can't add it again.",
    make: "Make a new PIN",
    question: "Make a new PIN?",
    questionDetail: "The one on the card stops working at once. Have the card and a pen ready.",
    writeDown: "Write it on the unit's card and cross out the old one. It is shown only this once.",
    written: "I have written it down",
    lost: "The answer did not arrive",
    lostDetail: "The PIN may have changed all the same. Make a new one again to be sure.",
    unconfirmed: "The new PIN may not be on the card",
    unconfirmedDetail: "The old one no longer works. Make another, and write that one down.",
  },
  removal: {
    exportTrips: "Export trips first",
    exportEvents: "Export events first",
    pin: "Whoever adds the unit next needs the PIN on its card. Make a new one if that is lost, or if someone else may know it.",
    unconfirmedPin:
      "The unit's new PIN may not be on its card, and nobody can add the unit without it.",
    accountCards:
      "Whoever adds a unit next needs the PIN on its card. To export a vehicle's history or make a new PIN first, open its Settings.",
  },
};
