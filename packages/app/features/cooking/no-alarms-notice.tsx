import { Notice } from "@recipe-writer/ui";
import { useAtom } from "jotai";
import { type ReactElement, useEffect } from "react";
import { showsNoAlarmsAtom } from "./timer-store";

/** It stays until the cook leaves the step. A toast would cover the countdown that just began. */
export const NoAlarmsNotice = (): ReactElement | null => {
  const [isShown, setShown] = useAtom(showsNoAlarmsAtom);
  useEffect(() => () => setShown(false), [setShown]);

  return isShown ? (
    <Notice
      tone="warning"
      title="Notifications are off"
      detail="Timers still run, but they ring only while the app is open."
    />
  ) : null;
};
