// Stands in for ActivityKit behind expo-widgets, and for react-native-background-actions.
import { emitterFor, isIos, type LockScreenItem, phone } from "./phone";

const addItem = () => {
  const item: LockScreenItem = { id: `item-${phone.lockScreen.length}`, history: [], ended: false };
  phone.lockScreen.push(item);
  return item;
};

const activityFor = (item: LockScreenItem) => ({
  getId: () => item.id,
  update: async (json: string, staleAt?: number) => {
    if (item.ended) throw new Error("Live Activity not found");
    const { title, stage, percent } = JSON.parse(json);
    item.history.push({ title, text: stage, percent });
    item.staleAt = staleAt;
  },
  end: async () => {
    if (item.ended) throw new Error("Live Activity not found");
    item.ended = true;
  },
});

/** The source of each layout, as the widget's own process receives it. */
export const activityLayouts = new Map<string, string>();

export const ExpoWidgets = {
  LiveActivityFactory: class {
    constructor(name: string, layout: string) {
      activityLayouts.set(name, layout);
    }

    start(json: string, _url?: string, staleAt?: number) {
      if (!phone.allowsLiveActivities || !phone.inForeground) throw new Error("Not allowed");
      const activity = activityFor(addItem());
      activity.update(json, staleAt);
      return activity;
    }

    getInstances() {
      return phone.lockScreen.filter(({ ended }) => !ended).map(activityFor);
    }
  },
};

type TaskOptions = {
  taskName: string;
  taskTitle: string;
  taskDesc: string;
  progressBar: { value: number };
  foregroundServiceType?: string[];
};

const show = ({ taskTitle, taskDesc, progressBar }: TaskOptions) => {
  const item = phone.lockScreen.find(({ ended }) => !ended) ?? addItem();
  item.history.push({ title: taskTitle, text: taskDesc, percent: progressBar.value });
};

let starting = false;

export const RNBackgroundActions = {
  ...emitterFor("RNBackgroundActions"),
  addListener: () => undefined,
  start: async (options: TaskOptions) => {
    if (!isIos && !phone.inForeground) throw new Error("ForegroundServiceStartNotAllowed");
    phone.backgroundTask = true;
    if (isIos) return;
    if (!options.foregroundServiceType) phone.crashes.push("MissingForegroundServiceType");
    const { AppRegistry } = require("react-native");
    // The service starts a moment after the call that asks for it has returned.
    starting = true;
    setImmediate(() => {
      starting = false;
      show(options);
      AppRegistry.startHeadlessTask(1, options.taskName, {});
    });
  },
  updateNotification: async (options: TaskOptions) => show(options),
  stop: async () => {
    if (starting) phone.crashes.push("ForegroundServiceDidNotStartInTime");
    if (!isIos && phone.backgroundTask) for (const item of phone.lockScreen) item.ended = true;
    phone.backgroundTask = false;
  },
};
