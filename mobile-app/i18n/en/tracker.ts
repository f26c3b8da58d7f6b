export const tracker = {
  tracker: {
    limits: "This guard needs mobile coverage.",
    limitsWithHeater:
      "This guard needs mobile coverage, and a switched heater can't prove that it burns.",
    silenceIsNormal:
      "This tracker may send nothing while it stands still, so its silence raises no alarm.",
    quiet: "Nothing heard for over a day",
    quietDetail: "It may just be standing still. Check that the tracker has power and signal.",
    latestTrip: "Latest trip",
    panicDetail: "The siren sounds for 3 minutes, or until you stop it.",
    heater: "Wired to the tracker",
    heaterOn: "Switched on",
    heaterUnproven: "The tracker only switches the heater, and can't tell whether it burns.",
    gasContact:
      "The gas detector tells the tracker when it sounds. It sends no reading and no faults, so test it with its own button.",
    zonesClosed: "Wired zones closed",
    noZones: "No doors or zones are wired to this tracker",
    notMeasured: "This tracker doesn't measure that",
    removeDetail: "Its events and trips are erased for good, and it is no longer guarded.",
  },
};
