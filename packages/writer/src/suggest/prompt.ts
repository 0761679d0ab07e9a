import { SUGGESTION_COUNT } from "@recipe-writer/core/schemas";
import { grammarOf, numbered } from "../gbnf";
import { NOT_FOOD, orRefusal } from "../not-food";
import { conversation, type Prompt, question } from "../prompt";

const SYSTEM = `You suggest real, simple dishes to home cooks: five clearly different ones, each on a line with a short description. If a dish is wanted, give five versions of it. If a kitchen is listed, build every dish around things from it. If what is wanted is not food or drink, reply only: ${NOT_FOOD}`;

type Wish = { query: string; kitchen: string[]; avoid: string[] };

const ask = ({ query, kitchen, avoid }: Wish): string =>
  question("suggest", {
    "Not these": avoid.join("; "),
    Kitchen: kitchen.join(", "),
    Wanted: query,
  });

const EXAMPLES = [
  ask({ query: "a bicycle", kitchen: [], avoid: [] }),
  NOT_FOOD,
  ask({ query: "why is my phone slow", kitchen: [], avoid: [] }),
  NOT_FOOD,
  ask({ query: "flapjacks", kitchen: [], avoid: [] }),
  `1. Classic flapjacks: Chewy oat bars with golden syrup.
2. Apricot flapjacks: Soft and fruity, with a little cinnamon.
3. Chocolate flapjacks: Topped with a layer of dark chocolate.
4. Ginger flapjacks: Warm and sticky, with stem ginger.
5. Seeded flapjacks: Crunchy with pumpkin seeds and honey.`,
];

/** A line or two to spare, in case the model repeats a title. It is stopped at the fifth. */
const MOST_LINES = SUGGESTION_COUNT + 3;

export const suggestPrompt = (wish: Wish): Prompt => ({
  messages: conversation(SYSTEM, ...EXAMPLES, ask(wish)),
  maxTokens: 400,
  temperature: 0.7,
  grammar: grammarOf({
    root: orRefusal("dishes", wish.query),
    dishes: numbered("dish", MOST_LINES, MOST_LINES),
    dish: String.raw`[^\n:*]{3,70} ": " [^\n.]{8,160} "."`,
  }),
});
