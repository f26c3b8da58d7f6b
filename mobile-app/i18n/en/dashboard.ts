export const dashboard = {
  modes: {
    title: "What the modes do",
    names: {
      disarmed: "Disarmed",
      armed: "Armed",
      active_security: "Active Security",
      stay_home: "Stay Home",
    },
    was: {
      disarmed: "was disarmed",
      armed: "was armed",
      active_security: "was in Active Security",
      stay_home: "was in Stay Home",
    },
    lines: {
      armed:
        "Guards openings, shock and tilt. Alerts after 10 minutes of silence or a move of {{distance}}.",
      active_security:
        "Like Armed, but alerts after 90 seconds of silence or a move of {{distance}}.",
      stay_home: "For sleeping inside: guards the openings, with shock and tilt off.",
    },
    trackerLines: {
      armed:
        "Alerts on a wired opening, the ignition, towing, 10 minutes of silence or a move of {{distance}}.",
      armedWithoutZones:
        "Alerts on the ignition, towing, 10 minutes of silence or a move of {{distance}}.",
      stay_home: "For sleeping inside: like Armed, with the towing sensor off.",
      move: "Alerts after a move of {{distance}}.",
    },
    isOn: "{{mode}} is on",
    switchToArmed: "Switch to Armed",
  },
  status: {
    alarm: "Alarm",
    panic: "Panic",
    gas: "Gas alarm",
    gasAdvice:
      "Get everyone out now. Leave the doors open, and use no flames or switches. Call the emergency number from outside.",
    offline: "Offline",
    contactLost: "Contact lost",
    unconfirmed: "Not live",
    "new": "No report yet",
    newDetail: "The unit reports as soon as it has power and signal.",
    positionOnly: "Position only",
    allClosed: "All closed",
    zoneOpen: "{{zone}} open",
    zoneUnknown: "{{zone}} unknown",
    zonesOpen: "{{n}} zones not closed",
    seen: "seen {{age}}",
    signal: "Mobile signal {{gsm}} of 5, {{sats}} GPS satellites",
  },
  sensors: {
    title: "Sensors",
    batteryV: "Battery",
    engineTempC: "Engine",
    interiorTempC: "Interior",
    outsideTempC: "Outside",
    mode: "Mode",
    ignition: "Ignition",
    gsm: "Mobile signal",
    gps: "GPS satellites",
  },
};
