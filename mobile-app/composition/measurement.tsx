import { METRIC } from "@vanwarden/contract";
import { type ReactNode, useMemo } from "react";
import { measuredIn } from "@/i18n/formats";
import { LocaleContext, useCopy } from "@/i18n/use-copy";
import { useProfile } from "./use-profile";

/** Makes `formats` follow the account's choice of miles and °F. */
export function MeasurementProvider({ children }: { children: ReactNode }) {
  const { language, formats } = useCopy();
  const { distanceIn, temperatureIn } = useProfile().data ?? METRIC;
  const locale = useMemo(
    () => ({ language, formats: measuredIn(formats, language, { distanceIn, temperatureIn }) }),
    [language, formats, distanceIn, temperatureIn],
  );
  return <LocaleContext value={locale}>{children}</LocaleContext>;
}
