import { router } from "expo-router";
import { useEffect } from "react";
import { alarms } from "../device/alarms";

/** Opens the timer or the finished recipe that a tapped notification is about. */
export const NotificationTaps = (): null => {
  useEffect(() => alarms.onOpen((href) => router.navigate(href)), []);
  return null;
};
