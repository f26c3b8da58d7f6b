import type { TextStyle } from "react-native";

/** Red is for alarm alone; what is open, low or failed is amber. */
export type Tone = "plain" | "quiet" | "strong" | "safe" | "caution" | "alarm";

/** `on` is for text on `fill`; `accent` is for text and lines on the page or a panel. */
type ToneColors = { fill: string; on: string; accent: string };

const light = {
  page: "#F2F1EC",
  panel: "#FFFFFF",
  text: "#14171A",
  muted: "#565D66",
  divider: "#DAD8D0",
  outline: "#82878E",
  stripe: "#E9E7DF",
  scrim: "rgba(16, 19, 21, 0.55)",
  bodywork: "#F2F1EC",
  glass: "#B7C9D6",
  land: "#E6E8DE",
  // Android's pins keep only the hue, so these must differ in it.
  pins: {
    alarm: "#C2231A",
    armed: "#11703E",
    disarmed: "#2563A8",
    positionOnly: "#7A4BA8",
    stale: "#A86A00",
    vehicle: "#2563A8",
  },
  tones: {
    plain: { fill: "#FFFFFF", on: "#14171A", accent: "#14171A" },
    quiet: { fill: "#E9E7E0", on: "#14171A", accent: "#565D66" },
    strong: { fill: "#14171A", on: "#FFFFFF", accent: "#14171A" },
    safe: { fill: "#BCE8CB", on: "#0D2417", accent: "#11703E" },
    caution: { fill: "#F9D9A0", on: "#2B1A00", accent: "#8A4A00" },
    alarm: { fill: "#C2231A", on: "#FFFFFF", accent: "#B51F17" },
  } satisfies Record<Tone, ToneColors>,
};

export type Colors = typeof light;

const dark: Colors = {
  page: "#101315",
  panel: "#1B2024",
  text: "#FFFFFF",
  muted: "#A6AEB7",
  divider: "#30373D",
  outline: "#76808A",
  stripe: "#272D33",
  scrim: "rgba(0, 0, 0, 0.7)",
  bodywork: "#2A3138",
  glass: "#4C6375",
  land: "#1B2024",
  pins: {
    alarm: "#FF5C4D",
    armed: "#5BDD94",
    disarmed: "#7DB7F5",
    positionOnly: "#C9A6F2",
    stale: "#F7BC5B",
    vehicle: "#7DB7F5",
  },
  tones: {
    plain: { fill: "#1B2024", on: "#FFFFFF", accent: "#FFFFFF" },
    quiet: { fill: "#2C333A", on: "#FFFFFF", accent: "#A6AEB7" },
    strong: { fill: "#FFFFFF", on: "#14171A", accent: "#FFFFFF" },
    safe: { fill: "#17553A", on: "#FFFFFF", accent: "#5BDD94" },
    caution: { fill: "#62400D", on: "#FFFFFF", accent: "#F7BC5B" },
    alarm: { fill: "#C2231A", on: "#FFFFFF", accent: "#FF7B6E" },
  },
};

export const SCHEMES = { light, dark };
export type Scheme = keyof typeof SCHEMES;

export const SPACING = { xs: 2, sm: 6, md: 10, lg: 16, xl: 24 } as const;
export const RADIUS = { control: 14, panel: 20, round: 999 } as const;
export const SIZE = {
  target: 44,
  button: 52,
  tile: 64,
  tabBar: 62,
  column: 640,
  wide: 1200,
  dialog: 420,
  narrow: 360,
  map: 280,
  smallMap: 200,
  previewMap: 160,
  chart: 240,
  smallChart: 130,
} as const;
export const ICON_SIZE = { small: 16, regular: 22, large: 38 } as const;
export const OPACITY = { pressed: 0.65, disabled: 0.4, wash: 0.22 } as const;

const font = (fontFamily: string, fontSize: number, lineHeight: number, letterSpacing = 0) => ({
  fontFamily,
  fontSize,
  lineHeight,
  letterSpacing,
});

export const TYPOGRAPHY = {
  display: font("Archivo_800ExtraBold", 28, 33, -0.5),
  figure: font("Archivo_800ExtraBold", 22, 27, -0.3),
  title: font("Archivo_800ExtraBold", 18, 23, -0.2),
  strong: font("Archivo_700Bold", 15, 20),
  control: font("Archivo_700Bold", 13, 16),
  tab: font("Archivo_700Bold", 11, 14, -0.1),
  body: font("Archivo_400Regular", 15, 21),
  small: font("Archivo_400Regular", 13, 18),
  mono: font("SpaceMono_400Regular", 12, 17),
  label: { ...font("SpaceMono_700Bold", 11, 16, 0.8), textTransform: "uppercase" },
} satisfies Record<string, TextStyle>;
