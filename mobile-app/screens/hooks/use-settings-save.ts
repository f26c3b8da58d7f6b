import { useMutation } from "@tanstack/react-query";
import {
  concernsUnit,
  type Settings,
  type SettingsChange,
  unitSettingsSchema,
} from "@vanwarden/contract";
import { useEffect, useState } from "react";
import { useConnection } from "@/composition/connection";
import { useSaveSettings } from "@/composition/use-settings";
import { useSnackbar } from "@/design-system";
import { differences } from "@/domain/edits";
import { useCopy } from "@/i18n/use-copy";
import { useAction } from "./use-action";

type Draft = { hasChanges: boolean; takeChange(): SettingsChange };

/** Save, Try again and Restore. "Saved" waits for the unit's confirmation only if the change needs it. */
export function useSettingsSave(settings: Settings, { hasChanges, takeChange }: Draft) {
  const { t } = useCopy();
  const showSnackbar = useSnackbar();
  const disabled = useConnection() !== "live";
  const saveSettings = useSaveSettings(settings.vehicleId);
  const [savedAt, setSavedAt] = useState<string | null>(null);
  const { status, updatedAt, confirmed } = settings;
  const requested = unitSettingsSchema.parse(settings);

  async function send(change: SettingsChange) {
    const saved = await saveSettings(change);
    if (concernsUnit(change)) setSavedAt(saved.updatedAt);
    else showSnackbar({ text: t("common.saved") });
  }

  const isAnswered = savedAt !== null && updatedAt >= savedAt && status !== "pending";
  useEffect(() => {
    if (!isAnswered) return;
    setSavedAt(null);
    if (status === "synced") showSnackbar({ text: t("common.saved") });
  }, [isAnswered, status, showSnackbar, t]);

  const { mutate, reset, error, isPending } = useMutation({ mutationFn: send });
  // When only the answer was lost, the live update shows that nothing is left to save.
  useEffect(() => {
    if (error && !hasChanges) reset();
  }, [error, hasChanges, reset]);

  const retry = useAction(() => send(requested));
  const restore = useAction(() => send(confirmed ?? requested));
  const canRestore = confirmed !== null && differences(confirmed, requested).length > 0;
  return {
    error,
    save: { busy: isPending, disabled, onPress: () => mutate(takeChange()) },
    retry: { ...retry, disabled },
    restore: canRestore ? { ...restore, disabled } : undefined,
  };
}
