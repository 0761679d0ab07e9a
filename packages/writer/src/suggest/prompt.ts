import { type Idea, namedInTitle } from "@recipe-writer/core/choosing";
import type { Rule } from "@recipe-writer/core/diets";
import { isCarrier } from "@recipe-writer/core/foods";
import { SUGGESTION_COUNT } from "@recipe-writer/core/schemas";
import { grammarOf, literal, numbered } from "../gbnf";
import { NOT_FOOD, orRefusal } from "../not-food";
import { conversation, dietOf, type Prompt, question } from "../prompt";

const SYSTEM = `You suggest real, simple dishes to home cooks, each on a line with a short description. If ideas are numbered, repeat the title of each, describe it plainly, and mention no food, sauce or glaze that it does not list. Otherwise give five clearly different dishes, or five versions of the dish that is wanted. If what is wanted is not food or drink, reply only: ${NOT_FOOD}`;

/** With `ideas`, the model only describes them. Without, it thinks of dishes for the wish. */
export type CardsWanted = {
  wish: string;
  /** The titles that the list opens with. */
  versions: string[];
  rules: readonly Rule[];
  ideas: readonly Idea[];
  kitchen: string[];
  avoid: string[];
  banned: string[];
};

const withIdeas = (ideas: string[]): string =>
  [question("suggest", {}), ...ideas.map((idea, at) => `${at + 1}. ${idea}`)].join("\n");

const inWords = ({ title, foods }: Idea): string => {
  const others = foods.filter(
    (one) => !namedInTitle(foods).includes(one) && !one.roles.some(isCarrier),
  );
  return others.length > 0 ? `${title} (${others.map(({ name }) => name).join(", ")})` : title;
};

const EXAMPLES = [
  question("suggest", { Wanted: "a bicycle" }),
  NOT_FOOD,
  question("suggest", { Wanted: "why is my phone slow" }),
  NOT_FOOD,
  question("suggest", { Wanted: "flapjacks" }),
  `1. Classic flapjacks: Chewy oat bars with golden syrup.
2. Apricot flapjacks: Soft and fruity, with a little cinnamon.
3. Chocolate flapjacks: Topped with dark chocolate.
4. Ginger flapjacks: Warm and sticky, with stem ginger.
5. Seeded flapjacks: Crunchy with pumpkin seeds.`,
  withIdeas([
    "Carrot and red lentil soup (cumin)",
    "Pan-fried trout with asparagus",
    "Courgette and tomato pasta (basil)",
    "Air fryer turkey thighs (paprika)",
    "Mushroom and bacon fried rice",
  ]),
  `1. Carrot and red lentil soup: Smooth and warming, with cumin.
2. Pan-fried trout with asparagus: Golden fillets and tender spears.
3. Courgette and tomato pasta: A simple sauce, fresh with basil.
4. Air fryer turkey thighs: Rubbed with paprika and cooked until crisp.
5. Mushroom and bacon fried rice: Savoury, and all from one wok.`,
];

/** A line or two to spare, in case the model repeats a title. It is stopped at the fifth. */
const MOST_LINES = SUGGESTION_COUNT + 3;

export const suggestPrompt = ({
  wish,
  versions,
  rules,
  ideas,
  kitchen,
  avoid,
  banned,
}: CardsWanted): Prompt => {
  const asked =
    ideas.length > 0
      ? withIdeas(ideas.map(inWords))
      : question("suggest", {
          "Not these": avoid.join("; "),
          "Use some of these, where they belong": kitchen.join(", "),
          Diet: dietOf(rules),
          Wanted: wish,
        });
  const titles = ideas.length > 0 ? ideas.map(({ title }) => title) : versions;
  const given = titles
    .map((title, at) => `${literal(`${at + 1}. ${title}`)} about`)
    .join(` ${literal("\n")} `);
  const more = ideas.length > 0 ? "" : numbered("dish", MOST_LINES, MOST_LINES, titles.length + 1);
  return {
    messages: conversation(SYSTEM, ...EXAMPLES, asked),
    maxTokens: 400,
    temperature: ideas.length > 0 ? 0.3 : 0.7,
    banned,
    grammar: grammarOf({
      root: orRefusal("dishes", ideas.length > 0 ? "" : wish),
      dishes: `${given} ${more}`,
      dish: String.raw`[^\n:*]{3,110} about`,
      about: String.raw`": " [^\n.]{8,160} "."`,
    }),
  };
};
