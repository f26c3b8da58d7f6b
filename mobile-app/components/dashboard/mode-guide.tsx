import type { Capabilities } from "@vanwarden/contract";
import { useState } from "react";
import { AppText, Dialog, Icon, Row, TextButton } from "@/design-system";
import { modesOf } from "@/domain/abilities";
import { useCopy } from "@/i18n/use-copy";
import { explainMode, MODE_LOOKS } from "../status/vehicle-view";

type Props = { capabilities: Capabilities };

function GuideDialog({ capabilities, onClose }: Props & { onClose(): void }) {
  const copy = useCopy();
  const { t } = copy;
  return (
    <Dialog
      title={t("modes.title")}
      actions={[]}
      cancel={{ label: t("common.ok"), onPress: onClose }}
    >
      {modesOf(capabilities).map((mode) => (
        <Row key={mode}>
          <Icon name={MODE_LOOKS[mode].icon} />
          <AppText variant="small" muted grow>
            <AppText variant="control">{t(`modes.names.${mode}`)}. </AppText>
            {explainMode(copy, mode, capabilities)}
          </AppText>
        </Row>
      ))}
      {!capabilities.staysConnected && (
        <AppText variant="small" muted>
          {t("tracker.silenceIsNormal")}
        </AppText>
      )}
    </Dialog>
  );
}

export function ModeGuide({ capabilities }: Props) {
  const { t } = useCopy();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <TextButton
        icon="help-circle-outline"
        label={t("modes.title")}
        onPress={() => setOpen(true)}
      />
      {isOpen && <GuideDialog capabilities={capabilities} onClose={() => setOpen(false)} />}
    </>
  );
}
