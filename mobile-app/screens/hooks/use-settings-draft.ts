import { useForm, useStore } from "@tanstack/react-form";
import type { Settings } from "@vanwarden/contract";
import { useLayoutEffect, useMemo, useRef, useState } from "react";
import { differences, toDraft } from "@/domain/settings-draft";

/** The settings being edited. A live update moves only the fields that the user has left alone. */
export function useSettingsDraft(settings: Settings) {
  const saved = useMemo(() => toDraft(settings), [settings]);
  const [defaultValues] = useState(saved);
  const form = useForm({ defaultValues });
  const values = useStore(form.store, (state) => state.values);
  const basis = useRef(saved);

  useLayoutEffect(() => {
    const edited = differences(form.state.values, basis.current);
    for (const name of differences(saved, basis.current)) {
      if (!edited.includes(name)) form.setFieldValue(name, saved[name]);
    }
    basis.current = saved;
  }, [form, saved]);

  const unsaved = differences(values, saved);
  return {
    values,
    change: form.setFieldValue,
    hasChanges: unsaved.length > 0,
    discard() {
      for (const name of unsaved) form.setFieldValue(name, saved[name]);
    },
  };
}
