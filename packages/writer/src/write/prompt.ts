import type { WriteRequest } from "@recipe-writer/core/protocol";
import { layOutRecipe, type RecipeLines } from "@recipe-writer/core/sorting";
import type { ChatMessage } from "../chat/model";
import { NOT_FOOD } from "../not-food";
import { conversation, dietOf, type Fields, type Prompt, question } from "../prompt";
import { type Brief, briefOf } from "./brief";
import { recipeGrammar } from "./grammar";
import { LESSON } from "./lesson";
import type { Setback } from "./setbacks";

const SYSTEM = `You write dependable recipes for home cooks. When given steps to adapt, keep their wording, put this dish's foods in place of theirs, and add each other ingredient at the right point. Reply with the recipe alone, or with ${NOT_FOOD} if it is not food or drink.`;

const IMITATE = "Make the classic dish, in the same brief style as above.";

/** Each retry is a little freer, or the model would write the same line again. */
const TEMPERATURES = [0.2, 0.3, 0.7];

/** A model knows "1/2" better than "½". */
const plainFractions = (text: string): string =>
  text.replace(/(\d?)([¼-¾⅐-⅞])/g, (_, whole: string, part: string) =>
    [whole, part.normalize("NFKD").replace("⁄", "/")].filter(Boolean).join(" "),
  );

const asReply = (lines: RecipeLines): string => plainFractions(layOutRecipe(lines));

/** Every word is read before the first line is written, so the base's proportions stand only in the dish's list. */
const adapting = ({ example, outline, servings }: Brief, ending: Fields): string[] => [
  ...LESSON,
  question("write", ending, [
    "Adapt:",
    asReply({ ingredients: [], tools: example.tools, steps: example.steps }),
    "",
    `Made with, for ${servings}:`,
    ...outline.map((line) => `- ${plainFractions(line)}`),
  ]),
];

const imitating = ({ plan, example, description }: Brief, ending: Fields): string[] => {
  const foods = plan.foods.map(({ name }) => `${name.toLowerCase()}, `).join("");
  // A small model takes a list to be all there is.
  const madeWith = foods && `${foods}and what else this dish cannot do without`;
  return [
    question("write", { Dish: plan.base.title }),
    asReply(example),
    question("write", { How: IMITATE, About: description, "Made with": madeWith, ...ending }),
  ];
};

const messagesFor = (brief: Brief, note: string): ChatMessage[] => {
  const { title, wish, plan, rules } = brief;
  // The title comes last, where it weighs most.
  const ending = { Diet: dietOf(rules), "Asked for": wish, Tip: plan.tip, Dish: title, Note: note };
  return conversation(SYSTEM, ...(plan.isNear ? adapting : imitating)(brief, ending));
};

/** The question for a recipe. After setbacks, it asks for the rest of the lines that the last one kept. */
export const writePrompt = (brief: Brief, setbacks: readonly Setback[] = []): Prompt => {
  const last = setbacks.at(-1);
  const tries = setbacks.filter(({ key }) => key === last?.key).length;
  return {
    messages: messagesFor(
      brief,
      [...new Set(setbacks.flatMap(({ advice }) => advice ?? []))].join(" "),
    ),
    begun: last && asReply(last.kept),
    banned: setbacks.flatMap(({ banned }) => banned ?? []),
    maxTokens: 1_000,
    temperature: TEMPERATURES[tries] ?? TEMPERATURES.at(-1),
    grammar: recipeGrammar(brief, setbacks),
  };
};

/** The question that a card will be asked, for a model to read while the cook is choosing. */
export const questionFor = (request: WriteRequest): ChatMessage[] =>
  writePrompt(briefOf(request)).messages;
