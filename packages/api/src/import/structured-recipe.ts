import type { ListedLine, RecipeLines } from "@recipe-writer/core/sorting";
import { DomUtils, parseDocument } from "htmlparser2";
import { GenericScraper, LogLevel, type RecipeFields } from "recipe-scrapers";
import { z } from "zod";
import { readPageLines } from "./page-lines";

type Groups = RecipeFields["ingredients" | "instructions"];

/** Reads one field at a time, with no promise between, so that a time limit covers all the work. */
class FieldReader extends GenericScraper {
  read<Field extends keyof RecipeFields>(field: Field): RecipeFields[Field] | undefined {
    for (const plugin of this.pluginManager.getExtractors()) {
      try {
        if (plugin.supports(field)) return plugin.extract(field) as RecipeFields[Field];
      } catch {
        // The library throws for a field that the page lacks.
      }
    }
    return undefined;
  }
}

type Told = { script?: string; ingredients?: string[] };

/** The first recipe's ingredients, wherever the data nests it. */
const ingredientsIn = (json: string): unknown => {
  let found: unknown;
  try {
    // Pages often leave raw line breaks in their strings.
    JSON.parse(json.replace(/\p{Cc}/gu, " "), (key, value) => {
      if (key === "recipeIngredient") found ??= value;
      return value;
    });
  } catch {
    // The library is more forgiving, and has its turn.
  }
  return found;
};

/**
 * The library blends all the recipes of a page into one, so it is shown only the first. It also
 * drops a line that occurs twice, such as the sugar of both cake and icing, so those are read here.
 */
const firstRecipe = (html: string): Told => {
  const page = parseDocument(html);
  const script = DomUtils.getElementsByTagName("script", page).find(
    (element) =>
      element.attribs.type === "application/ld+json" &&
      DomUtils.textContent(element).includes('"recipeIngredient"'),
  );
  if (script) {
    const { data } = z.array(z.string()).safeParse(ingredientsIn(DomUtils.textContent(script)));
    return { script: DomUtils.getOuterHTML(script), ingredients: data };
  }
  const recipe = DomUtils.findOne(({ attribs }) => /\/Recipe$/.test(attribs.itemtype ?? ""), page);
  const items = DomUtils.findAll(
    ({ attribs }) => /^(?:recipeIngredient|ingredients)$/.test(attribs.itemprop ?? ""),
    recipe ?? [],
  );
  return {
    ingredients: items.map(
      (item) => item.attribs.content ?? `<p>${DomUtils.getInnerHTML(item)}</p>`,
    ),
  };
};

/** Values often hold markup and entities, and sometimes a whole list. */
const textsOf = (value: string | null | undefined): string[] =>
  readPageLines(value ?? "").map(({ text }) => text);

const oneLine = (value: string | null | undefined): string | undefined =>
  textsOf(value).join(" ") || undefined;

const linesOf = (groups: Groups | undefined): ListedLine[] =>
  (groups ?? []).flatMap(({ name, items }) =>
    items.flatMap(({ value }) => textsOf(value)).map((text) => ({ text, group: oneLine(name) })),
  );

/** A step's name is often only its first words, cut short. */
const repeatsNext = ({ text }: ListedLine, next: ListedLine | undefined): boolean =>
  next?.text.startsWith(text.replace(/(?:\.{3}|…)$/, "")) ?? false;

const isStepName = ({ text }: ListedLine, next: ListedLine | undefined): boolean =>
  /^[^\d.!?,]{1,40}$/.test(text) && (next?.text.length ?? 0) > 60;

/** Where steps have names, the library gives each name as one more step. */
const withNamesAsHeadings = (steps: ListedLine[]): ListedLine[] => {
  const names = steps.map((step, at) => isStepName(step, steps[at + 1]));
  if (names.filter(Boolean).length < 2) return steps;
  let name: ListedLine | undefined;
  return steps.flatMap((step, at) => {
    if (names[at]) name = step;
    const group = name && name.group === step.group ? [step.group, name.text] : [step.group];
    return names[at] ? [] : [{ ...step, group: group.filter(Boolean).join(": ") || undefined }];
  });
};

/** Line breaks part the items of a list in one value. Among many values they are only spacing. */
const listedIn = (values: string[]): ListedLine[] =>
  (values.length === 1 ? textsOf(values[0]) : values.flatMap((value) => oneLine(value) ?? [])).map(
    (text) => ({ text }),
  );

/** What the page tells search engines about its recipe. Any part of it may be missing. */
export const readStructuredRecipe = (html: string, url: string): RecipeLines => {
  const { script, ingredients = [] } = firstRecipe(html);
  const reader = new FieldReader(script ?? html, url, { logLevel: LogLevel.ERROR });
  const steps = linesOf(reader.read("instructions"));
  return {
    title: oneLine(reader.read("title")),
    summary: oneLine(reader.read("description")),
    servings: Number.parseInt(reader.read("yields") ?? "", 10) || undefined,
    ingredients:
      ingredients.length > 0 ? listedIn(ingredients) : linesOf(reader.read("ingredients")),
    tools: [],
    steps: withNamesAsHeadings(steps.filter((step, at) => !repeatsNext(step, steps[at + 1]))),
  };
};
