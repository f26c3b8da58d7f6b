import { ActionButton, type ActionProps } from "@/design-system";
import { useCopy } from "@/i18n/use-copy";

export function DirectionsButton(button: Pick<ActionProps, "tone" | "onPress">) {
  const { t } = useCopy();
  return <ActionButton icon="directions" label={t("map.open")} {...button} />;
}
