import type { TextStyle } from "react-native";

/** Red is for alarm alone; what is open, low or failed is amber. */
export type Tone = "plain" | "quiet" | "strong" | "safe" | "caution" | "alarm";

/** `on` is for text on `fill`; `ink` is for text and lines on the page or a panel. */
type ToneInks = { fill: string; on: string; ink: string };

const light = {
  page: "#F2F1EC",
  panel: "#FFFFFF",
  text: "#14171A",
  muted: "#565D66",
  rule: "#DAD8D0",
  outline: "#82878E",
  stripe: "#E9E7DF",
  veil: "rgba(16, 19, 21, 0.55)",
  bodywork: "#F2F1EC",
  glass: "#B7C9D6",
  land: "#E6E8DE",
  // Android's pins keep only the hue, so these must differ in it.
  pins: {
    alarm: "#C2231A",
    armed: "#11703E",
    disarmed: "#2563A8",
    stale: "#A86A00",
    vehicle: "#2563A8",
  },
  tones: {
    plain: { fill: "#FFFFFF", on: "#14171A", ink: "#14171A" },
    quiet: { fill: "#E9E7E0", on: "#14171A", ink: "#565D66" },
    strong: { fill: "#14171A", on: "#FFFFFF", ink: "#14171A" },
    safe: { fill: "#BCE8CB", on: "#0D2417", ink: "#11703E" },
    caution: { fill: "#F9D9A0", on: "#2B1A00", ink: "#8A4A00" },
    alarm: { fill: "#C2231A", on: "#FFFFFF", ink: "#B51F17" },
  } satisfies Record<Tone, ToneInks>,
};

export type Inks = typeof light;

const dark: Inks = {
  page: "#101315",
  panel: "#1B2024",
  text: "#FFFFFF",
  muted: "#A6AEB7",
  rule: "#30373D",
  outline: "#76808A",
  stripe: "#272D33",
  veil: "rgba(0, 0, 0, 0.7)",
  bodywork: "#2A3138",
  glass: "#4C6375",
  land: "#1B2024",
  pins: {
    alarm: "#FF5C4D",
    armed: "#5BDD94",
    disarmed: "#7DB7F5",
    stale: "#F7BC5B",
    vehicle: "#7DB7F5",
  },
  tones: {
    plain: { fill: "#1B2024", on: "#FFFFFF", ink: "#FFFFFF" },
    quiet: { fill: "#2C333A", on: "#FFFFFF", ink: "#A6AEB7" },
    strong: { fill: "#FFFFFF", on: "#14171A", ink: "#FFFFFF" },
    safe: { fill: "#17553A", on: "#FFFFFF", ink: "#5BDD94" },
    caution: { fill: "#62400D", on: "#FFFFFF", ink: "#F7BC5B" },
    alarm: { fill: "#C2231A", on: "#FFFFFF", ink: "#FF7B6E" },
  },
};

export const SCHEMES = { light, dark };
export type Scheme = keyof typeof SCHEMES;

export const GAP = { hair: 2, tight: 6, near: 10, apart: 16, far: 24 } as const;
export const CORNER = { control: 14, panel: 20, round: 999 } as const;
export const SIZE = {
  target: 44,
  button: 52,
  tile: 64,
  tabBar: 62,
  column: 640,
  dialog: 420,
  narrow: 360,
  map: 280,
  smallMap: 200,
  chart: 240,
  smallChart: 130,
} as const;
export const ICON = { small: 16, regular: 22, large: 38 } as const;
export const OPACITY = { pressed: 0.65, disabled: 0.4, wash: 0.22 } as const;

const face = (fontFamily: string, fontSize: number, lineHeight: number, letterSpacing = 0) => ({
  fontFamily,
  fontSize,
  lineHeight,
  letterSpacing,
});

export const TYPE = {
  display: face("Archivo_800ExtraBold", 28, 33, -0.5),
  figure: face("Archivo_800ExtraBold", 22, 27, -0.3),
  title: face("Archivo_800ExtraBold", 18, 23, -0.2),
  strong: face("Archivo_700Bold", 15, 20),
  control: face("Archivo_700Bold", 13, 16),
  tab: face("Archivo_700Bold", 11, 14, -0.1),
  body: face("Archivo_400Regular", 15, 21),
  small: face("Archivo_400Regular", 13, 18),
  mono: face("SpaceMono_400Regular", 12, 17),
  label: { ...face("SpaceMono_700Bold", 11, 16, 0.8), textTransform: "uppercase" },
} satisfies Record<string, TextStyle>;
