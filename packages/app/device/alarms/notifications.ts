import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  getPermissionsAsync,
  type NotificationContentInput,
  type NotificationResponse,
  requestPermissionsAsync,
} from "expo-notifications";
import type { Alarms, Notice } from "./contract";

export const toContent = ({ title, body, href }: Notice): NotificationContentInput => ({
  title,
  body,
  sound: true,
  data: href ? { href } : {},
});

export const askToNotify = async (): Promise<boolean> => {
  const { granted, canAskAgain } = await getPermissionsAsync();
  return granted || (canAskAgain && (await requestPermissionsAsync()).granted);
};

export const onOpen: Alarms["onOpen"] = (listener) => {
  const open = (response: NotificationResponse | null): void => {
    const href = response?.notification.request.content.data?.href;
    if (typeof href !== "string") return;
    // Otherwise the next listener would hear this tap again.
    clearLastNotificationResponse();
    listener(href);
  };
  open(getLastNotificationResponse());
  const subscription = addNotificationResponseReceivedListener(open);
  return () => subscription.remove();
};
