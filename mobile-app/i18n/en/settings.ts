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
    cutoffAt24V: "This vehicle has 24 V, so the cutoff counts double: {{cutoff}}.",
    notifications: "Notifications",
    notificationsHint: "Push notifies with sound, and silent without.",
    lockedLevels: {
      gas: "Gas always pushes, and emergencies can't be off.",
      emergency: "Emergencies can't be off.",
    },
    levels: {
      push: "Push",
      silent: "Silent",
      off: "Off",
    },
    applying: "Applying…",
    unconfirmed: "Not confirmed",
    refused: "The unit refused these settings",
    phases: {
      applying: "Waiting for the unit to confirm.",
      unitOffline: "The unit is offline. It gets these settings when it is back.",
      phoneOffline: "The unit's answer shows once this phone is connected.",
      unconfirmed: "The unit has not answered, and may still use its earlier settings.",
      refused: "It keeps working with its earlier ones.",
    },
    confirmedValue: "Confirmed: {{value}}",
    restore: "Restore",
    vehicle: "Vehicle",
    rename: "Rename vehicle",
    remove: "Remove vehicle",
    removeQuestion: "Remove {{name}}?",
    removeDetail:
      "Its events and trips are erased for good, and you get no more alerts from it. The unit stays armed if it is.",
    removeConfirm: "Remove",
  },
};
