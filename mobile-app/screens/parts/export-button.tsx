import { useConnection } from "@/composition/connection";
import { ActionButton } from "@/design-system";
import { useAction } from "../hooks/use-action";

export function ExportButton({ label, onExport }: { label: string; onExport(): Promise<void> }) {
  const isLive = useConnection() === "live";
  return (
    <ActionButton
      shape="square"
      tone="plain"
      icon="export-variant"
      label={label}
      disabled={!isLive}
      {...useAction(onExport)}
    />
  );
}
