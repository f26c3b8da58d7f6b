import { Component, type ReactNode } from "react";
import { EmptyState, Page } from "@/design-system";
import type { CrashReporter } from "@/domain/ports/phone";
import { useCopy } from "@/i18n/use-copy";

function CrashPage({ onRestart }: { onRestart(): void }) {
  const { t } = useCopy();
  return (
    <Page>
      <EmptyState
        icon="wrench"
        title={t("crash.title")}
        detail={t("crash.body")}
        action={{ label: t("crash.action"), onPress: onRestart }}
      />
    </Page>
  );
}

type Props = { report: CrashReporter; children(hasCrashed: boolean): ReactNode };
type State = { phase: "running" | "crashed" | "restarted" };

export class ErrorBoundary extends Component<Props, State> {
  state: State = { phase: "running" };

  static getDerivedStateFromError(): State {
    return { phase: "crashed" };
  }

  componentDidCatch(error: unknown) {
    this.props.report(error);
  }

  render() {
    const { phase } = this.state;
    if (phase !== "crashed") return this.props.children(phase === "restarted");
    return <CrashPage onRestart={() => this.setState({ phase: "restarted" })} />;
  }
}
