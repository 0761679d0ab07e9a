import { randomUUID } from "expo-crypto";
import {
  AndroidAudioUsage,
  AndroidImportance,
  AndroidNotificationVisibility,
  cancelScheduledNotificationAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from "expo-notifications";
import type { Alarms, Notice } from "./contract";
import { offerExactAlarms } from "./exact-alarms";
import { askToNotify, onOpen, toContent } from "./notifications";

type Alarm = Notice & { at: Date };

const TIMERS = "timers";
const RECIPES = "recipes";
// Android drops an alarm whose time has passed when it is set.
const SOONEST_MS = 1_000;

const pending = new Map<string, Alarm>();

/** Channels come first: the permission prompt needs one, and they fix the sound for good. */
const createChannels = async (): Promise<void> => {
  await setNotificationChannelAsync(TIMERS, {
    name: "Cooking timers",
    importance: AndroidImportance.HIGH,
    audioAttributes: { usage: AndroidAudioUsage.ALARM },
    enableVibrate: true,
    lockscreenVisibility: AndroidNotificationVisibility.PUBLIC,
  });
  await setNotificationChannelAsync(RECIPES, {
    name: "Finished recipes",
    importance: AndroidImportance.DEFAULT,
  });
};

const setAlarm = (identifier: string, { at, ...notice }: Alarm): Promise<string> =>
  scheduleNotificationAsync({
    identifier,
    content: toContent(notice),
    trigger: {
      type: SchedulableTriggerInputTypes.DATE,
      date: Math.max(at.getTime(), Date.now() + SOONEST_MS),
      channelId: TIMERS,
      delivery: "alarmClock",
    },
  });

/** An alarm set before exact ones were allowed stays inexact until it is set again. */
const resetPending = (): void => {
  for (const [id, alarm] of pending) {
    if (alarm.at.getTime() > Date.now()) setAlarm(id, alarm).catch(() => undefined);
  }
};

export const alarms = {
  ensurePermission: () => createChannels().then(askToNotify),
  schedule: async (alarm) => {
    await createChannels();
    const id = await setAlarm(randomUUID(), alarm);
    pending.set(id, alarm);
    await offerExactAlarms(resetPending);
    return id;
  },
  cancel: (id) => {
    pending.delete(id);
    return cancelScheduledNotificationAsync(id);
  },
  notify: async (notice) => {
    await createChannels();
    await scheduleNotificationAsync({
      content: toContent(notice),
      trigger: { channelId: RECIPES },
    });
  },
  onOpen,
} satisfies Alarms;
