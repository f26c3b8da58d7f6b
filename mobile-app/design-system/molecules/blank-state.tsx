import { StyleSheet } from "react-native";
import { ActionButton, type ActionProps } from "../atoms/action-button";
import { Column } from "../atoms/layout";
import type { PictogramName } from "../atoms/pictogram";
import { Roundel } from "../atoms/roundel";
import { Spinner } from "../atoms/spinner";
import { Words } from "../atoms/words";
import { GAP, ICON, SIZE } from "../tokens";

type Props = { icon: PictogramName | "busy"; title: string; detail?: string; action?: ActionProps };

/** Fills a screen that is loading, empty or failed, and says what to do next. */
export function BlankState({ icon, title, detail, action }: Props) {
  return (
    <Column gap="apart" style={sheet.centre}>
      {icon === "busy" ? (
        <Spinner size={ICON.large} />
      ) : (
        <Roundel icon={icon} tone="quiet" size={SIZE.tile} />
      )}
      <Column gap="tight" style={sheet.text}>
        <Words as="title" centered>
          {title}
        </Words>
        {detail ? (
          <Words muted centered>
            {detail}
          </Words>
        ) : null}
      </Column>
      {action && <ActionButton {...action} />}
    </Column>
  );
}

const sheet = StyleSheet.create({
  centre: { flexGrow: 1, alignItems: "center", justifyContent: "center", padding: GAP.far },
  text: { width: "100%", maxWidth: SIZE.narrow },
});
