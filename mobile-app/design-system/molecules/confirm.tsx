import { createContext, type ReactNode, useCallback, useContext, useRef, useState } from "react";
import { AppText } from "../atoms/app-text";
import type { Tone } from "../tokens";
import { usePressGuard } from "../use-press-guard";
import { closeDialogs, Dialog } from "./dialog";

export type Question = {
  title: string;
  subtitle?: string;
  body: string;
  extra?: ReactNode;
  confirmLabel: string;
  tone?: Tone;
};

type OpenQuestion = Question & { id: number; answer(agreed: boolean): void };

const ConfirmContext = createContext(async (_question: Question) => false);

/** Asks in a dialog, and resolves with whether the user agreed. */
export function useConfirm() {
  return useContext(ConfirmContext);
}

function QuestionDialog({
  question,
  cancelLabel,
}: {
  question: OpenQuestion;
  cancelLabel: string;
}) {
  const { id, title, subtitle, body, extra, confirmLabel, tone, answer } = question;
  // The second tap of a double tap must not agree to a question that nobody has read.
  const agree = usePressGuard(id, { onPress: () => answer(true) }, 0);
  return (
    <Dialog
      title={title}
      subtitle={subtitle}
      actions={[{ label: confirmLabel, tone, ...agree }]}
      cancel={{ label: cancelLabel, onPress: () => answer(false) }}
    >
      {extra}
      <AppText>{body}</AppText>
    </Dialog>
  );
}

type Props = { children: ReactNode; cancelLabel: string };

export function ConfirmProvider({ children, cancelLabel }: Props) {
  const [open, setOpen] = useState<OpenQuestion | null>(null);
  const count = useRef(0);
  const confirm = useCallback((question: Question) => {
    closeDialogs();
    return new Promise<boolean>((resolve) => {
      function answer(agreed: boolean) {
        setOpen(null);
        resolve(agreed);
      }
      setOpen({ ...question, id: ++count.current, answer });
    });
  }, []);

  return (
    <ConfirmContext value={confirm}>
      {children}
      {open && <QuestionDialog question={open} cancelLabel={cancelLabel} />}
    </ConfirmContext>
  );
}
