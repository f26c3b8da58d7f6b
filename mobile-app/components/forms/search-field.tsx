import { ActionButton, TextField } from "@/design-system";
import { useCopy } from "@/i18n/use-copy";

type Props = { label: string; value: string; onChange(typed: string): void };

export function SearchField({ label, value, onChange }: Props) {
  const { t } = useCopy();
  return (
    <TextField
      icon="magnify"
      label={label}
      value={value}
      onChangeText={onChange}
      autoCapitalize="none"
      enterKeyHint="search"
      trailing={
        value !== "" && (
          <ActionButton
            shape="square"
            tone="plain"
            icon="close"
            label={t("fleet.clearSearch")}
            onPress={() => onChange("")}
          />
        )
      }
    />
  );
}
