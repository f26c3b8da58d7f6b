import { createContext, type ReactNode, useCallback, useContext, useState } from "react";
import { Words } from "../atoms/words";
import type { Tone } from "../tokens";
import { Dialog } from "./dialog";

export type Question = {
  title: string;
  body: string;
  extra?: ReactNode;
  confirm: string;
  tone?: Tone;
};

const AskContext = createContext(async (_question: Question) => false);

/** Asks in a dialog, and resolves with whether the user agreed. */
export function useAsk() {
  return useContext(AskContext);
}

export function QuestionHost({
  children,
  cancelLabel,
}: {
  children: ReactNode;
  cancelLabel: string;
}) {
  const [open, setOpen] = useState<(Question & { resolve(agreed: boolean): void }) | null>(null);
  const ask = useCallback(
    (question: Question) => new Promise<boolean>((resolve) => setOpen({ ...question, resolve })),
    [],
  );

  function answer(agreed: boolean) {
    setOpen(null);
    open?.resolve(agreed);
  }

  return (
    <AskContext value={ask}>
      {children}
      {open && (
        <Dialog
          title={open.title}
          actions={[{ label: open.confirm, tone: open.tone, onPress: () => answer(true) }]}
          cancel={{ label: cancelLabel, onPress: () => answer(false) }}
        >
          {open.extra}
          <Words>{open.body}</Words>
        </Dialog>
      )}
    </AskContext>
  );
}
