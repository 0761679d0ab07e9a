import { grammarOf, literal, numbered, STEP_RULE } from "../gbnf";
import { orRefusal } from "../not-food";
import type { Brief } from "./brief";
import { keepsToMethod, type Setback } from "./setbacks";
import { firstWordOf, followsMethod } from "./yardstick";

/** The counts end the lists of a model that would go on naming spices for ever. */
const MOST = { ingredients: 16, tools: 5, steps: 10 };

const RULES = {
  // A line that reaches its bound is broken in two, so the bound lies past any real ingredient.
  ingredient: String.raw`"\n- " ([1-9] [^\n]{3,200} | ("salt" | "black pepper" | "pinch") [^\n]{0,40})`,
  tool: String.raw`"\n- " [a-zA-Z0-9] [^\n]{2,40}`,
  step: STEP_RULE,
  opened: String.raw`[ ,] [^\n(]* "."`,
  amount: `[1-9] [0-9/ ]{0,4} (" " ("g" | "ml" | "oz" | "tbsp" | "tsp"))?`,
};

const more = (rule: string, least: number, left: number): string =>
  `${rule}{${least},${Math.max(least, left)}}`;

/** Steps that each open as the fitted base's do, so that each can be held against its own. */
const following = ({ method }: Brief, from: number): string =>
  method
    .map((text, at) => `${literal(`\n${at + 1}. ${firstWordOf(text)}`)} opened`)
    .slice(from)
    .join(" ");

/** The shape of a recipe, or of what is left of one. */
export const recipeGrammar = (brief: Brief, setbacks: readonly Setback[]): string => {
  const { title, description, servings } = brief;
  const retry = setbacks.at(-1);
  const { ingredients = [], tools = [], steps = [] } = retry?.kept ?? {};
  const least = retry?.needsLine ? 1 : 0;
  const isFollowing = keepsToMethod(setbacks) && followsMethod(brief, steps);
  const method = isFollowing
    ? `${literal("\nSteps:")} ${following(brief, 0)}`
    : `${literal("\nSteps:\n")} ${numbered("step", 2, MOST.steps)}`;
  const afterList = `${literal("\nTools:")} ${more("tool", 1, MOST.tools)} ${method}`;
  const list = (fewest: number): string =>
    `${more("ingredient", fewest, MOST.ingredients - ingredients.length)} ${afterList}`;
  const fromList = `${literal("\nIngredients:")} ${list(2)}`;

  const rest = (): string => {
    if (steps.length > 0) {
      if (isFollowing && steps.length < brief.method.length) return following(brief, steps.length);
      const next = steps.length + 1;
      return numbered("step", steps.length + least, Math.max(next, MOST.steps), next);
    }
    if (tools.length > 0) return method;
    if (retry?.nextFood)
      return String.raw`"\n- " amount ${literal(` ${retry.nextFood}`)} ("," [^\n]{3,40})? ${list(0)}`;
    if (ingredients.length > 0) return list(least);
    if (retry) return fromList;
    // A dish that came with a card's description is known to be food.
    return orRefusal(`${literal(`Serves ${servings}`)} ${fromList}`, description ? "" : title);
  };
  // A model that cannot leave a blank line after its last step thinks up another.
  return grammarOf({ root: `(${rest()}) ${literal("\n\n")}?`, ...RULES });
};
