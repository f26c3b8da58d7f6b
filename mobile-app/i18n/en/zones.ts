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
    kinds: {
      door_fl: "Front left door",
      door_fr: "Front right door",
      door_rl: "Rear left door",
      door_rr: "Rear right door",
      side_door: "Side door",
      trunk: "Trunk",
      hood: "Hood",
      window: "Window",
      sunroof: "Sunroof",
      additional: "Additional zone",
    },
  },
};
