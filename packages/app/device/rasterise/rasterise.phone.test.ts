import { expect, test } from "@jest/globals";
import { drawIcon } from "@recipe-writer/core/icon";
import { STAND_IN_PNG } from "../testing/native-modules";

test("draws icons one after another at their own pixel size, and then shows nothing", async () => {
  const { act, fireEvent, render } = require("@testing-library/react-native/pure");
  const { RasteriseHost, svgToPng } = require(".");
  const { PixelRatio } = require("react-native");
  const view = await render(require("react").createElement(RasteriseHost));
  const host = () => view.getByTestId("rasterise-host", { includeHiddenElements: true });
  const svg = drawIcon({ title: "Leek soup", garnishes: ["parsley"] });

  let pngs: Promise<string>[] = [];
  await act(async () => {
    pngs = [svgToPng(svg), svgToPng(svg)];
  });
  for (const png of pngs) {
    expect(svg).toContain(`width="${host().props.style.width * PixelRatio.get()}"`);
    await fireEvent(host(), "layout");
    await act(async () => expect(await png).toBe(STAND_IN_PNG));
  }
  expect(view.toJSON()).toBeNull();
});
