import { useConnection } from "@/composition/connection";
import { useRefresh } from "@/composition/use-refresh";
import { AppText, EmptyState, type Problem, ProblemNotice, Row, Spinner } from "@/design-system";
import { describeFailure } from "@/i18n/phrases";
import { useCopy } from "@/i18n/use-copy";

type Props = { error?: unknown };

/** Null while the data may still come. */
function useLoadProblem(error: unknown): Problem | null {
  const copy = useCopy();
  const { t } = copy;
  const connection = useConnection();
  const { refreshing, onRefresh } = useRefresh();

  if (!error && (connection === "live" || connection === "connecting")) return null;
  return {
    title: t("common.notLoaded"),
    detail: error ? describeFailure(copy, error) : t("failures.unreachable"),
    action: { label: t("common.retry"), busy: refreshing, onPress: onRefresh },
  };
}

/** Stands where data would, while it loads or when there is none to fall back on. */
export function NotLoaded({ error }: Props) {
  const { t } = useCopy();
  const problem = useLoadProblem(error);
  return problem ? (
    <EmptyState icon="cloud-off-outline" {...problem} />
  ) : (
    <EmptyState icon="busy" title={t("common.loading")} />
  );
}

/** The same inside a panel, on a screen that works without it. */
export function PartNotLoaded({ error }: Props) {
  const { t } = useCopy();
  const problem = useLoadProblem(error);
  return problem ? (
    <ProblemNotice {...problem} />
  ) : (
    <Row>
      <Spinner />
      <AppText muted>{t("common.loading")}</AppText>
    </Row>
  );
}
