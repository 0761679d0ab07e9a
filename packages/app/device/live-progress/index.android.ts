import { alarms } from "../alarms";
import { holdBackgroundTask } from "./background-task";
import type { LiveProgress } from "./contract";
import { showOn } from "./show-on";

export const liveProgress = {
  start: (title) => {
    // The service runs either way, but from Android 13 its notification needs permission.
    alarms.ensurePermission().catch(() => undefined);
    return showOn(holdBackgroundTask(title));
  },
  // The notification belongs to the service, which dies with the app.
  endLeftovers: () => undefined,
} satisfies LiveProgress;
