import { expect, test } from "@jest/globals";
import { readSharedText } from "./shared-text";

test.each([
  ["https://example.com/pie?serves=2,4#recipe", "https://example.com/pie?serves=2,4#recipe"],
  ["Fish pie | Example Kitchen\n\nhttps://example.com/pie\n", "https://example.com/pie"],
  ["Try this: https://example.com/crème-brûlée.", "https://example.com/crème-brûlée"],
  ["Fish pie (https://example.com/pie)", "https://example.com/pie"],
  ["https://example.com/Pie_(dish)", "https://example.com/Pie_(dish)"],
])("finds the page in %j", (text, url) => {
  expect(readSharedText(text)).toEqual({ kind: "url", url });
});

test.each([
  "2 eggs\nBoil them.",
  "Boiled eggs\nFrom https://example.com/eggs\n2 eggs\n1 tsp salt\nBoil them.",
])("keeps %j as text", (text) => {
  expect(readSharedText(text)).toEqual({ kind: "text", text });
});
