import {
  cancelScheduledNotificationAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
} from "expo-notifications";
import type { Alarms } from "./contract";
import { askToNotify, onOpen, toContent } from "./notifications";

// iOS takes a date in whole seconds from now, and throws on any that is not in the future.
const SOONEST_MS = 2_000;

export const alarms = {
  ensurePermission: askToNotify,
  schedule: ({ at, ...notice }) =>
    scheduleNotificationAsync({
      // A pan on the heat is worth breaking through a Focus.
      content: { ...toContent(notice), interruptionLevel: "timeSensitive" },
      trigger: {
        type: SchedulableTriggerInputTypes.DATE,
        date: Math.max(at.getTime(), Date.now() + SOONEST_MS),
      },
    }),
  cancel: cancelScheduledNotificationAsync,
  // Without permission the system refuses, which is the quiet that the cook asked for.
  notify: async (notice) => {
    await scheduleNotificationAsync({ content: toContent(notice), trigger: null }).catch(
      () => undefined,
    );
  },
  onOpen,
} satisfies Alarms;
