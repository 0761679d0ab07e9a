import { readFileSync } from "node:fs";
import fc from "fast-check";
import { friedRice, THIRD_OF_MAY } from "../recipe/testing/recipes";
import { describeTested } from "../tested";
import { readRecipeFile, recipeFileName, recipeJsonSchema, writeRecipeFile } from ".";

const id = "7b0c1c0e-5a0f-4a39-9a55-0d0d2f6f7a11";

test.each([
  ["Crème brûlée", "creme-brulee"],
  ["Mum's mac & cheese!", "mums-mac-cheese"],
  ["../../etc/passwd", "etc-passwd"],
  ["麻婆豆腐", "麻婆豆腐"],
  ["Чай с мёдом", "чай-с-мёдом"],
  ["पनीर टिक्का", "पनीर-टिक्का"],
  ["🍕", "recipe"],
])("%s is filed as %s", (title, slug) => {
  expect(recipeFileName({ title, id })).toBe(`${slug}-7b0c1c0e.recipe`);
});

test("any title gives a name that every file system takes", () => {
  const property = fc.property(
    fc.string({ unit: "binary", maxLength: 300, size: "max" }),
    (title) => {
      const name = recipeFileName({ title, id });
      expect(Buffer.byteLength(name)).toBeLessThan(230);
      expect(name).toMatch(/^[^.\s/\\:*?"<>|][^\s/\\:*?"<>|]*\.recipe$/);
    },
  );
  fc.assert(property, { seed: 7 });
});

test("a version 1 file opens whole", () => {
  const text = readFileSync(new URL("fixtures/version-1.recipe", import.meta.url), "utf8");
  const recipe = readRecipeFile(text);
  expect(JSON.parse(writeRecipeFile(recipe))).toEqual(JSON.parse(text));
  expect(describeTested(recipe, THIRD_OF_MAY)).toMatch(/^Tested \d May, changed since$/);
});

test("a byte-order mark and CRLF read like a clean file", () => {
  const text = writeRecipeFile(friedRice());
  expect(readRecipeFile(`\ufeff${text.replaceAll("\n", "\r\n")}`)).toEqual(readRecipeFile(text));
});

test.each([
  ["cut off", '{"id": "7b', "damaged"],
  ["empty", "", "damaged"],
  ["another kind of JSON", "[1, 2]", "not a recipe"],
  ["newer", JSON.stringify({ schemaVersion: 2 }), "newer version"],
  ["another program's", '{"name": "x"}', "not a recipe"],
  ["nested", `${"[".repeat(100_000)}${"]".repeat(100_000)}`, "levels deep"],
  ["huge", " ".repeat(5_000_001), "over 5 MB"],
])("a file that is %s is refused with the cause", (_, text, cause) => {
  expect(() => readRecipeFile(text)).toThrow(cause);
});

test.each([
  ["steps.0.text", "a".repeat(10_001), "The text of step 1 is longer than 10,000 characters"],
  ["servings", 51, "The number of servings is over 50"],
  ["servings", 0, "The number of servings must be at least 1"],
  ["servings", 2.5, "The number of servings must be a whole number"],
  ["ingredients.1.quantity", "two", "The amount of ingredient 2 must be a number"],
  ["ingredients.1.name", undefined, "The name of ingredient 2 is missing"],
  ["tools", Array(101).fill("pan"), "The list of tools is longer than 100 lines"],
  ["tools", [""], "Tool 1 is empty"],
  [
    "steps.0.timers",
    [{ label: "", seconds: 90_000 }],
    "The length in seconds of timer 1 of step 1 is over 86,400",
  ],
  ["createdAt", "May", "The date of writing is not in a form that the app can read"],
])("a hand edit of %s is refused in plain words (%#)", (path, value, message) => {
  const recipe = JSON.parse(writeRecipeFile(friedRice()));
  const keys = path.split(".");
  const last = keys.pop();
  keys.reduce((part, key) => part[key], recipe)[last] = value;
  expect(() => readRecipeFile(JSON.stringify(recipe))).toThrow(new Error(message));
});

test("a recipe that could not be read back is not written", () => {
  expect(() => writeRecipeFile({ ...friedRice(), title: "" })).toThrow("The title is empty");
  expect(() => writeRecipeFile({ ...friedRice(), extra: "豆".repeat(2_000_000) })).toThrow(
    "over 5 MB",
  );
});

test("the published JSON Schema is current (npm run build:schema)", () => {
  const published = new URL("../../../../docs/recipe.schema.json", import.meta.url);
  expect(JSON.parse(readFileSync(published, "utf8"))).toEqual(recipeJsonSchema());
});
