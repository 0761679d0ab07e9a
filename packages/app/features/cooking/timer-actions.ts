import { showWarning } from "@recipe-writer/ui";
import { randomUUID } from "expo-crypto";
import { appStore } from "../../atoms/store";
import { alarms } from "../../device/alarms";
import {
  type CookTimer,
  describeTimer,
  endOf,
  showsNoAlarmsAtom,
  stepHref,
  timersAtom,
  warnedOfNoAlarmsAtom,
} from "./timer-store";

type Chip = Pick<CookTimer, "recipeId" | "stepId" | "place">;

export const isFrom = (timer: CookTimer, chip: Chip): boolean =>
  timer.recipeId === chip.recipeId && timer.stepId === chip.stepId && timer.place === chip.place;

const stored = (id: string): CookTimer | undefined =>
  appStore.get(timersAtom).find((timer) => timer.id === id);

const cancelAlarm = async (notificationId = ""): Promise<void> => {
  if (notificationId) await alarms.cancel(notificationId);
};

const setAlarm = async (timer: CookTimer): Promise<void> => {
  const notificationId = await alarms.schedule({
    title: "Time's up",
    body: `${timer.recipeTitle}: ${describeTimer(timer)}`,
    at: new Date(timer.endsAt),
    href: stepHref(timer),
  });
  // The cook may have stopped it while the system was answering.
  const current = stored(timer.id);
  if (!current) return cancelAlarm(notificationId);
  appStore.set(timersAtom, (all) =>
    all.map((one) => (one.id === timer.id ? { ...one, notificationId } : one)),
  );
  await cancelAlarm(current.notificationId);
};

const warnOnce = (): void => {
  if (appStore.get(warnedOfNoAlarmsAtom)) return;
  appStore.set(showsNoAlarmsAtom, true);
  appStore.set(warnedOfNoAlarmsAtom, true);
};

/** The countdown shows at once; the notification follows, since its permission may need asking. */
export const runTimer = async (timer: CookTimer): Promise<void> => {
  if (appStore.get(timersAtom).some((other) => isFrom(other, timer))) return;
  appStore.set(timersAtom, (all) => [...all, { ...timer, notificationId: "" }]);
  try {
    if (await alarms.ensurePermission()) await setAlarm(timer);
    else warnOnce();
  } catch {
    showWarning("Couldn't set a notification. Keep the app open for this timer");
  }
};

export const startTimer = (
  seconds: number,
  about: Omit<CookTimer, "id" | "endsAt" | "notificationId">,
): Promise<void> => {
  const endsAt = new Date(Date.now() + seconds * 1000).toISOString();
  return runTimer({ ...about, id: randomUUID(), endsAt, notificationId: "" });
};

export const stopTimer = async (id: string): Promise<void> => {
  const notificationId = stored(id)?.notificationId;
  appStore.set(timersAtom, (all) => all.filter((timer) => timer.id !== id));
  await cancelAlarm(notificationId);
};

/** A browser's reload and Android's force-stop both drop alarms, so each launch sets them again. */
export const restoreAlarms = async (): Promise<void> => {
  const running = appStore
    .get(timersAtom)
    .filter((timer) => timer.notificationId && endOf(timer) > Date.now());
  await Promise.all(running.map(setAlarm));
};
