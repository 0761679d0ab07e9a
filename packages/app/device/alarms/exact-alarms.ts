import {
  getExactAlarmPermissionsAsync,
  requestExactAlarmPermissionsAsync,
} from "expo-notifications";
import { Alert } from "react-native";

let offered = false;

/**
 * Without "Alarms & reminders", Android may ring minutes late and says nothing. The switch is deep
 * in Settings, so explain first, once a launch.
 */
export const offerExactAlarms = async (onGranted: () => void): Promise<void> => {
  const { granted, canAskAgain } = await getExactAlarmPermissionsAsync();
  if (granted || !canAskAgain || offered) return;
  offered = true;
  const openSettings = async (): Promise<void> => {
    if ((await requestExactAlarmPermissionsAsync()).granted) onGranted();
  };
  Alert.alert(
    "Let timers ring on time",
    "With the screen off, Android can delay a timer by minutes unless you allow alarms for Recipe Writer.",
    [
      { text: "Not now", style: "cancel" },
      { text: "Open settings", onPress: openSettings },
    ],
  );
};
