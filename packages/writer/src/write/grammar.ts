import { grammarOf, literal, numbered, STEP_RULE } from "../gbnf";
import { orRefusal } from "../not-food";
import type { Brief } from "./brief";
import type { Setback } from "./setbacks";

/** The counts end the lists of a model that would go on naming spices for ever. */
const MOST = { ingredients: 16, tools: 5, steps: 10 };

const RULES = {
  // A line that reaches its bound is broken in two, so the bound lies past any real ingredient.
  ingredient: String.raw`"\n- " ([1-9] [^\n]{3,200} | ("salt" | "black pepper" | "pinch") [^\n]{0,40})`,
  tool: String.raw`"\n- " [a-zA-Z0-9] [^\n]{2,40}`,
  step: STEP_RULE,
  sentence: String.raw`[ ,] ([^.\n] | "." [0-9])+ "."`,
  amount: `[1-9] [0-9/ ]{0,4} (" " ("g" | "ml" | "oz" | "tbsp" | "tsp"))?`,
};

const more = (rule: string, least: number, left: number): string =>
  `${rule}{${least},${Math.max(least, left)}}`;

/**
 * Steps whose sentences each open as the fitted base's do. Left to open them as it likes, a small
 * model drifts into its own method, and adds one food twice and another never.
 */
const following = ({ example }: Brief): string =>
  example.steps
    .flatMap(({ text }, step) =>
      text.split(/(?<=\.) /).map((sentence, at) => {
        const [opening] = sentence.split(/[ ,]/);
        return `${literal(`${at > 0 ? "" : `\n${step + 1}.`} ${opening}`)} sentence`;
      }),
    )
    .join(" ");

/** The shape of a recipe, or of what is left of one. */
export const recipeGrammar = (brief: Brief, retry?: Setback): string => {
  const { title, description, servings, plan } = brief;
  const { ingredients = [], tools = [], steps = [] } = retry?.kept ?? {};
  const least = retry?.needsLine ? 1 : 0;
  const isFirstMethod = !retry || (ingredients.length > 0 && tools.length === 0);
  const method =
    plan.isNear && isFirstMethod
      ? `${literal("\nSteps:")} ${following(brief)}`
      : `${literal("\nSteps:\n")} ${numbered("step", 2, MOST.steps)}`;
  const afterList = `${literal("\nTools:")} ${more("tool", 1, MOST.tools)} ${method}`;
  const list = (fewest: number): string =>
    `${more("ingredient", fewest, MOST.ingredients - ingredients.length)} ${afterList}`;
  const fromList = `${literal("\nIngredients:")} ${list(2)}`;

  const rest = (): string => {
    if (steps.length > 0) {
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
