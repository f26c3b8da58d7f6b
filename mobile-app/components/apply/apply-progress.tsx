import { FlashList } from "@shopify/flash-list";
import { BadgeRow, Column, LevelBar, Panel, SPACING } from "@/design-system";
import { useCopy } from "@/i18n/use-copy";
import { StatusBand } from "../status/status-band";
import type { Progress } from "./progress-view";

const ROW = { padding: SPACING.md + SPACING.xs, marginBottom: SPACING.sm };

export function ApplyProgress({ isSending, total, sent, done, open }: Progress) {
  const { t } = useCopy();
  const isDone = done === total;
  const stage = isSending ? "sending" : isDone ? "done" : "open";

  return (
    <>
      <Panel flush>
        <StatusBand
          tone={isDone ? "safe" : "plain"}
          icon={isDone ? "check-circle" : "content-copy"}
          title={t("apply.count", { n: isSending ? sent : done, total })}
          detail={t(`apply.stages.${stage}`)}
        />
        {!isDone && (
          <Column style={{ padding: SPACING.lg, paddingTop: 0 }}>
            <LevelBar share={(isSending ? sent : done) / total} tone="safe" />
          </Column>
        )}
      </Panel>
      <FlashList
        data={open}
        tabIndex={0}
        keyExtractor={({ job }) => job.id}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item: { job, icon, text, canRetry } }) => (
          <Panel style={ROW}>
            <BadgeRow
              icon={icon}
              tone={canRetry ? "caution" : "quiet"}
              title={job.name}
              detail={text}
            />
          </Panel>
        )}
        showsVerticalScrollIndicator={false}
      />
    </>
  );
}
