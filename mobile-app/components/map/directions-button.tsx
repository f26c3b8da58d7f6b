import type { Coordinates } from "@vanwarden/contract";
import { useAdapters } from "@/composition/adapters";
import { ActionButton, type Tone, useSnackbar } from "@/design-system";
import { useCopy } from "@/i18n/use-copy";

export function DirectionsButton({ to, tone }: { to: Coordinates; tone?: Tone }) {
  const { t } = useCopy();
  const { systemLinks } = useAdapters();
  const showSnackbar = useSnackbar();
  return (
    <ActionButton
      icon="directions"
      tone={tone}
      label={t("map.open")}
      onPress={() =>
        systemLinks.openDirections(to).catch(() => showSnackbar({ text: t("map.noApp") }))
      }
    />
  );
}
