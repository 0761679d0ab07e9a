import { outlineOf } from "@recipe-writer/core/choosing";
import type { WriteRequest } from "@recipe-writer/core/protocol";
import { layOutRecipe, type RecipeLines } from "@recipe-writer/core/sorting";
import type { ChatMessage } from "../chat/model";
import { NOT_FOOD } from "../not-food";
import { conversation, dietOf, type Prompt, question } from "../prompt";
import { type Brief, briefOf } from "./brief";
import { recipeGrammar } from "./grammar";
import type { Setback } from "./setbacks";

// Every word here and below is read before the first line is written, so they are few.
const SYSTEM = `You write dependable recipes for home cooks. Reply with the recipe alone, or with ${NOT_FOOD} if it is not food or drink.`;

const adapt = (without: string[]): string =>
  `Adapt the one above${without.length > 0 ? `, without its ${without.join(" and ")}` : ""}. Keep its wording, proportions and method, and change only what this dish needs.`;
const AND_MORE = ", and what else this dish cannot do without";
const IMITATE = "Make the classic dish, in the same brief style as above.";

/** Each retry is a little freer, or the model would write the same line again. */
const TEMPERATURES = [0.2, 0.3, 0.7];

/** A model knows "1/2" better than "½". */
const plainFractions = (text: string): string =>
  text.replace(/(\d?)([¼-¾⅐-⅞])/g, (_, whole: string, part: string) =>
    [whole, part.normalize("NFKD").replace("⁄", "/")].filter(Boolean).join(" "),
  );

const asReply = (lines: RecipeLines): string => plainFractions(layOutRecipe(lines));

/** The question for a recipe. After setbacks, it asks for the rest of the lines that the last one kept. */
export const writePrompt = (brief: Brief, setbacks: readonly Setback[] = []): Prompt => {
  const last = setbacks.at(-1);
  const tries = setbacks.filter(({ key }) => key === last?.key).length;
  const { title, description, wish, plan, example, units, rules } = brief;
  const { madeWith, supplies } = outlineOf(plan, example, units);
  const asked = question("write", {
    How: plan.isNear ? adapt(brief.unwanted) : IMITATE,
    Diet: dietOf(rules),
    "Asked for": wish,
    "I have": supplies.join(", "),
    About: description,
    // A small model takes a list to be all there is.
    "Made with": madeWith.join("; ") + (madeWith.length > 0 && !plan.isNear ? AND_MORE : ""),
    Tip: plan.tip,
    // The title comes last, where it weighs most.
    Dish: title,
    Note: [...new Set(setbacks.flatMap(({ advice }) => advice ?? []))].join(" "),
  });
  const shown = question("write", { Dish: plan.base.title });
  return {
    messages: conversation(SYSTEM, shown, asReply(example), asked),
    begun: last && asReply(last.kept),
    banned: setbacks.flatMap(({ banned }) => banned ?? []),
    maxTokens: 1_000,
    temperature: TEMPERATURES[tries] ?? TEMPERATURES.at(-1),
    grammar: recipeGrammar(brief, last),
  };
};

/** The question that a card will be asked, for a model to read while the cook is choosing. */
export const questionFor = (request: WriteRequest): ChatMessage[] =>
  writePrompt(briefOf(request)).messages;
