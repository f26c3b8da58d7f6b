export const erasure = {
  erased: {
    place: "Erased",
    position: "Position erased",
    positions: "Positions erased",
    track: "The owner had this trip's track erased. Its times and figures stay.",
    partOfTrack: "The owner had a part of this track erased. The figures are for the whole trip.",
    moment: "The owner had the positions of that time erased.",
  },
  erasure: {
    rental: "Erase positions",
    rentalQuestion: "Erase this rental's positions?",
    retentionQuestion: "Keep positions for {{period}}?",
    before: "Everything before {{day}}",
    goes: "Erased for good: tracks, addresses, parking places and the positions of events. “Where was it?” can no longer answer, not even for a fine.",
    stays: "Times, distances, speeds, events and statements stay.",
    daily: "From now on, whatever gets that old is erased each day.",
    unreported:
      "The unit has not reported all of this rental. Distance that it sends later will not count.",
    trips: "Trips affected",
    confirm: "Erase for good",
  },
  retention: {
    title: "Position history",
    intro:
      "Positions give trips their tracks and events their places. If you share this vehicle, managers see them all, and guests their own time.",
    keep: "Keep positions",
    days: "{{n}} days",
    always: "For ever",
    alwaysDetail: "Nothing is erased until you remove the vehicle.",
    limitedDetail:
      "Older tracks and addresses are erased each day. Times, distances and events stay.",
    allVehicles: "For all vehicles that you own ({{n}})",
  },
};
