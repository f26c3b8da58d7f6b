import { createContext, type ReactNode, useCallback, useContext, useState } from "react";
import { AppText } from "../atoms/app-text";
import type { Tone } from "../tokens";
import { Dialog } from "./dialog";

export type Question = {
  title: string;
  body: string;
  extra?: ReactNode;
  confirmLabel: string;
  tone?: Tone;
};

const ConfirmContext = createContext(async (_question: Question) => false);

/** Asks in a dialog, and resolves with whether the user agreed. */
export function useConfirm() {
  return useContext(ConfirmContext);
}

export function ConfirmProvider({
  children,
  cancelLabel,
}: {
  children: ReactNode;
  cancelLabel: string;
}) {
  const [open, setOpen] = useState<(Question & { resolve(agreed: boolean): void }) | null>(null);
  const confirm = useCallback(
    (question: Question) => new Promise<boolean>((resolve) => setOpen({ ...question, resolve })),
    [],
  );

  function answer(agreed: boolean) {
    setOpen(null);
    open?.resolve(agreed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {open && (
        <Dialog
          title={open.title}
          actions={[{ label: open.confirmLabel, tone: open.tone, onPress: () => answer(true) }]}
          cancel={{ label: cancelLabel, onPress: () => answer(false) }}
        >
          {open.extra}
          <AppText>{open.body}</AppText>
        </Dialog>
      )}
    </ConfirmContext>
  );
}
