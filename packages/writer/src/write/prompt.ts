import type { WriteRequest } from "@recipe-writer/core/protocol";
import { grammarOf, numbered } from "../gbnf";
import { pickKitchen } from "../kitchen";
import { NOT_FOOD, orRefusal } from "../not-food";
import { conversation, type Prompt, question } from "../prompt";

const SYSTEM = `You are an experienced cook who writes classic, dependable recipes for home cooks. Reply as in the example, with nothing before or after. Give each ingredient once, with its amount. Steps are short and complete, give times and heat, and use every listed ingredient and nothing else. From the cook's kitchen take only what suits the dish. If the dish is not food or drink, reply only: ${NOT_FOOD}`;

const METRIC = "grams, ml and °C";

/** What a model is told about the dish. The title comes last, where it weighs most. */
const dishFields = (request: WriteRequest): Record<string, string | undefined> => {
  const {
    title,
    description = "",
    query = "",
    inventory,
    useInventory,
    units = "metric",
  } = request;
  const kitchen = pickKitchen(inventory, `${title}. ${description} ${query}`).join(", ");
  return {
    [useInventory ? "Cook mainly from" : "Already in my kitchen"]: kitchen,
    Units: units === "metric" ? METRIC : "US cups, ounces and °F",
    "Asked for": title.toLowerCase().includes(query.toLowerCase()) ? "" : query,
    About: description,
    Dish: title,
  };
};

const EXAMPLE_RECIPE = `Serves 4
Ingredients:
- 250 g macaroni
- 2 tbsp butter
- 2 leeks, sliced
- 3 tbsp plain flour
- 500 ml milk
- 1 tsp mustard
- 150 g cheddar, grated
- 1/2 tsp salt
Tools:
- saucepan
- baking dish
Steps:
1. Heat the oven to 200°C. Boil the macaroni for 8 minutes, then drain.
2. Melt the butter in a saucepan over medium heat. Cook the leeks for 6 minutes, until soft.
3. Stir in the flour, whisk in the milk and simmer for 3 minutes, until thick. Add the mustard and salt.
4. Mix in the macaroni, tip into a baking dish and top with the cheddar.
5. Bake for 20 minutes, until golden.`;

const EXAMPLES = [
  question("write", { Units: METRIC, Dish: "A bicycle" }),
  NOT_FOOD,
  question("write", {
    "Already in my kitchen": "leeks, jam",
    Units: METRIC,
    Dish: "Leek macaroni bake",
  }),
  EXAMPLE_RECIPE,
];

/** A sentence or more, which cannot stop halfway. */
export const STEP_RULE = String.raw`[A-Z] [^\n]* [.!)]`;

/** The counts end the lists of a model that would go on naming spices for ever. */
const RECIPE_RULES = {
  recipe: String.raw`"Serves " ([1-9] | "1" [026]) "\nIngredients:\n" ingredient{2,16} "Tools:\n" tool{1,6} "Steps:\n" steps`,
  // A line that reaches its bound is broken in two, so the bound lies past any real ingredient.
  ingredient: String.raw`"- " ([1-9] [^\n]{3,200} | ("salt" | "black pepper" | "pinch") [^\n]{0,40}) "\n"`,
  tool: String.raw`"- " [a-zA-Z0-9] [^\n]{2,40} "\n"`,
  steps: numbered("step", 2, 12),
  step: STEP_RULE,
};

/** Every recipe question follows the same opening turns, which a model reads only once. */
const recipePrompt = (asked: string, wish: string): Prompt => ({
  messages: conversation(SYSTEM, ...EXAMPLES, asked),
  maxTokens: 1_000,
  temperature: 0.4,
  grammar: grammarOf({ root: orRefusal("recipe", wish), ...RECIPE_RULES }),
});

/** A dish that came with a card's description is known to be food, and cannot be refused. */
export const writePrompt = (request: WriteRequest): Prompt =>
  recipePrompt(question("write", dishFields(request)), request.description ? "" : request.title);

export const rewritePrompt = (request: WriteRequest, faults: string): Prompt =>
  recipePrompt(
    question("repair", { "Write it afresh, without these faults": faults, ...dishFields(request) }),
    "",
  );
