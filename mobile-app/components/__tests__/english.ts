import { createFormats } from "@/i18n/formats";
import { createTranslator } from "@/i18n/translator";

export const copy = {
  t: createTranslator("en").t,
  language: "en",
  formats: createFormats("en", "en-GB", true, "UTC"),
};
