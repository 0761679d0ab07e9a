import fc from "fast-check";
import { formatIngredient } from "../lines";
import { LIMITS } from "../schemas";
import { putBack, sortPaste } from ".";

const LIST = "Ingredients\n2 eggs\n100 g flour";
const METHOD = "Method\nWhisk the eggs and flour.\nFry in a pan.";

const read = (text: string) => {
  const { recipe, leftOut } = sortPaste(text);
  return {
    ...recipe,
    ingredients: recipe.ingredients.map((item) => formatIngredient(item)),
    steps: recipe.steps.map((step) => step.text),
    leftOut: leftOut.map((line) => line.text),
  };
};

test.each([
  ["Eggs\n3\nFlour\n200 g\nSugar\n50 g", ["3 Eggs", "200 g Flour", "50 g Sugar"]],
  ["Salt\n3\nEggs\n200 g\nFlour", ["Salt", "3 Eggs", "200 g Flour"]],
  ["200\ng\nflour\n4\ncloves", ["200 g flour", "4 cloves"]],
  ["| Ingredient | Amount |\n|---|---|\n| Flour | 200 g |", ["200 g Flour"]],
  ["2 onions, peeled and\nfinely chopped", ["2 onions, peeled and finely chopped"]],
  ["~~300~~ 200 g flour", ["200 g flour"]],
  ["Protein: 200 g tofu", [expect.stringContaining("tofu")]],
])("the list %j keeps each amount with its own food", (list, ingredients) => {
  expect(read(`Cake\n300 kcal\nIngredients\n${list}\n${METHOD}`)).toMatchObject({
    ingredients,
    leftOut: ["300 kcal"],
  });
});

test.each([
  ["Heat the oven at\n180\ndegrees.", "Heat the oven at 180 degrees."],
  ["Bake: 25 minutes at 180C", "Bake: 25 minutes at 180C"],
  ["Of course, remove the bay leaf first.", "Of course, remove the bay leaf first."],
  ["Serve hot. Let me know if you'd like more!", "Serve hot."],
])("in the method, %j is a step", (line, step) => {
  expect(read(`${LIST}\n${METHOD}\n${line}`).steps.slice(2)).toEqual([step]);
});

test.each(["", "\n", "3. "])("a model's closing words, after %j, are no step", (lead) => {
  const closing = "Enjoy your meal! Let me know if you'd like a vegan version.";
  expect(read(`${LIST}\nSteps\n1. Whisk.\n2. Fry.\n${lead}${closing}`)).toMatchObject({
    steps: ["Whisk.", "Fry."],
    leftOut: [closing],
  });
});

test("what stands above the list is kept, as a tool or in the summary", () => {
  const lead =
    "Cake\nby Jo\nPrep time: 5 min\n20 cm round tin\nThese amounts are for 2 big portions.";
  expect(read(`${lead}\n${LIST}\nMedium eggs work best in this one.\n${METHOD}`)).toMatchObject({
    title: "Cake",
    servings: 2,
    tools: ["20 cm round tin"],
    ingredients: ["2 eggs", "100 g flour"],
    summary:
      "by Jo\nPrep time: 5 min\nThese amounts are for 2 big portions.\nMedium eggs work best in this one.",
    leftOut: [],
  });
});

test("a card's furniture is left out, and listed", () => {
  const footer = ["Nutrition Facts", "Calories 200", "Fat 9g", "Tried this recipe?"];
  expect(
    read(`Print\nCake\n${LIST.replace("\n", "\n1x 2x 3x\n")}\n${METHOD}\n${footer.join("\n")}`),
  ).toMatchObject({
    title: "Cake",
    ingredients: { length: 2 },
    steps: { length: 2 },
    leftOut: ["Print", "1x 2x 3x", ...footer],
  });
});

test("front matter gives the title, and a closing credit keeps its address", () => {
  const text = `---\ntitle: "Cake"\ntags: [sweet]\n---\n${LIST}\n${METHOD}\nBased on [Jo's](https://example.com/c)`;
  expect(read(text)).toMatchObject({
    title: "Cake",
    steps: { length: 2 },
    summary: "Based on Jo's (https://example.com/c)",
    leftOut: ["tags: [sweet]"],
  });
});

test("a story too long for the summary is cut, and the notes below it are not", () => {
  const story = "We had this every summer by the sea. ".repeat(400).trim();
  const { summary, leftOut, steps } = read(
    `Cake\n${story}\n${LIST}\n${METHOD}\n\nNotes\nIt keeps a week.`,
  );
  const [told, note] = summary.split("\n");
  expect(summary.length).toBeLessThanOrEqual(LIMITS.stepChars);
  expect([`${told} ${leftOut}`, note, steps.length]).toEqual([story, "It keeps a week.", 2]);
});

test("lines go back where they stood, in whatever order they are chosen", () => {
  const paste = sortPaste(
    `Print\n${LIST.replace("\n100", "\nSave\nVideo\n100")}\n${METHOD.replace("\nFry", "\nShare\nFry")}`,
  );
  const [print, save, video, share] = paste.leftOut;
  const recipe = putBack(paste, [
    { line: video, into: "ingredients" },
    { line: share, into: "steps" },
    { line: save, into: "ingredients" },
    { line: print, into: "summary" },
  ]);
  expect(recipe.ingredients.map(({ name }) => name)).toEqual(["eggs", "Save", "Video", "flour"]);
  expect([recipe.steps[1].text, recipe.summary]).toEqual(["Share", "Print"]);
});

// Each @ becomes a word that no other line has, by which its line is found again.
const LINES =
  `Ingredients|## Method|Tools|Notes|Nutrition|Serves 4|Print|1x 2x 3x|---|||Step 2|3.|200|g|2|
  Tried this recipe?|title: "@"|tags: @|Title: @|Subject: @|# @|For the @:|[@ glaze]|@|**@**|@ and|finely @|
  2 @ eggs|- 100 g @ flour|200 g|1. Fry the @ for 5 min.|Whisk the @ into the eggs and keep going until|then add the @.|
  Bake: 20 minutes in the @|Prep time: 5 min @|Calories: 200, @|Based on @|Tools: @, whisk|Tip: use @|20 cm @ tin|
  Sure, here is @!|Enjoy your @!|Let me know about @.|This @ keeps well for a few days.|Love,|Nutrition: @|
  ¦ Item ¦ Amount ¦|¦---¦---¦|¦ @ ¦ 2 ¦|@\t3\t@|Ingredients: 2 @, 1 egg. Method: 1. Mix @. 2. Fry @.`
    .split(/\|(?:\n {2})?/)
    .map((line) => line.replaceAll("¦", "|"));

test("every line of a paste ends up in the recipe or among those left out", () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...LINES), { maxLength: 30, size: "max" }), (lines) => {
      const words: string[] = [];
      const text = lines.join("\n").replaceAll("@", () => {
        words.push(`zq${[...String(words.length)].map((digit) => "bcdfghjklm"[digit]).join("")}x`);
        return words.at(-1);
      });
      const result = JSON.stringify(sortPaste(text));
      expect(words.filter((word) => !result.includes(word))).toEqual([]);
    }),
    { seed: 5, numRuns: 1_500 },
  );
});
