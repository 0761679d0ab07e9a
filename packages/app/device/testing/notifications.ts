// Stands in for the native modules of expo-notifications.
import { emitterFor, isIos, type PostedNotification, phone } from "./phone";

const permission = () => ({
  granted: phone.askedForNotifications && phone.allowsNotifications,
  canAskAgain: !phone.askedForNotifications,
});

const post = (notification: PostedNotification) => {
  if (permission().granted) phone.notified.push(notification);
};

const responseTo = ({ id, content, trigger }: PostedNotification) => ({
  notification: { request: { identifier: id, content, trigger } },
});

const emitter = emitterFor("ExpoNotificationsEmitter");

/** The system's clock reaches `time`, whether or not the app is running. */
export const ringAlarmsDueBy = (time: number) => {
  for (const [id, notification] of phone.scheduled) {
    if ((notification.trigger?.timestamp ?? 0) > time) continue;
    phone.scheduled.delete(id);
    post(notification);
  }
};

export const tapNotification = (notification: PostedNotification) => {
  phone.tappedNotification = notification;
  emitter.emit("onDidReceiveNotificationResponse", responseTo(notification));
};

export const notificationModules = {
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: async () => permission(),
    requestPermissionsAsync: async () => {
      // Android shows no prompt to an app without a channel.
      if (isIos || phone.channels.size > 0) phone.askedForNotifications = true;
      return permission();
    },
    getExactAlarmPermissionsAsync: async () => ({ granted: phone.exactAlarms, canAskAgain: true }),
    requestExactAlarmPermissionsAsync: async () => {
      phone.exactAlarms = true;
      return { granted: true, canAskAgain: true };
    },
  },
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationChannelManager: {
    setNotificationChannelAsync: async (id: string) => void phone.channels.add(id),
  },
  ExpoNotificationScheduler: {
    scheduleNotificationAsync: async (
      id: string,
      content: PostedNotification["content"],
      trigger: PostedNotification["trigger"],
    ) => {
      if (!isIos && !phone.channels.has(trigger?.channelId ?? "")) throw new Error("No channel");
      const notification = { id, content, trigger, exact: phone.exactAlarms };
      const at = trigger?.timestamp;
      if (at === undefined) post(notification);
      else if ((isIos ? at - (at % 1000) : at) > Date.now()) phone.scheduled.set(id, notification);
      else if (isIos) throw new Error("time interval must be greater than 0");
      return id;
    },
    cancelScheduledNotificationAsync: async (id: string) => void phone.scheduled.delete(id),
  },
  ExpoNotificationsEmitter: {
    ...emitter,
    getLastNotificationResponse: () =>
      phone.tappedNotification ? responseTo(phone.tappedNotification) : null,
    clearLastNotificationResponse: () => {
      phone.tappedNotification = undefined;
    },
  },
};
