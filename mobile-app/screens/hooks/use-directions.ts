import type { Coordinates } from "@vanwarden/contract";
import { useAdapters } from "@/composition/adapters";
import { useSnackbar } from "@/design-system";
import { useCopy } from "@/i18n/use-copy";

/** Opens the phone's maps app with the way to a spot. */
export function useDirections() {
  const { t } = useCopy();
  const { systemLinks } = useAdapters();
  const showSnackbar = useSnackbar();
  return (to: Coordinates) =>
    systemLinks.openDirections(to).catch(() => showSnackbar({ text: t("map.noApp") }));
}
