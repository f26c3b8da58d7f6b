import {
  type AlertChoices,
  categoryOfCode,
  EVENT_CATEGORIES,
  eventTitle,
} from "@vanwarden/contract";
import { searchFor } from "@/domain/name-search";
import type { Copy } from "@/i18n/copy";
import { joinParts } from "@/i18n/phrases";

/** Headings and event codes: the saved exceptions, then the rest by category. Every typed word must match. */
export function exceptionRows(
  { t, language }: Copy,
  possibleCodes: number[],
  { notify, notifyExceptions }: AlertChoices,
  typed: string,
): (string | number)[] {
  const searches = typed.split(/\s+/).map(searchFor);
  function group(heading: string, codes: number[]) {
    const found = codes.filter((code) => {
      const names = [eventTitle(code, language), t(`events.categories.${categoryOfCode(code)}`)];
      return searches.every((matches) => names.some(matches));
    });
    return found.length > 0 ? [heading, ...found] : [];
  }

  const others = possibleCodes.filter((code) => !notifyExceptions[code]);
  return [
    ...group(t("alertChoices.yours"), Object.keys(notifyExceptions).map(Number)),
    ...EVENT_CATEGORIES.flatMap((category) =>
      group(
        joinParts(t(`events.categories.${category}`), t(`settings.levels.${notify[category]}`)),
        others.filter((code) => categoryOfCode(code) === category),
      ),
    ),
  ];
}
