import { formatIngredient } from "../lines";
import { createSorter, type SortedRecipe, sortText } from ".";

const withGroup = (text: string, group?: string) => (group ? `${group} > ${text}` : text);

const shown = ({ ingredients, tools, steps }: SortedRecipe) => ({
  ingredients: ingredients.map((item) => withGroup(formatIngredient(item), item.group)),
  tools,
  steps: steps.map(({ text, group }) => withGroup(text, group)),
});

const read = (text: string) => shown(sortText(text));

const INGREDIENTS = ["2 eggs", "100 g flour", "salt"];
const STEPS = ["Whisk the eggs, flour and salt.", "Fry for 2 min a side."];
const CLEAN = ["Pancakes", "Serves 2", "Ingredients:", ...INGREDIENTS, "Steps:", ...STEPS].join(
  "\n",
);
const bulleted = (mark: string) => INGREDIENTS.map((line) => mark + line).join("\n");
const numbered = (mark: (n: number) => string) =>
  STEPS.map((step, at) => mark(at + 1) + step).join("\n");
const laidOut = (list: string, method: string) =>
  `Pancakes\nServes 2\nIngredients\n${list}\nMethod\n${method}`;

test("a plain recipe is sorted into its parts", () => {
  expect(sortText(CLEAN)).toMatchObject({
    title: "Pancakes",
    servings: 2,
    ingredients: [
      { name: "eggs", quantity: 2, scalable: true },
      { name: "flour", quantity: 100, unit: "g", scalable: true },
      { name: "salt", scalable: false },
    ],
    steps: STEPS.map((text) => ({ text })),
  });
});

describe("the same recipe reads alike", () => {
  test.each(
    Object.entries({
      "with a byte-order mark": `\ufeff${CLEAN}`,
      "with Windows line breaks": CLEAN.replaceAll("\n", "\r\n"),
      "with old Mac line breaks": CLEAN.replaceAll("\n", "\r"),
      "with Unicode line breaks": CLEAN.replaceAll("\n", "\u2028"),
      "double-spaced": CLEAN.replaceAll("\n", " \n\n\t"),
      "with no-break and zero-width spaces": CLEAN.replaceAll(" ", "\u00a0\u200b"),
      "with terminal colours": CLEAN.replace(/.+/g, "\u001b[32m$&\u001b[0m"),
      "quoted in an email": CLEAN.replace(/^/gm, "> "),
      "in a code fence": `\`\`\`text\n${CLEAN}\n\`\`\``,
      "with no headings": CLEAN.replace(/.*:\n/g, ""),
      "with only a heading for the list": CLEAN.replace("Steps:\n", ""),
      "with only a heading for the method": CLEAN.replace("Ingredients:\n", ""),
      "with the method first": `Pancakes\nServes 2\nMethod\n${STEPS.join("\n")}\nIngredients\n${bulleted("")}`,
      "among chatter": `Sure! Here's a recipe you'll love:\n\n${CLEAN}\n\nLet me know if you'd like a vegan one!`,
      "with a sign-off": `${laidOut(
        bulleted("- "),
        numbered((n) => `${n}. `),
      )}\n\nEnjoy your pancakes!`,
      "with times and nutrition": `${CLEAN.replace("Serves 2", "Prep time: 5 min | Serves 2\nCook: 4 min")}\n\nNutrition\n200 kcal\n9 g fat`,
      "in Markdown": `# Pancakes\n\n*Serves 2*\n\n---\n## 🛒 Ingredients\n${bulleted("* ")}\n\n**Directions:**\n${numbered((n) => `${n}. `).replace("Fry", "**Fry**")}`,
      "in a table": laidOut(
        "| Amount | Item |\n|---|:--|\n| 2 | eggs |\n| 100 g | flour |\n| | salt |",
        numbered(() => ""),
      ),
      "with tick boxes": laidOut(
        bulleted("▢\t"),
        numbered(() => "- [ ] "),
      ),
      "with tight dashes": laidOut(
        bulleted("-"),
        numbered((n) => `${n})`),
      ),
      "with a numbered list": laidOut(
        "1. 2 eggs\n2. 100 g flour\n3. salt",
        numbered((n) => `${n} `),
      ),
      "with step headings": laidOut(
        bulleted("• "),
        numbered((n) => `### Step ${n}\n`),
      ),
      "with amounts on their own lines": laidOut(
        "2\neggs\n100 g\nflour\nsalt",
        numbered((n) => `${n}\n`),
      ),
      "with links": CLEAN.replace("100 g flour", "100 g [flour](https://example.com/f)"),
      "with the list on one line": CLEAN.replace(`\n${bulleted("")}`, ` ${INGREDIENTS.join(", ")}`),
      "broken in mid-sentence": laidOut(
        bulleted(""),
        numbered((n) => `${n}. `).replace(", ", ",\n   "),
      ),
      "with the servings in a heading": CLEAN.replace(
        "Serves 2\nIngredients:",
        "INGREDIENTS (for 2 people)",
      ),
    }),
  )("%s", (_, text) => expect(sortText(text)).toEqual(sortText(CLEAN)));

  test.each([
    "Method",
    "DIRECTIONS:",
    "Instructions",
    "Preparation",
    "How to make it",
    "What to do",
  ])("with its steps headed %s", (heading) =>
    expect(sortText(CLEAN.replace("Steps:", heading))).toEqual(sortText(CLEAN)),
  );
});

describe("sub-headings", () => {
  test('"Filling:" above two steps is not a third', () => {
    expect(read("Steps:\nFilling:\nSlice the apples.\nToss with sugar.").steps).toEqual([
      "Filling > Slice the apples.",
      "Filling > Toss with sugar.",
    ]);
  });

  test("group the ingredients, however they are marked", () => {
    const text =
      "Ingredients\nFor the base\n- 100 g flour\nLemon curd\n- 2 lemons\n**Topping**\n- sugar\nFor the glaze: 1 egg, 1 tbsp milk";
    expect(read(text).ingredients).toEqual([
      "For the base > 100 g flour",
      "Lemon curd > 2 lemons",
      "Topping > sugar",
      "For the glaze > 1 egg",
      "For the glaze > 1 tbsp milk",
    ]);
  });

  test("each part of a dish may bring its own list and method", () => {
    const text =
      "Tart\nBase:\n100 g flour\n50 g butter\nRub the butter into the flour.\nBake for 15 min.\nGlaze:\n2 tbsp jam\nWarm the jam.";
    expect(read(text)).toMatchObject({
      ingredients: ["Base > 100 g flour", "Base > 50 g butter", "Glaze > 2 tbsp jam"],
      steps: ["Rub the butter into the flour.", "Bake for 15 min.", "Glaze > Warm the jam."],
    });
  });

  test("a bare word heads a full step, but a short step stays one", () => {
    const text =
      "Method\nShaping\nRoll the dough into a ball and leave it to rise.\nBake at 200°C\nLeave it on a rack until it has cooled right through.\nServe warm";
    expect(read(text).steps).toEqual([
      "Shaping > Roll the dough into a ball and leave it to rise.",
      "Shaping > Bake at 200°C",
      "Shaping > Leave it on a rack until it has cooled right through.",
      "Shaping > Serve warm",
    ]);
  });
});

describe("lines that look like something else", () => {
  test.each([
    "Brown sugar",
    "Top sirloin",
    "Freshly ground black pepper.",
    "Squeeze of lime",
    "Oil for frying",
    "4 cloves",
    "2 sticks",
    "4 portions (150 g each) salmon",
    "(2) 400 g cans tomatoes",
    "2 Tablespoons butter, melted and left to cool a little.",
  ])("%s is an ingredient", (line) => {
    const { ingredients, steps } = sortText(
      `Stew\n2 onions\n${line}\n1 l stock\nSimmer for an hour.`,
    );
    expect([ingredients.length, steps.length]).toEqual([3, 1]);
  });

  test.each([
    "Cream butter and sugar.",
    "Bake 20 minutes",
    "In a bowl, mix well",
    "The night before, soak the beans",
    "30 minutes ahead, take the butter out.",
    "Crust: press it into the tin",
  ])("%s is the first step", (line) =>
    expect(read(`Pie\n2 eggs\n1 cup milk\n${line}\nServe it hot.`).steps).toEqual([
      line,
      "Serve it hot.",
    ]),
  );

  test.each(["5 minute mug cake", "7 Layer Dip", "Roast chicken", "How to make pancakes"])(
    "%s is a title",
    (title) =>
      expect(sortText(`${title}\n2 eggs\n1 cup milk\nWhisk them well.`)).toMatchObject({
        title,
        ingredients: { length: 2 },
      }),
  );

  test("a list with no title keeps its first line", () => {
    expect(read(CLEAN.replace(/^.*Ingredients:\n/s, "")).ingredients).toEqual(INGREDIENTS);
  });
});

test("tools are read from a list or from one line, and 'none' is none", () => {
  expect(sortText("Equipment\n- 1 large bowl\n- a mortar and pestle").tools).toEqual([
    "large bowl",
    "mortar and pestle",
  ]);
  expect(sortText("Tools: whisk, bowl and pan.").tools).toEqual(["whisk", "bowl", "pan"]);
  expect(sortText("Tools:\n- None").tools).toEqual([]);
});

test("the introduction, remarks and notes are kept in the summary, out of the lists", () => {
  const text =
    "Soup\nA quick soup for the coldest of evenings.\nIngredients:\n2 leeks\nIt is best if they are young and thin.\n1 l stock\nSteps:\n1. Simmer for 20 min.\nNotes:\n- Keeps for 3 days.";
  expect(sortText(text)).toMatchObject({
    summary:
      "A quick soup for the coldest of evenings.\nIt is best if they are young and thin.\nKeeps for 3 days.",
    ingredients: { length: 2 },
    steps: { length: 1 },
  });
});

test("ingredients named only in the prose are listed with their amounts", () => {
  const text =
    "Eggs on the quick\nMelt 2 tbsp butter in a pan for 1 minute. Add 3 large eggs and a pinch of salt.\nStir the eggs until they look like breadcrumbs, then add chives.";
  expect(sortText(text)).toMatchObject({
    title: "Eggs on the quick",
    ingredients: [
      { name: "butter", quantity: 2, unit: "tbsp" },
      { name: "eggs", quantity: 3 },
      { name: "salt" },
      { name: "chives" },
    ],
    steps: { length: 2 },
  });
});

test.each([
  ["Servings: 6", 6],
  ["Serves four", 4],
  ["Yield: 4-6 servings", 4],
  ["Makes 12 muffins", 12],
  ["Makes 500 ml", undefined],
  ["Makes 2 cups", undefined],
  ["Serves 900", undefined],
])("%s gives %s servings", (line, servings) => {
  expect(sortText(CLEAN.replace("Serves 2", line)).servings).toBe(servings);
});

test("each line of a model's reply is shown as soon as it ends", () => {
  const sorter = createSorter();
  const after = (chunk: string) => {
    sorter.push(chunk);
    return [sorter.section(), ...Object.values(shown(sorter.current())).flat()];
  };
  expect(after("Serves 2\n")).toEqual([undefined]);
  expect(after("Ingredients:\n- 200 g ri")).toEqual(["ingredients"]);
  expect(after("ce\n")).toEqual(["ingredients", "200 g rice"]);
  expect(after("Tools:\n- pot\n")).toEqual(["tools", "200 g rice", "pot"]);
  expect(after("Steps:\n1. Boil it.\n")).toEqual(["steps", "200 g rice", "pot", "Boil it."]);
});

test.each([
  ["amounts last, in Italian", "Riso 320 g\nBurro 60 g", "Tostate il riso con metà del burro."],
  ["amounts in words", "One cup sour cream\nTwo large eggs", "Whisk the eggs into the cream."],
  ["no full stop", "2 slices bread\nCheddar", "Toast one side of the bread under the grill"],
  ["a time of day", "500 g flour\n350 g water", "8:00 am - Mix the flour and water well."],
])("with no headings and %s, the list and the method part", (_, list, step) => {
  const { ingredients, steps } = sortText(`Supper\n${list}\n${step}`);
  expect(ingredients).toHaveLength(2);
  expect(steps).toEqual([{ text: step }]);
});

test.each(["Serves 100", "Makes 60 cookies"])(
  "“%s” is too many for servings, and is kept",
  (fact) => {
    const { servings, summary } = sortText(
      `Batch\n${fact}\n2 kg flour\nBake the flour for 10 minutes.`,
    );
    expect([servings, summary]).toEqual([undefined, fact]);
  },
);
