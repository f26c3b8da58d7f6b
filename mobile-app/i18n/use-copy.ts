import { useTranslation } from "react-i18next";
import { usePreferences } from "@/composition/preferences";
import type { Copy } from "./copy";

export function useCopy(): Copy {
  const { t } = useTranslation();
  const { formats, language } = usePreferences();
  return { t, formats, language };
}
