import type { LiveActivity } from "expo-widgets";
import pLimit from "p-limit";
import { holdBackgroundTask } from "./background-task";
import type { LiveProgress, ProgressDisplay } from "./contract";
import { showOn } from "./show-on";
import { type WritingProps, writingActivity } from "./writing-activity.ios";

// Longer than iOS lets a locked app run. After it the activity asks the cook to come back.
const FRESH_MS = 45_000;

const startedHere = new Set<string>();
const inOrder = pLimit(1);

/** The cook can switch Live Activities off or swipe one away, and iOS then throws. */
const quietly = (work: () => unknown): void => void inOrder(work).catch(() => undefined);

const showLiveActivity = (title: string): ProgressDisplay => {
  let activity: LiveActivity<WritingProps> | undefined;
  return {
    update: (progress) =>
      quietly(async () => {
        const props = { title, ...progress };
        const staleDate = new Date(Date.now() + FRESH_MS);
        if (activity) return activity.update(props, staleDate);
        // Only the foreground may start one, so each update tries until it works.
        activity = writingActivity.start(props, undefined, staleDate);
        startedHere.add(activity.getId());
      }),
    end: () => quietly(() => activity?.end("immediate")),
  };
};

export const liveProgress = {
  start: (title) => {
    const activity = showLiveActivity(title);
    const task = holdBackgroundTask(title);
    // iOS may suspend the app as soon as the task ends, so the activity goes first.
    return showOn(activity, { update: task.update, end: () => quietly(task.end) });
  },
  endLeftovers: () =>
    quietly(() =>
      Promise.allSettled(
        writingActivity
          .getInstances()
          .filter((activity) => !startedHere.has(activity.getId()))
          .map((activity) => activity.end("immediate")),
      ),
    ),
} satisfies LiveProgress;
