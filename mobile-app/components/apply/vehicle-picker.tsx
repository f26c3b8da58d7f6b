import { FlashList } from "@shopify/flash-list";
import { useDeferredValue, useMemo, useState } from "react";
import { CheckRow, EmptyState, Panel } from "@/design-system";
import { findByName, type Named } from "@/domain/name-search";
import { useCopy } from "@/i18n/use-copy";
import { SearchField } from "../forms/search-field";
import { checkboxFor, type Selection } from "./selection";

type Props = Selection<string> & { vehicles: Named[]; noteOn(id: string): string | undefined };

export function VehiclePicker({ vehicles, noteOn, ...selection }: Props) {
  const { t } = useCopy();
  const [typed, setTyped] = useState("");
  const search = useDeferredValue(typed);
  const found = useMemo(() => findByName(vehicles, search), [vehicles, search]);

  return (
    <>
      <SearchField label={t("fleet.search")} value={typed} onChange={setTyped} />
      {found.length === 0 ? (
        <EmptyState icon="magnify" title={t("fleet.noMatch")} />
      ) : (
        <>
          <Panel rows>
            <CheckRow
              label={t(found.length < vehicles.length ? "apply.allFound" : "apply.allOthers")}
              value={String(found.length)}
              {...checkboxFor(
                found.map(({ id }) => id),
                selection,
              )}
            />
          </Panel>
          <Panel rows style={{ flex: 1 }}>
            <FlashList
              key={search}
              data={found}
              keyExtractor={({ id }) => id}
              renderItem={({ item: { id, name, plate } }) => (
                <CheckRow
                  label={name}
                  value={plate}
                  note={noteOn(id)}
                  {...checkboxFor([id], selection)}
                />
              )}
              keyboardDismissMode="on-drag"
              keyboardShouldPersistTaps="handled"
              showsVerticalScrollIndicator={false}
            />
          </Panel>
        </>
      )}
    </>
  );
}
