import type { Language } from "@vanwarden/contract";
import type { ParseKeys, TFunction } from "i18next";
import type { en } from "./en";
import type { Formats } from "./formats";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type CopyKey = ParseKeys;

/** All that it takes to put something into the user's words. */
export type Copy = { t: TFunction; formats: Formats; language: Language };
