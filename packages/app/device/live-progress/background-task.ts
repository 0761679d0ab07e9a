import BackgroundService from "react-native-background-actions";
import type { Progress, ProgressDisplay } from "./contract";

const START_TIMEOUT_MS = 5_000;

const OPTIONS = {
  taskName: "writing",
  // Android's settings show the first title and description as the name of the channel.
  taskTitle: "Writing a recipe",
  taskDesc: "Progress while a recipe is written",
  taskIcon: { name: "notification_icon", type: "drawable" },
  color: "#1a7b93",
  progressBar: { max: 100, value: 0, indeterminate: true },
  foregroundServiceType: ["dataSync" as const],
};

/** The system allows one task, so every write shares it and the newest is the one shown. */
const writes = new Map<symbol, Progress & { title: string }>();
let running = false;
let outdated = false;
let syncing = false;

// iOS ends the task after about 30 s in the background. The next update asks for another.
BackgroundService.on("expiration", () => {
  running = false;
});

/** Android crashes an app that stops the service before it has shown itself, so wait for that. */
const startTask = (): Promise<void> =>
  new Promise((resolve, reject) => {
    const timeout = setTimeout(() => reject(new Error("The task was refused")), START_TIMEOUT_MS);
    const runUntilStopped = (): Promise<void> => {
      clearTimeout(timeout);
      resolve();
      return new Promise(() => undefined);
    };
    BackgroundService.start(runUntilStopped, OPTIONS).catch((error: unknown) => {
      clearTimeout(timeout);
      reject(error);
    });
  });

const showNewest = async (): Promise<void> => {
  const newest = [...writes.values()].at(-1);
  if (!newest) {
    running = false;
    return BackgroundService.stop();
  }
  if (!running) await startTask();
  running = true;
  await BackgroundService.updateNotification({
    taskTitle: newest.title,
    taskDesc: `${newest.stage} · ${newest.percent}%`,
    progressBar: { max: 100, value: newest.percent },
  });
};

/** One call at a time, since an update that lands after the stop would stay on screen for good. */
const sync = async (): Promise<void> => {
  outdated = true;
  if (syncing) return;
  syncing = true;
  while (outdated) {
    outdated = false;
    await showNewest().catch(() => undefined);
  }
  syncing = false;
};

/** Keeps the app running with the phone locked. On Android it is also the ongoing notification. */
export const holdBackgroundTask = (title: string): ProgressDisplay => {
  const key = Symbol(title);
  return {
    update: (progress) => {
      writes.set(key, { title, ...progress });
      sync();
    },
    end: () => {
      writes.delete(key);
      sync();
    },
  };
};
