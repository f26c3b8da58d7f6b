export const map = {
  map: {
    label: "Map",
    unavailable: "Position not available",
    unavailableDetail: "The unit needs a clear view of the sky to find its position.",
    noMaps: "This build of the app can't draw maps.",
    locating: "Finding the place…",
    from: "Position from {{time}}",
    accuracy: "accurate to {{metres}}",
    cluster: "{{n}} vehicles",
    clusterAlarms: "{{n}} in alarm",
    here: "{{n}} vehicles here",
    backToMap: "Back to the map",
    open: "Open in maps",
    noApp: "No maps app could be opened.",
  },
};
