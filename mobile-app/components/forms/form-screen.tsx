import type { ReactNode } from "react";
import { FormScroller, Words } from "@/design-system";
import { Screen } from "../shell/screen";

export function FormScreen({
  title,
  intro,
  children,
}: {
  title: string;
  intro?: string;
  children: ReactNode;
}) {
  return (
    <Screen title={title}>
      <FormScroller>
        {intro ? <Words muted>{intro}</Words> : null}
        {children}
      </FormScroller>
    </Screen>
  );
}
