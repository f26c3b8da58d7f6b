import { useForm, useStore } from "@tanstack/react-form";
import type { Settings } from "@vanwarden/contract";
import { useLayoutEffect, useMemo, useRef, useState } from "react";
import { differences, pick } from "@/domain/edits";
import { type SettingsDraft, toChange, toDraft } from "@/domain/settings-draft";
import { useFollowSaved } from "./use-follow-saved";

/** The settings being edited. */
export function useSettingsDraft(settings: Settings) {
  const saved = useMemo(() => toDraft(settings), [settings]);
  const [defaultValues] = useState(saved);
  const form = useForm({ defaultValues });
  const values = useStore(form.store, (state) => state.values);
  const showSaved = (name: keyof SettingsDraft) => form.setFieldValue(name, saved[name]);

  // A field that is turned back while its save is under way only looks left alone.
  const underWay = useRef<Partial<SettingsDraft>>({});
  useFollowSaved(values, saved, (name) => {
    if (underWay.current[name] !== saved[name]) showSaved(name);
  });
  useLayoutEffect(() => {
    underWay.current = pick(underWay.current, differences(underWay.current, saved));
  }, [saved]);

  const unsaved = differences(values, saved);
  return {
    values,
    change: form.setFieldValue,
    hasChanges: unsaved.length > 0,
    /** Only what was edited, so that saving keeps what another phone has changed meanwhile. */
    takeChange() {
      underWay.current = pick(values, unsaved);
      return toChange(underWay.current);
    },
    discard() {
      underWay.current = {};
      for (const name of unsaved) showSaved(name);
    },
  };
}
