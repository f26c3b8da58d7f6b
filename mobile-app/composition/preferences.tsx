import { LANGUAGES, languageOfTag } from "@vanwarden/contract";
import { useCalendars, useLocales } from "expo-localization";
import { StatusBar } from "expo-status-bar";
import { createContext, type ReactNode, useEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useColorScheme } from "react-native";
import { z } from "zod";
import { SchemeContext, useFontsReady } from "@/design-system";
import { phoneTimeZone } from "@/domain/local-time";
import { createFormats } from "@/i18n/formats";
import { createTranslator } from "@/i18n/translator";
import { CopyContext } from "@/i18n/use-copy";
import { useAdapters } from "./adapters";
import { useRequiredContext } from "./required-context";
import { useClockValue } from "./use-clock";

const STORAGE_KEY = "preferences";

export const THEME_CHOICES = ["system", "light", "dark"] as const;
export const LANGUAGE_CHOICES = ["system", ...LANGUAGES] as const;

const choicesSchema = z.object({
  theme: z.enum(THEME_CHOICES).catch("system"),
  language: z.enum(LANGUAGE_CHOICES).catch("system"),
});
type Choices = z.infer<typeof choicesSchema>;
const FOLLOW_THE_PHONE: Choices = { theme: "system", language: "system" };

type Preferences = {
  choices: Choices;
  choose(change: Partial<Choices>): void;
};

const PreferencesContext = createContext<Preferences | null>(null);

export const usePreferences = () => useRequiredContext(PreferencesContext);

/** Holds the app back until it can appear in its own theme, language and fonts. */
export function PreferencesProvider({ children }: { children: ReactNode }) {
  const store = useAdapters().preferences;
  const [stored, setStored] = useState<Choices | null>(null);
  const fontsReady = useFontsReady();
  const phoneScheme = useColorScheme() === "dark" ? "dark" : "light";
  const [{ languageTag }] = useLocales();
  const [{ uses24hourClock }] = useCalendars();
  // On Android, the calendars don't change with the time zone.
  const timeZone = useClockValue(phoneTimeZone);

  useEffect(() => {
    store
      .getItem(STORAGE_KEY)
      .then((text) => choicesSchema.parse(JSON.parse(text ?? "{}")))
      .then(setStored, () => setStored(FOLLOW_THE_PHONE));
  }, [store]);

  const choices = stored ?? FOLLOW_THE_PHONE;
  const scheme = choices.theme === "system" ? phoneScheme : choices.theme;
  const language = choices.language === "system" ? languageOfTag(languageTag) : choices.language;
  const translator = useMemo(() => createTranslator(language), [language]);
  // Once for all components, since each call makes a translator and subscribes.
  const { t } = useTranslation("translation", { i18n: translator });
  const copy = useMemo(
    () => ({
      t,
      language,
      formats: createFormats(language, languageTag, uses24hourClock, timeZone),
    }),
    [t, language, languageTag, uses24hourClock, timeZone],
  );
  const preferences = useMemo(
    (): Preferences => ({
      choices,
      choose(change) {
        setStored({ ...choices, ...change });
        void store.setItem(STORAGE_KEY, JSON.stringify({ ...choices, ...change }));
      },
    }),
    [choices, store],
  );

  if (!stored || !fontsReady) return null;
  return (
    <PreferencesContext value={preferences}>
      <SchemeContext value={scheme}>
        <StatusBar style={scheme === "dark" ? "light" : "dark"} />
        <CopyContext value={copy}>{children}</CopyContext>
      </SchemeContext>
    </PreferencesContext>
  );
}
