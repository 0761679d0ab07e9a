import { expect, test } from "@jest/globals";

const mount = async () => {
  const { render, userEvent } = require("@testing-library/react-native/pure");
  const { createElement } = require("react");
  const { Button } = require("../button");
  const { TapGuard } = require(".");
  const more = createElement(Button, { label: "More", repeats: true });
  const screen = await render(createElement(TapGuard, null, more));
  const { onStartShouldSetResponderCapture } = screen.getByTestId("tap-guard").props;
  return {
    /** React Native asks the root first, and a touch that the root takes reaches no button. */
    isTaken: (timestamp: number, pageY = 300) =>
      onStartShouldSetResponderCapture({ nativeEvent: { pageX: 100, pageY, timestamp } }),
    pressMore: () => userEvent.press(screen.getByRole("button")),
  };
};

test("takes a quick second tap on the same spot, but not a later one or one a row down", async () => {
  const { isTaken } = await mount();
  const taken = [isTaken(0), isTaken(180, 310), isTaken(360), isTaken(540), isTaken(640, 348)];
  expect(taken).toEqual([false, true, true, false, false]);
});

test("lets a button that repeats have every tap", async () => {
  const { isTaken, pressMore } = await mount();
  isTaken(0);
  await pressMore();
  expect(isTaken(120)).toBe(false);
});
