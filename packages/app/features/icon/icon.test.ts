import { firstLetter } from "./first-letter";
import { pngAddress } from "./png-address";

test.each([
  ["pancakes", "P"],
  ["“Best” chilli", "B"],
  ["🌮 tacos", "T"],
  ["e\u0301clairs", "E\u0301"],
  ["5-minute oats", "5"],
  ["麻婆豆腐", "麻"],
  ["🌮", "🌮"],
])("the placeholder of %s shows %s", (title, letter) => {
  expect(firstLetter(title)).toBe(letter);
});

test("only a PNG gets an address", () => {
  expect(pngAddress("iVBORw0KGgoAAAA=")).toBe("data:image/png;base64,iVBORw0KGgoAAAA=");
  for (const other of [undefined, "", btoa("<svg/>"), 'iVBORw0KGgo" onerror="x']) {
    expect(pngAddress(other)).toBeUndefined();
  }
});
