import { judgeIngredients } from "@recipe-writer/core/checks";
import { findFoods } from "@recipe-writer/core/foods";
import { buildBody, sortText } from "@recipe-writer/core/sorting";
import type { PromptKind } from "../prompt";

const field = (question: string, label: string) =>
  new RegExp(`^${label}: (.*)$`, "m").exec(question)?.[1] ?? "";

const STYLES = [
  "Quick",
  "Classic",
  "Rustic",
  "Weeknight",
  "Golden",
  "Easy",
  "Hearty",
  "Simple",
  "Sunday",
  "Homely",
];

const suggestions = (question: string) => {
  const worded = Array.from(
    question.matchAll(/^\d\. [^(\n]*[^ (\n]/gm),
    ([idea]) => `${idea}: Ready in half an hour, in one pan.`,
  );
  if (worded.length > 0) return worded.join("\n");
  const kitchen = field(question, "Use some of these, where they belong")
    .split(", ")
    .slice(0, 2)
    .join(" and ");
  const dish = field(question, "Wanted") || `${kitchen} skillet`;
  const seen = field(question, "Not these");
  return STYLES.map((style) => `${style} ${dish}`)
    .filter((title) => !seen.includes(title))
    .slice(0, 5)
    .map((title, index) => `${index + 1}. ${title}: Ready in half an hour, in one pan.`)
    .join("\n");
};

const riceBowl = (extras: string[]) =>
  [
    "Serves 2",
    "Ingredients:",
    "- 200 g rice",
    "- 1 tbsp olive oil",
    "- 4 eggs",
    "- 100 g spinach",
    ...extras.map((name) => `- ${name}`),
    "- salt, to taste",
    "Tools:",
    "- saucepan",
    "- frying pan",
    "Steps:",
    "1. Put the rice in a saucepan of boiling water and simmer 10 min.",
    `2. Heat the olive oil in a frying pan and cook the ${[...extras, "eggs and spinach"].join(", ")} for 5 minutes, until cooked through.`,
    "3. Stir in the rice, season with salt and serve.",
  ].join("\n");

/** The recipe that the scripted model writes: a rice bowl, with whatever the title calls for. */
export const scriptedRecipe = (title: string, extras: string[] = []) => {
  const body = buildBody(sortText(riceBowl(extras)), { title }, () => crypto.randomUUID());
  const lacking = judgeIngredients(body, { title }).map(
    ({ mend, subject = "" }) => mend ?? subject,
  );
  return riceBowl([...extras, ...lacking]);
};

const withoutFood = (line: string, food: string) => {
  const name = `(?:\\d+ g )?(?:ground |minced )?${food}(?: mince)?`;
  return line
    .replace(new RegExp(`${name}(?:,| and) |(?:,| and) (?:the )?${name}`, "gi"), "")
    .replace(new RegExp(`(?:the )?${name}`, "gi"), "the rest");
};

/** Takes out the foods that the question forbids; if there are none, adds a squeeze of lemon. */
const changed = (question: string) => {
  const [recipe = ""] = question.slice(question.indexOf("\n") + 1).split("\n\nRequest: ");
  const gone = findFoods(/No step may mention (.*)/.exec(question)?.[1] ?? "");
  const lines = recipe.split("\n");
  const isStep = (line: string) => /^\d+\. /.test(line);
  if (gone.length > 0) {
    return lines
      .map((line) =>
        isStep(line) ? gone.reduce((text, { name }) => withoutFood(text, name), line) : line,
      )
      .join("\n");
  }
  const listEnd = lines.findIndex((line) => /^(?:Tools|Steps):$/.test(line));
  const last = `${lines.filter(isStep).length + 1}. Squeeze the lemon over the top.`;
  return [...lines.slice(0, listEnd), "- 1 lemon", ...lines.slice(listEnd), last].join("\n");
};

const reworded = (question: string) =>
  Array.from(
    question.matchAll(/^(\d+\. )(.*)\n\((.*)\)$/gm),
    ([, number = "", step = "", swaps = ""]) => {
      let [done, left] = [number, step];
      for (const [old = "", scaled] of swaps.split("; ").map((swap) => swap.split(" → "))) {
        const at = left.indexOf(old);
        [done, left] = [done + left.slice(0, at) + (scaled ?? ""), left.slice(at + old.length)];
      }
      return done + left;
    },
  ).join("\n");

/** Fills in missing amounts. It leaves faulty steps as they are. */
const repaired = (question: string): string =>
  Array.from(question.matchAll(/^- <amount.*> (.*)$/gm), ([, name]) => `- 1 tbsp ${name}`).join(
    "\n",
  );

const REPLIES: Record<PromptKind | "other", (question: string) => string> = {
  suggest: suggestions,
  write: (question) =>
    scriptedRecipe(
      field(question, "Dish"),
      Array.from(question.matchAll(/List the (.*?) too/g), ([, food = ""]) => food),
    ),
  repair: repaired,
  change: changed,
  reword: reworded,
  other: () => "OK",
};

export const defaultReply = (kind: PromptKind | "other", question: string) =>
  REPLIES[kind](question);
