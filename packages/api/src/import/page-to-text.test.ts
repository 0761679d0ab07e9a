import { sortText } from "@recipe-writer/core/sorting";
import { IMPORT_LIMITS } from "./limits";
import { pageToText } from "./page-to-text";
import readPage from "./read-page";
import { jsonLd, TART, TART_PAGE } from "./testing/site";
import { withinTime } from "./time-limit";

const read = (html: string) => sortText(pageToText(html, "https://recipes.example/tart"));
const names = (html: string) => read(html).ingredients.map(({ name }) => name);
const steps = (html: string) =>
  read(html).steps.map(({ text, group }) => (group ? `${group} > ${text}` : text));
const tartWith = (fields: object) => jsonLd({ ...TART, ...fields });
const list = (tag: string, items: string[]) =>
  `<${tag}>${items.map((item) => `<li>${item}</li>`).join("")}</${tag}>`;

const UNREADABLE = "Couldn't read a recipe on this page";

describe("structured data", () => {
  test("gives the title, summary and servings", () => {
    expect(read(TART_PAGE)).toMatchObject({
      title: "Plum tart",
      summary: TART.description,
      servings: 6,
    });
  });

  test('steps in sections "Base" and "Glaze" all come, in order', () => {
    expect(steps(TART_PAGE)).toEqual([
      "Base > Rub the butter into the flour in a mixing bowl.",
      "Base > Press into a tart tin, add the plums and bake for 35 min.",
      "Glaze > Warm the apricot jam in a saucepan.",
      "Glaze > Brush it over the plums.",
    ]);
  });

  test('"Filling:" above two steps is not a third', () => {
    const recipeInstructions = ["Filling:", "Stone the plums.", "Toss them in sugar."];
    expect(steps(tartWith({ recipeInstructions }))).toEqual([
      "Filling > Stone the plums.",
      "Filling > Toss them in sugar.",
    ]);
  });

  test("markup and entities in a value become plain lines", () => {
    const recipeInstructions =
      "<ol><li>Halve &amp; stone the <b>plums</b>.</li><li>Bake at 180&deg;C.<script>x()</script></li></ol>";
    expect(steps(tartWith({ recipeInstructions }))).toEqual([
      "Halve & stone the plums.",
      "Bake at 180°C.",
    ]);
  });

  test("a line that occurs twice is kept, under the page's sub-headings", () => {
    const recipeIngredient = ["50 g sugar", "200 g flour", "50 g sugar"];
    const shown = `<h2>Ingredients</h2><h3>Base</h3>${list("ul", recipeIngredient.slice(0, 2))}<h3>Top</h3>${list("ul", ["50 g sugar"])}`;
    expect(read(tartWith({ recipeIngredient }) + shown).ingredients).toMatchObject([
      { name: "sugar", group: "Base" },
      { name: "flour", group: "Base" },
      { name: "sugar", group: "Top" },
    ]);
  });

  test("of several recipes, the first is taken whole", () => {
    const cream = { ...TART, name: "Cream", recipeIngredient: ["1 cup cream", "1 tsp sugar"] };
    expect(read(jsonLd({ "@graph": [TART] }) + jsonLd(cream))).toEqual(read(TART_PAGE));
  });

  test("microdata is read too", () => {
    const html = `<div itemscope itemtype="https://schema.org/Recipe"><b itemprop="name">Toast</b>
      <i itemprop="recipeIngredient">bread</i><i itemprop="recipeIngredient">butter</i>
      <p itemprop="recipeInstructions">Toast the bread and butter it.</p></div>`;
    expect(read(html)).toMatchObject({
      title: "Toast",
      ingredients: { length: 2 },
      steps: { length: 1 },
    });
  });

  test("the page's own list of tools is added", () => {
    const html = `${TART_PAGE}<h3>Equipment</h3>${list("ul", ["tart tin", "pastry brush"])}<h3>Share</h3>`;
    expect(read(html).tools).toEqual(["tart tin", "pastry brush"]);
  });
});

describe("a page with no structured data", () => {
  const INGREDIENTS = ["2 leeks", "1 l stock", "salt"];
  const STEPS = ["Slice the leeks.", "Simmer them in the stock for 20 min."];
  const around = (
    recipe: string,
  ) => `<title>Leek soup | A blog</title><nav>${list("ul", ["2 eggs a day", "Method"])}</nav>
    <article><p>Let me tell you about the winter when we had nothing but leeks.</p>${recipe}</article>
    <section><h3>Comments</h3><p>Add more pepper, it is better that way.</p></section>`;

  test.each(
    Object.entries({
      lists: `<h2>Ingredients</h2>${list("ul", INGREDIENTS)}<h2>Method</h2>${list("ol", STEPS)}`,
      "the method first": `<h2>Method</h2>${list("ol", STEPS)}<h2>Ingredients</h2>${list("ul", INGREDIENTS)}`,
      "no headings": list("ul", INGREDIENTS) + list("ol", STEPS),
      "line breaks": `<p>Ingredients:<br>${INGREDIENTS.join("<br>")}</p><p>${STEPS.join("</p><p>")}</p>`,
      "a table": `<h2>Ingredients</h2><table><tr><td>2<td>leeks<tr><td>1 l<td>stock<tr><td><td>salt</table><h2>Let's cook</h2>${list("ol", STEPS)}`,
      "a switch for units": `<h2>Ingredients</h2>${list("ul", INGREDIENTS)}${list("ul", ["2 leeks", "4 cups stock", "salt"])}<h2>Steps</h2>${list("ol", STEPS)}`,
      "broken structured data": `<script type="application/ld+json">{"recipeIngredient": [</script>${list("ul", INGREDIENTS)}${list("ol", STEPS)}`,
    }),
  )("is read from its text, with %s", (_, recipe) => {
    const html = around(recipe);
    expect([read(html).title, names(html), steps(html)]).toEqual([
      "Leek soup",
      ["leeks", "stock", "salt"],
      STEPS,
    ]);
  });

  const PASTRY = ["200 g flour", "100 g butter", "50 g sugar"];
  const CRUMBLE = ["150 g flour", "75 g butter", "50 g sugar"];
  const [RUB, SCATTER] = ["Rub the butter into the flour.", "Scatter the crumble on top."];
  const [pastry, crumble] = [
    `<h3>Pastry</h3>${list("ul", PASTRY)}`,
    `<h3>Crumble</h3>${list("ul", CRUMBLE)}`,
  ];
  const method = `<h2>Method</h2>${list("ol", [RUB, SCATTER])}`;

  test.each(
    Object.entries({
      "one after the other": `<h2>Ingredients</h2>${pastry}${crumble}${method}`,
      "with no sub-headings": `<h2>Ingredients</h2>${list("ul", PASTRY)}${list("ul", CRUMBLE)}${method}`,
      "with a sentence between": `<h2>Ingredients</h2>${pastry}<p>Keep it all very cold while you work.</p>${crumble}${method}`,
      "each above its steps": `${pastry}<p>${RUB}</p>${crumble}<p>${SCATTER}</p>`,
      "each with its own headings": `<h2>Ingredients</h2>${list("ul", PASTRY)}<h2>Method</h2>${list("ol", [RUB])}<h2>Ingredients for the crumble</h2>${list("ul", CRUMBLE)}<h2>Method</h2>${list("ol", [SCATTER])}`,
      "only one in the structured data": `${tartWith({ recipeIngredient: PASTRY, recipeInstructions: [RUB, SCATTER] })}<h2>Ingredients</h2>${pastry}${crumble}${method}`,
      "in microdata": `<div itemscope itemtype="https://schema.org/Recipe">${[...PASTRY, ...CRUMBLE].map((line) => `<i itemprop="recipeIngredient">${line}</i>`).join("")}<p itemprop="recipeInstructions">${RUB} ${SCATTER}</p></div>`,
    }),
  )("keeps two lists of like foods, %s", (_, recipe) => {
    const sorted = read(around(recipe));
    expect(sorted.ingredients.map(({ quantity }) => quantity)).toEqual([200, 100, 50, 150, 75, 50]);
    expect(sorted.steps.map(({ text }) => text).join(" ")).toBe(`${RUB} ${SCATTER}`);
  });

  test.each([
    ["1<sup>1</sup>/<sub>2</sub> cups flour", 1.5],
    ["1 <sup>1</sup>&frasl;<sub>2</sub>cups flour", 1.5],
    ["<span>1</span><span>1/2</span><span>cups</span> flour", 1.5],
    ["<del>300</del> 200 g flour", 200],
    ['<span style="text-decoration: line-through">300 g</span> 200 g flour', 200],
  ])("reads %s as it looks", (line, quantity) => {
    const html = `<h2>Ingredients</h2>${list("ul", [...INGREDIENTS, line])}<h2>Method</h2>${list("ol", STEPS)}`;
    expect(read(html).ingredients.at(-1)).toMatchObject({ name: "flour", quantity });
  });

  test.each([
    "<table><tr><th>Ingredient<th>Amount<tr><td>Leeks<td>2<tr><td>Stock<td>1 l</table>",
    "<h2>Ingredients</h2><dl><dt>Leeks<dd>2<dt>Stock<dd>1 l</dl>",
  ])("reads amounts that follow their names, in %s", (listed) => {
    expect(read(around(`${listed}<h2>Method</h2>${list("ol", STEPS)}`))).toMatchObject({
      ingredients: [
        { name: "Leeks", quantity: 2 },
        { name: "Stock", quantity: 1, unit: "l" },
      ],
      steps: STEPS.map((text) => ({ text })),
    });
  });

  test("keeps the notes below the method", () => {
    const html = `<h2>Ingredients</h2>${list("ul", PASTRY)}${method}<h3>Notes</h3><p>It freezes well.</p>`;
    expect(read(around(html)).summary).toBe("It freezes well.");
  });

  test("plain text is a page too", () => {
    expect(steps(["Ingredients", ...INGREDIENTS, "Method", ...STEPS].join("\n"))).toEqual(STEPS);
  });

  test.each(["", around("<p>Stir up your week with our newsletter.</p>")])(
    "and no recipe is refused",
    (html) => {
      expect(() => read(html)).toThrow(UNREADABLE);
    },
  );
});

test("a paragraph of 20,000 spans is only a paragraph", () => {
  expect(names(`${TART_PAGE}<p>${"<span>1 g </span>".repeat(20_000)}</p>`)).toHaveLength(4);
});

test("a Windows-1252 page is decoded, however late it says so", () => {
  const html = `<head><style>${"p{} ".repeat(1_000)}</style><meta charset="windows-1252"></head>${tartWith({ recipeIngredient: ["½ tsp salt", "2 eggs"] })}`;
  expect(
    readPage({ url: "https://recipes.example/", bytes: Buffer.from(html, "latin1") }),
  ).toContain("½ tsp salt");
});

test("a page nested too deeply is refused", () => {
  expect(names(TART_PAGE + "<div>".repeat(IMPORT_LIMITS.nesting - 1))).toHaveLength(4);
  expect(() => read(TART_PAGE + "<div>".repeat(100_000))).toThrow(UNREADABLE);
});

test.each([
  ["elements", "<i></i>".repeat(IMPORT_LIMITS.parts)],
  ["lines", `<pre>${"a\n".repeat(IMPORT_LIMITS.parts)}</pre>`],
])("a page with too many %s is refused", (_, filler) => {
  expect(() => read(TART_PAGE + filler)).toThrow(UNREADABLE);
});

test("reading that would never end is stopped", () => {
  const spin = () => {
    for (;;);
  };
  expect(() => withinTime(10, spin)).toThrow("timed out");
});
