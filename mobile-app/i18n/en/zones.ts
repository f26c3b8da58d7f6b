export const zones = {
  zones: {
    title: "Zones",
    additional: "Additional zones",
    openings: "Doors and openings",
    none: "This vehicle has no additional zones. An installer can wire one to a bike rack or an awning.",
    guardHint: "A guarded zone raises the alarm in every arm mode.",
    guard: "Guard {{zone}}",
    unguarded: "not guarded",
    states: {
      closed: "Closed",
      open: "Open",
      triggered: "Triggered",
      unknown: "Unknown",
    },
  },
};
