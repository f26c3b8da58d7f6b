import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { createContext, type RefObject, useContext, useEffect, useRef } from "react";
import { useConfirm } from "@/design-system";
import { useCopy } from "@/i18n/use-copy";

export type MayLeave = (() => Promise<boolean>) | null;

/** Where a tab puts its question, for the tab bar to ask before it switches. */
export const TabGuardContext = createContext<RefObject<MayLeave>>({ current: null });

/** Asks before unsaved changes are left. Returns the way out for when they have been dealt with. */
export function useLeaveGuard(hasChanges: boolean, discard?: () => void): () => void {
  const { t } = useCopy();
  const confirm = useConfirm();
  const navigation = useNavigation();
  const tabGuard = useContext(TabGuardContext);
  const released = useRef(false);

  async function mayLeave() {
    const agreed =
      released.current ||
      (await confirm({
        title: t("unsaved.title"),
        body: t("unsaved.body"),
        confirmLabel: t("unsaved.confirm"),
      }));
    if (agreed) discard?.();
    return agreed;
  }

  usePreventRemove(hasChanges, async ({ data }) => {
    if (await mayLeave()) navigation.dispatch(data.action);
  });
  useEffect(() => {
    tabGuard.current = hasChanges ? mayLeave : null;
    return () => {
      tabGuard.current = null;
    };
  });

  return () => {
    released.current = true;
  };
}
