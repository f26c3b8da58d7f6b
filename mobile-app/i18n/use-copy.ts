import { createContext, useContext } from "react";
import { useTranslation } from "react-i18next";
import type { Copy } from "./copy";

export const LocaleContext = createContext<Omit<Copy, "t"> | null>(null);

export function useCopy(): Copy {
  const { t } = useTranslation();
  const locale = useContext(LocaleContext);
  if (!locale) throw new Error("No language has been chosen above this component.");
  return { t, ...locale };
}
