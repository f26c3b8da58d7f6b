export const alerts = {
  alerts: {
    reaches: "Notifications are on",
    checking: "Checking notifications…",
    denied: "Notifications are off",
    muted: "Alarms are muted",
    do_not_disturb: "Do Not Disturb is on",
    total_silence: "Do Not Disturb is on",
    unreached: "Alerts won't reach a closed app",
    why: {
      reaches: "Alarms reach this phone even when the app is closed.",
      checking: "This takes a moment.",
      denied: "You won't hear of an alarm.",
      muted: "An alarm would arrive without a sound.",
      do_not_disturb: "It can silence an alarm. Let alarms override it.",
      total_silence: "It can silence an alarm, and allows no exception. Turn it off.",
      no_token: "This phone could not be set up for pushes.",
      no_relay: "The server is not set up to send pushes.",
      unregistered: "The server has not confirmed this phone yet.",
    },
    openSettings: "Open settings",
    test: {
      send: "Send a test alert",
      hint: "It sounds like an alarm. Try it with the phone set as it is at night.",
      sent: "Test alert sent. It should sound in a few seconds.",
      tooSoon: "One was just sent. Try again in a few seconds.",
    },
    channels: {
      urgent: "Alarms, gas and emergencies",
      routine: "Other events",
      silent: "Silent events",
    },
  },
};
