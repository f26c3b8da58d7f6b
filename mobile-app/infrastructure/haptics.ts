import {
  ImpactFeedbackStyle,
  impactAsync,
  NotificationFeedbackType,
  notificationAsync,
} from "expo-haptics";
import type { Haptics } from "@/domain/ports/phone";

const PLAY = {
  touch: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  failure: () => notificationAsync(NotificationFeedbackType.Error),
};

// A tablet has nothing to vibrate with.
export const haptics: Haptics = (feel) => void PLAY[feel]().catch(() => {});
