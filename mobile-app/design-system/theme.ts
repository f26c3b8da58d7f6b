import { createContext, useContext } from "react";
import { StyleSheet } from "react-native";
import { type Colors, SCHEMES, type Scheme } from "./tokens";

export const SchemeContext = createContext<Scheme>("light");

export function useScheme(): Scheme {
  return useContext(SchemeContext);
}

export function useColors(): Colors {
  return SCHEMES[useScheme()];
}

/** Builds a style sheet once for each scheme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
) {
  return {
    light: StyleSheet.create(build(SCHEMES.light)),
    dark: StyleSheet.create(build(SCHEMES.dark)),
  };
}

export function useThemedStyles<Styles>(themed: Record<Scheme, Styles>): Styles {
  return themed[useScheme()];
}
