export const alertChoices = {
  alertChoices: {
    holds: {
      alarm: "Break-ins, shocks, towing and lost contact while armed",
      security: "Arming, disarming, and doors in everyday use",
      service: "Battery, signal, heat, frost and faults",
      engine: "Ignition, speed and driving",
      heater: "Starts, stops, timers and faults",
      gas: "Leaks, the valve and the sensor",
      emergency: "Panic, SOS, a crash and fire",
    },
    own: "These choices are yours alone.",
    exceptions: "Exceptions",
    counted: "Exceptions ({{n}})",
    intro:
      "An event type follows its category, and a limit that someone has set pushes with sound. Tap a type to choose otherwise.",
    search: "Search event types",
    yours: "Your exceptions",
    usual: "Default",
    noMatch: "No event type matches",
    noMatchDetail: "Only those that this vehicle can have are listed.",
  },
};
