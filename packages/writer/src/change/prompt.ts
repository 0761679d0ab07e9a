import type { Rule } from "@recipe-writer/core/diets";
import { oneLine } from "@recipe-writer/core/recipe";
import { bodyToText } from "@recipe-writer/core/sorting";
import { grammarOf, literal } from "../gbnf";
import { NOT_FOOD } from "../not-food";
import { conversation, NUMBERED_STEP, OPENINGS, type Prompt } from "../prompt";
import type { Removal } from "./removal";

const SYSTEM = `You change recipes for home cooks. Reply with the whole changed recipe in the same layout, with nothing before or after. Update the title, the ingredients and every step that the change touches, and copy all other lines exactly. If the request has nothing to do with cooking, reply only: ${NOT_FOOD}`;

const ask = (recipe: string, request: string): string =>
  `${OPENINGS.change}\n${recipe}\n\nRequest: ${oneLine(request)}`;

const EXAMPLE = [
  ask(
    `Title: Ham toastie
Serves 1
Ingredients:
- 2 slices bread
- 1 slice ham
- 40 g cheddar
Tools:
- frying pan
Steps:
1. Trim the ham.
2. Put the ham and cheddar between the bread.
3. Fry for 3 minutes a side, until the ham is hot.`,
    "no ham, and add something sharp",
  ),
  `Title: Mustard toastie
Serves 1
Ingredients:
- 2 slices bread
- 1 tsp mustard
- 40 g cheddar
Tools:
- frying pan
Steps:
1. Put the mustard and cheddar between the bread.
2. Fry for 3 minutes a side, until the cheddar melts.`,
];

/** Looser than a new recipe's: a cook's own has sub-headings, and may have any number of lines. */
const RULES = {
  root: String.raw`"Title: " text "\nServes " [1-9] [0-9]? "\nIngredients:" item+ ("\nTools:" item+)? "\nSteps:" step+`,
  item: String.raw`part? "\n- " text`,
  step: "part? number text",
  number: String.raw`"\n" [1-9] [0-9]{0,2} ". "`,
  part: String.raw`"\n## " text | "\n---"`,
  text: String.raw`[^\n]+`,
};

/** Going without a food can alter only the title and the steps that name it. The rest is pinned. */
const pinnedRoot = (recipe: string, { leftIn }: Removal): string =>
  recipe
    .split("\n")
    .map((line, at) => {
      if (at === 0) return '"Title: " text';
      const step = NUMBERED_STEP.exec(line)?.[2];
      if (step === undefined) return literal(`\n${line}`);
      return leftIn(step).length > 0 ? "(number text)?" : `number ${literal(step)}`;
    })
    .join(" ");

/** The request, with what code has made of it. The prompt only asks; the judge enforces. */
export const withRules = (
  request: string,
  { gone, toReplace }: Removal,
  standing: Rule[],
): string => {
  const notes = [
    standing.length > 0 &&
      `Anything that you add must be ${standing.map(({ claim }) => claim).join(", ")}.`,
    toReplace.length > 0 && `Replace or leave out: ${toReplace.join(", ")}.`,
    gone.length > 0 && `No step may mention ${gone.join(" or ")}.`,
  ].filter(Boolean);
  return notes.length > 0 ? `${request.replace(/[.!?]+$/, "")}. ${notes.join(" ")}` : request;
};

const ROOM_TO_GROW_TOKENS = 400;

export const changePrompt = (removal: Removal, request: string): Prompt => {
  const recipe = bodyToText({ ...removal.body, summary: "" });
  return {
    messages: conversation(SYSTEM, ...EXAMPLE, ask(recipe, request)),
    maxTokens: Math.ceil(recipe.length / 2) + ROOM_TO_GROW_TOKENS,
    temperature: 0.2,
    grammar: grammarOf(removal.isAll ? { ...RULES, root: pinnedRoot(recipe, removal) } : RULES),
  };
};
