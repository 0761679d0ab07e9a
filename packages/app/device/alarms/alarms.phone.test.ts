import { expect, jest, test } from "@jest/globals";
import { ringAlarmsDueBy, tapNotification } from "../testing/notifications";
import { isIos, phone } from "../testing/phone";
import type { Alarms } from "./contract";

const NOTICE = { title: "Time's up", body: "Simmer", href: "/cook/1" };

const launch = (): Alarms => require(".").alarms;
const inMinutes = (minutes: number) => new Date(Date.now() + minutes * 60_000);

test("rings at its time, urgently, and not once cancelled", async () => {
  const alarms = launch();
  expect(await alarms.ensurePermission()).toBe(true);
  await alarms.schedule({ ...NOTICE, at: inMinutes(10) });
  await alarms.cancel(await alarms.schedule({ ...NOTICE, body: "Rest", at: inMinutes(5) }));

  ringAlarmsDueBy(+inMinutes(9));
  expect(phone.notified).toEqual([]);
  ringAlarmsDueBy(+inMinutes(10));
  expect(phone.notified).toMatchObject([
    isIos
      ? { content: { body: "Simmer", sound: true, interruptionLevel: "timeSensitive" } }
      : { content: { body: "Simmer" }, trigger: { channelId: "timers", delivery: "alarmClock" } },
  ]);
});

test("still rings if its time passed while permission was being asked", async () => {
  const alarms = launch();
  await alarms.ensurePermission();
  await alarms.schedule({ ...NOTICE, at: inMinutes(-1) });
  ringAlarmsDueBy(+inMinutes(1));
  expect(phone.notified).toHaveLength(1);
});

test("reports a refusal, and stays quiet", async () => {
  phone.allowsNotifications = false;
  const alarms = launch();
  expect(await alarms.ensurePermission()).toBe(false);
  expect(await alarms.ensurePermission()).toBe(false);
  await alarms.notify(NOTICE);
  expect(phone.notified).toEqual([]);
});

test("hears each tap once, including the one that launched the app", async () => {
  await launch().ensurePermission();
  await launch().notify(NOTICE);
  tapNotification(phone.notified[0]);
  jest.resetModules();

  const heard: string[] = [];
  launch().onOpen((href) => heard.push(href))();
  launch().onOpen((href) => heard.push(href));
  expect(heard).toEqual(["/cook/1"]);
  tapNotification(phone.notified[0]);
  expect(heard).toHaveLength(2);
});

if (!isIos) {
  test("offers exact alarms once, and then makes the running timers exact", async () => {
    phone.exactAlarms = false;
    const alert = jest.spyOn(require("react-native").Alert, "alert").mockReturnValue(undefined);
    const alarms = launch();
    await alarms.schedule({ ...NOTICE, at: inMinutes(10) });
    await alarms.cancel(await alarms.schedule({ ...NOTICE, at: inMinutes(20) }));
    expect(alert).toHaveBeenCalledTimes(1);
    expect([...phone.scheduled.values()]).toMatchObject([{ exact: false }]);

    await alert.mock.calls[0][2][1].onPress();
    expect([...phone.scheduled.values()]).toMatchObject([{ exact: true }]);
  });
}
