import { useTranslation } from "react-i18next";
import type { Copy } from "@/i18n/copy";
import { usePreferences } from "./preferences";

export function useCopy(): Copy {
  const { t } = useTranslation();
  const { formats, language } = usePreferences();
  return { t, formats, language };
}
