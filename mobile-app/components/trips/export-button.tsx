import { useConnection } from "@/composition/connection";
import { ActionButton } from "@/design-system";
import { useAttempt } from "../shell/use-attempt";

export function ExportButton({ label, onExport }: { label: string; onExport(): Promise<void> }) {
  const isLive = useConnection() === "live";
  return (
    <ActionButton
      shape="square"
      tone="plain"
      icon="export-variant"
      label={label}
      disabled={!isLive}
      {...useAttempt(onExport)}
    />
  );
}
