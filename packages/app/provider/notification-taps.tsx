import { useRouter } from "expo-router";
import { useEffect } from "react";
import { alarms } from "../device/alarms";

/** Opens the timer or the finished recipe that a tapped notification is about. */
export const NotificationTaps = (): null => {
  // The tap that launched the app is heard at once, when the imported `router` would still throw.
  const router = useRouter();
  useEffect(() => alarms.onOpen((href) => router.navigate(href)), [router]);
  return null;
};
