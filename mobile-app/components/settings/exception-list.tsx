import { FlashList } from "@shopify/flash-list";
import type { AlertChoices, NotifyLevel } from "@vanwarden/contract";
import { useState } from "react";
import { View } from "react-native";
import { SearchField } from "@/components/forms/search-field";
import { AppText, EmptyState, GroupHeading, SPACING } from "@/design-system";
import { useCopy } from "@/i18n/use-copy";
import { ExceptionRow } from "./exception-row";
import { exceptionRows } from "./exception-view";

type Props = {
  codes: number[];
  saved: AlertChoices;
  levels: Record<string, NotifyLevel | null>;
  onChange(code: number, level: NotifyLevel | null): void;
};

export function ExceptionList({ codes, saved, levels, onChange }: Props) {
  const copy = useCopy();
  const { t } = copy;
  const [typed, setTyped] = useState("");
  const [openCode, setOpenCode] = useState<number | null>(null);
  return (
    <>
      <SearchField label={t("alertChoices.search")} value={typed} onChange={setTyped} />
      <FlashList
        // A new search starts at the top.
        key={typed}
        data={exceptionRows(copy, codes, saved, typed)}
        keyExtractor={String}
        getItemType={(row) => typeof row}
        renderItem={({ item: row }) => (
          <View style={{ paddingBottom: SPACING.sm }}>
            {typeof row === "string" ? (
              <GroupHeading title={row} />
            ) : (
              <ExceptionRow
                code={row}
                level={levels[row] ?? null}
                isOpen={row === openCode}
                onToggle={() => setOpenCode(row === openCode ? null : row)}
                onChange={(level) => onChange(row, level)}
              />
            )}
          </View>
        )}
        showsVerticalScrollIndicator={false}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          typed ? null : (
            <AppText variant="small" muted>
              {t("alertChoices.intro")}
            </AppText>
          )
        }
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            title={t("alertChoices.noMatch")}
            detail={t("alertChoices.noMatchDetail")}
          />
        }
      />
    </>
  );
}
