import { View } from "react-native";
import { AppText, CheckRow, PageScroll, Panel, SPACING, useColors } from "@/design-system";
import type { EquippedVehicle } from "@/domain/abilities";
import { type Template, type ValueName, valuesToApply } from "@/domain/apply-plan";
import { useCopy } from "@/i18n/use-copy";
import { checkboxFor, type Selection } from "./selection";
import { describeValue } from "./value-view";

type Props = Template & Selection<ValueName> & { source: EquippedVehicle };

export function ValuePicker({ source, ...template }: Props) {
  const copy = useCopy();
  const { divider } = useColors();
  const groups = valuesToApply(source);

  return (
    <PageScroll>
      <AppText muted>{copy.t("apply.intro")}</AppText>
      {(["settings", "limits", "alerts"] as const).map(
        (group) =>
          groups[group].length > 0 && (
            <Panel key={group} rows>
              <CheckRow
                label={copy.t(`apply.groups.${group}`)}
                {...checkboxFor(groups[group], template)}
              />
              <View style={{ borderTopWidth: 1, borderColor: divider, paddingLeft: SPACING.md }}>
                {groups[group].map((name) => (
                  <CheckRow
                    key={name}
                    {...describeValue(copy, template, name)}
                    {...checkboxFor([name], template)}
                  />
                ))}
              </View>
            </Panel>
          ),
      )}
    </PageScroll>
  );
}
