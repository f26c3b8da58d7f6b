import type { Coordinates } from "@vanwarden/contract";
import { useAdapters } from "@/composition/adapters";
import { useCopy } from "@/composition/use-copy";
import { ActionButton, type Tone, useSnackbar } from "@/design-system";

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
