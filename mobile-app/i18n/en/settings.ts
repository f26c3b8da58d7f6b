export const settings = {
  settings: {
    sensors: "Sensitivity",
    sensorsHint:
      "10 reacts to the slightest movement. Lower it where wind or traffic sets off the alarm.",
    shockSens: "Shock sensor",
    tiltSens: "Tilt sensor",
    heaterDefaultMin: "Default duration",
    heaterTargetC: "Target temperature",
    heaterCutoffV: "Low-battery cutoff",
    notifications: "Notifications",
    notificationsHint:
      "Push notifies with sound, and silent without. Gas always pushes, and emergencies can't be off.",
    levels: {
      push: "Push",
      silent: "Silent",
      off: "Off",
    },
    applying: "Applying…",
    applyingDetail: "Waiting for the unit to confirm.",
    applyingOffline: "The unit is offline. It gets these settings when it is back.",
    refused: "The unit refused these settings",
    refusedDetail: "It keeps working with its earlier ones.",
    vehicle: "Vehicle",
    rename: "Rename vehicle",
    remove: "Remove vehicle",
    removeQuestion: "Remove {{name}}?",
    removeDetail:
      "Its events and trips are erased for good, and you get no more alerts from it. The unit stays armed if it is.",
    removeConfirm: "Remove",
  },
};
