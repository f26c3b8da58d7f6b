import { METRIC } from "@vanwarden/contract";
import { type ReactNode, useMemo } from "react";
import { measuredIn } from "@/i18n/formats";
import { CopyContext, useCopy } from "@/i18n/use-copy";
import { useProfile } from "./use-profile";

/** Makes `formats` follow the account's choice of miles and °F. */
export function MeasurementProvider({ children }: { children: ReactNode }) {
  const { t, language, formats } = useCopy();
  const { distanceIn, temperatureIn } = useProfile().data ?? METRIC;
  const copy = useMemo(
    () => ({ t, language, formats: measuredIn(formats, language, { distanceIn, temperatureIn }) }),
    [t, language, formats, distanceIn, temperatureIn],
  );
  return <CopyContext value={copy}>{children}</CopyContext>;
}
