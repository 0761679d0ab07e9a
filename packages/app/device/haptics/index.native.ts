import { NotificationFeedbackType, notificationAsync, selectionAsync } from "expo-haptics";
import type { Haptics } from "./contract";

export const haptics = {
  tick: () => void selectionAsync().catch(() => undefined),
  success: () => void notificationAsync(NotificationFeedbackType.Success).catch(() => undefined),
} satisfies Haptics;
