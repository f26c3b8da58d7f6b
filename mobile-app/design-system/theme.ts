import { createContext, useContext } from "react";
import { StyleSheet } from "react-native";
import { type Inks, SCHEMES, type Scheme } from "./tokens";

export const SchemeContext = createContext<Scheme>("light");

export function useScheme(): Scheme {
  return useContext(SchemeContext);
}

export function useInks(): Inks {
  return SCHEMES[useScheme()];
}

/** Builds a style sheet once for each scheme. */
export function themedSheets<Sheet extends StyleSheet.NamedStyles<Sheet>>(
  build: (inks: Inks) => Sheet,
) {
  return {
    light: StyleSheet.create(build(SCHEMES.light)),
    dark: StyleSheet.create(build(SCHEMES.dark)),
  };
}

export function useSheet<Sheet>(sheets: Record<Scheme, Sheet>): Sheet {
  return sheets[useScheme()];
}
