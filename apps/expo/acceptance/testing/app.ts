import { join } from "node:path";
import { afterEach, beforeAll, beforeEach, expect, jest } from "@jest/globals";
import { disk } from "@recipe-writer/app/device/testing/disk";
import { endProcess, phone } from "@recipe-writer/app/device/testing/phone";
import type * as TestingLibrary from "@testing-library/react-native";

type Name = string | RegExp;
type Role = "button" | "tab" | "switch" | "checkbox" | "radio";

const PATIENCE_MS = 30_000;
const ROUTES = join(__dirname, "../../app");

const timers = new Set<NodeJS.Timeout>();
for (const name of ["setTimeout", "setInterval"] as const) {
  const start = globalThis[name];
  Object.assign(globalThis, {
    [name]: (...args: Parameters<typeof start>) => {
      const timer = start(...args);
      timers.add(timer);
      return timer;
    },
  });
}

// Real servers answer when they like, so the app may update while no `act` is open.
Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });

let library: typeof TestingLibrary | undefined;

/** Ends the app with no chance to tidy up but React's. Only the phone and its disk remain. */
export const kill = async () => {
  await library?.cleanup();
  library = undefined;
  for (const timer of timers) clearTimeout(timer);
  timers.clear();
  endProcess();
  jest.resetModules();
};

const complaints: unknown[] = [];
// The bottom sheet still passes dependency lists to Reanimated, which ignores them and says so.
const LIBRARY_NOISE = /Dependencies should only be used on the web/;
for (const level of ["warn", "error"] as const) {
  console[level] = (...parts) => void (LIBRARY_NOISE.test(`${parts[0]}`) || complaints.push(parts));
}

// Only the date is faked, so that a test can move the phone's clock while real servers answer.
beforeEach(() => {
  jest.useFakeTimers({
    advanceTimers: true,
    doNotFake: [
      ...["setTimeout", "setInterval", "setImmediate", "requestAnimationFrame"],
      ...["clearTimeout", "clearInterval", "clearImmediate", "cancelAnimationFrame"],
      ...["nextTick", "queueMicrotask", "hrtime", "performance"],
    ] as never[],
  });
});

afterEach(async () => {
  await kill();
  jest.useRealTimers();
  expect([...phone.crashes, ...complaints.splice(0)]).toEqual([]);
});

/** Starts the app from its route files, and gives a cook's hands and eyes. */
export const launch = async () => {
  const testing: typeof TestingLibrary = require("@testing-library/react-native/pure");
  library = testing;
  testing.configure({ asyncUtilTimeout: PATIENCE_MS });
  const { ExpoRoot } = require("expo-router");
  const { requireContext } = require("expo-router/internal/testing");
  const context = Object.assign(
    (file: string) => require(join(ROUTES, file)),
    requireContext(ROUTES),
  );
  const screen = await testing.render(require("react").createElement(ExpoRoot, { context }));
  const user = testing.userEvent.setup();

  const button = (name: Name) => screen.findByRole("button", { name });
  const see = async (text: Name) => (await screen.findAllByText(text))[0];
  return {
    screen,
    user,
    button,
    see,
    waitFor: testing.waitFor,
    within: testing.within,
    /** Something that the phone does by itself. */
    happen: (event: () => unknown) => testing.act(async () => void event()),
    tap: async (name: Name, role: Role = "button") =>
      user.press(await screen.findByRole(role, { name, disabled: false })),
    type: async (label: Name, text: string) =>
      user.paste(await screen.findByLabelText(label), text),
    isDisabled: async (name: Name) =>
      void (await screen.findByRole("button", { name, disabled: true })),
  };
};

export type App = Awaited<ReturnType<typeof launch>>;

// With a cold cache Babel takes minutes over the app, which no one test should pay for.
beforeAll(async () => {
  disk.format();
  phone.online = false;
  await launch();
  await kill();
}, 900_000);
