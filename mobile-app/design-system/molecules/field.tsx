import type { ReactNode } from "react";
import { AppText } from "../atoms/app-text";
import { Column } from "../atoms/layout";
import { useColors } from "../theme";
import { useAnnouncement } from "../use-announcement";

type Props = { label?: string; hint?: string; problem?: string; children: ReactNode };

/** An input between its label and its hint, whose place a problem takes. */
export function Field({ label, hint, problem, children }: Props) {
  const { accent } = useColors().tones.caution;
  useAnnouncement(problem);
  return (
    <Column gap="sm">
      {label ? (
        <AppText variant="label" muted>
          {label}
        </AppText>
      ) : null}
      {children}
      {problem ? (
        <AppText role="alert" aria-live="polite" variant="control" color={accent}>
          {problem}
        </AppText>
      ) : null}
      {hint && !problem ? (
        <AppText variant="small" muted>
          {hint}
        </AppText>
      ) : null}
    </Column>
  );
}
