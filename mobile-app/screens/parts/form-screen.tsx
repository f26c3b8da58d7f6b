import type { ReactNode } from "react";
import { AppText, FormScroll } from "@/design-system";
import { Screen } from "./screen";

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
      <FormScroll>
        {intro ? <AppText muted>{intro}</AppText> : null}
        {children}
      </FormScroll>
    </Screen>
  );
}
