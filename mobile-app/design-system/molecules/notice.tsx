import { StyleSheet } from "react-native";
import { ActionButton, type ActionProps } from "../atoms/action-button";
import { Column, Row } from "../atoms/layout";
import { Pictogram, type PictogramName } from "../atoms/pictogram";
import { Spinner } from "../atoms/spinner";
import { Words } from "../atoms/words";
import { useInks } from "../theme";
import { CORNER, GAP, SIZE, type Tone } from "../tokens";

export type NoticeProps = {
  title: string;
  detail?: string;
  tone: Tone;
  icon: PictogramName | "busy";
  action?: ActionProps;
};

export function Notice({ title, detail, tone, icon, action }: NoticeProps) {
  const { fill, on } = useInks().tones[tone];
  return (
    <Row wrap role="status" aria-live="polite" style={[sheet.notice, { backgroundColor: fill }]}>
      <Row style={sheet.message}>
        {icon === "busy" ? <Spinner color={on} /> : <Pictogram name={icon} color={on} />}
        <Column gap="hair" grow>
          <Words as="strong" color={on}>
            {title}
          </Words>
          {detail ? (
            <Words as="small" color={on}>
              {detail}
            </Words>
          ) : null}
        </Column>
      </Row>
      {action && <ActionButton shape="chip" tone="plain" {...action} />}
    </Row>
  );
}

const sheet = StyleSheet.create({
  notice: {
    minHeight: SIZE.button,
    alignContent: "center",
    justifyContent: "flex-end",
    borderRadius: CORNER.panel,
    padding: GAP.near,
    paddingLeft: GAP.apart,
  },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: "50%" },
});
