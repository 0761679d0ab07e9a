import { afterEach, expect, jest, test } from "@jest/globals";
import { activityLayouts } from "../testing/lock-screen";
import { isIos, phone } from "../testing/phone";
import { settle } from "../testing/settle";
import type { LiveProgress } from "./contract";

const launch = (): LiveProgress => require(".").liveProgress;
const showing = () =>
  phone.lockScreen.filter(({ ended }) => !ended).map(({ history }) => history.at(-1));

afterEach(() => {
  expect(phone.crashes).toEqual([]);
});

test("shows the title, stage and percentage, keeps the app running, and clears both", async () => {
  const display = launch().start("Leek soup");
  display.update({ stage: "Listing ingredients", percent: 20.7 });
  await settle();
  expect(showing()).toEqual([
    { title: "Leek soup", text: expect.stringContaining("Listing ingredients"), percent: 20 },
  ]);
  expect(phone.backgroundTask).toBe(true);

  display.end();
  await settle();
  expect(showing()).toEqual([]);
  expect(phone.backgroundTask).toBe(false);
});

test("never goes back, and spends no update on what has not changed", async () => {
  const display = launch().start("Leek soup");
  for (const percent of [30, 30.4, 12, 31]) {
    display.update({ stage: "Writing the steps", percent });
    await settle();
  }
  const shown = phone.lockScreen[0].history.map(({ percent }) => percent);
  expect(shown.filter((percent) => percent > 0)).toEqual([30, 31]);
});

test("leaves nothing behind when it ends at once, ends twice or is updated late", async () => {
  const display = launch().start("Leek soup");
  display.end();
  display.update({ stage: "Too late", percent: 50 });
  display.end();
  await settle();
  expect(showing()).toEqual([]);
  expect(phone.backgroundTask).toBe(false);
});

test("keeps going for a second recipe when the first ends", async () => {
  const liveProgress = launch();
  const [soup, pie] = [liveProgress.start("Leek soup"), liveProgress.start("Fish pie")];
  await settle();
  pie.end();
  soup.update({ stage: "Writing the steps", percent: 60 });
  await settle();
  expect(showing()).toMatchObject([{ title: "Leek soup", percent: 60 }]);
  expect(phone.backgroundTask).toBe(true);
});

test("appears once the app is in front, if the system refused it before", async () => {
  phone.inForeground = false;
  const display = launch().start("Leek soup");
  await settle();
  expect(showing()).toEqual([]);

  phone.inForeground = true;
  display.update({ stage: "Writing the steps", percent: 60 });
  await settle();
  expect(showing()).toMatchObject([{ percent: 60 }]);
});

if (isIos) {
  test("ends a killed app's activity, and not the one that resumes it", async () => {
    launch().start("Killed");
    await settle();
    jest.resetModules();

    const liveProgress = launch();
    liveProgress.start("Resumed");
    liveProgress.endLeftovers();
    await settle();
    expect(showing()).toMatchObject([{ title: "Resumed" }]);
  });

  test("still keeps the app running with Live Activities switched off", async () => {
    phone.allowsLiveActivities = false;
    launch().start("Leek soup");
    await settle();
    expect(phone.backgroundTask).toBe(true);
  });

  test("asks for more time after iOS has taken the last back", async () => {
    const display = launch().start("Leek soup");
    await settle();
    phone.backgroundTask = false;
    require("react-native-background-actions").default.emit("expiration");
    display.update({ stage: "Writing the steps", percent: 60 });
    await settle();
    expect(phone.backgroundTask).toBe(true);
  });

  test("has a layout that runs by itself, and says when it is stale", async () => {
    launch().start("Leek soup");
    await settle();
    expect(phone.lockScreen[0].staleAt).toBeGreaterThan(Date.now());

    // The widget's process offers @expo/ui and a JSX runtime as globals, and nothing of the app's.
    const jsx = (_type: unknown, props: object) => props;
    const globals = {
      ...require("@expo/ui/swift-ui"),
      ...require("@expo/ui/swift-ui/modifiers"),
      _jsx: jsx,
      _jsxs: jsx,
      _jsxDEV: jsx,
    };
    const source = `(${activityLayouts.get("Writing")})`;
    const layout = require("node:vm").runInNewContext(source, globals);
    const banner = (isStale: boolean) =>
      JSON.stringify(
        layout({ title: "Leek soup", stage: "Steps", percent: 40 }, { isStale }).banner,
      );
    expect(banner(false)).toMatch(/Leek soup.*40%.*"value":0.4.*Steps/);
    expect(banner(true)).toContain("Open Recipe Writer to finish");
  });
} else {
  test("asks for the permission that its notification needs", async () => {
    launch().start("Leek soup");
    await settle();
    expect(phone.askedForNotifications).toBe(true);
  });
}
