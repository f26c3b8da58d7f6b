import { countryName } from "@vanwarden/contract";
import { useState } from "react";
import { ScrollView } from "react-native";
import { ActionButton, AppText, Row, SIZE, TextField } from "@/design-system";
import { EU_COUNTRIES, findCountries } from "@/domain/country-search";
import { useCopy } from "@/i18n/use-copy";

const MOST_MATCHES = 8;

type Props = { codes: string[]; onChange(codes: string[]): void };

export function CountryPicker({ codes, onChange }: Props) {
  const { t, language } = useCopy();
  const [typed, setTyped] = useState("");
  const nameOf = (code: string) => countryName(code, language);
  const chosen = [...codes].sort((a, b) => nameOf(a).localeCompare(nameOf(b), language));
  const isSearching = typed.trim() !== "";
  const offers = (
    isSearching
      ? findCountries(typed, language).map((code) => ({ name: nameOf(code), adds: [code] }))
      : [{ name: t("countries.eu"), adds: EU_COUNTRIES }]
  ).filter(({ adds }) => adds.some((code) => !codes.includes(code)));

  function add(more: string[]) {
    onChange([...new Set([...codes, ...more])]);
    setTyped("");
  }

  return (
    <>
      {chosen.length > 0 && (
        <Row wrap gap="sm">
          {chosen.map((code) => (
            <ActionButton
              key={code}
              shape="chip"
              tone="safe"
              icon="close"
              label={nameOf(code)}
              spokenLabel={t("countries.remove", { name: nameOf(code) })}
              onPress={() => onChange(codes.filter((other) => other !== code))}
            />
          ))}
        </Row>
      )}
      {/* One line above the field, where neither the keyboard nor Save can cover it. */}
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
      >
        <Row gap="sm" style={{ minHeight: SIZE.target }}>
          {isSearching && offers.length === 0 && <AppText muted>{t("countries.noMatch")}</AppText>}
          {offers.slice(0, MOST_MATCHES).map(({ name, adds }) => (
            <ActionButton
              key={name}
              shape="chip"
              tone="quiet"
              icon="plus"
              label={name}
              spokenLabel={t("countries.add", { name })}
              onPress={() => add(adds)}
            />
          ))}
        </Row>
      </ScrollView>
      <TextField
        icon="magnify"
        label={t("countries.search")}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={() => isSearching && offers[0] && add(offers[0].adds)}
        submitBehavior="submit"
        autoCorrect={false}
      />
    </>
  );
}
