import { findFoods, type Mention, wordsOf, wordTable } from "../foods";
import type { RecipeBody } from "../schemas";
import { createLinker } from "../sorting";
import { shapedFrom, sourcesOf } from "./home-made";

/** On the left, what a step may speak of once the list holds one of the words on the right. */
const MADE_FROM = wordTable(`
bread, bagel, pretzel, focaccia, naan, pita, flatbread, baguette, brioche, challah, cornbread: yeast starter cornmeal soda bun roll bread brioche ciabatta baguette
tortilla, tostada, taco, wrapper, cracker, scone, crepe, waffle, donut, roti, chapati, puff pastry: flour masa
noodle, pasta, gnocchi, ravioli, tortellini, pierogi: semolina 00 spaghetti linguine macaroni lasagna lasagne fettuccine pasta noodle shell ziti penne
gnocchi, hash brown, fry, mash, crisp: potato
crouton, breadcrumb, crostini: bread baguette ciabatta sourdough
pesto, chimichurri: basil parsley cilantro coriander
salsa, marinara, tomato sauce, chutney, relish: tomato tomatillo mango passata
aioli: mayonnaise mayo yolk
mayonnaise, mayo: yolk
guacamole: avocado
hummus: chickpea tahini
coleslaw, slaw, kimchi, sauerkraut: cabbage
tzatziki, raita: yogurt
dashi: kombu katsuobushi bonito
potsticker, wonton, gyoza, samosa, empanada, spring roll, egg roll: flour wrapper pastry
whey, ricotta, paneer: milk
applesauce: apple
pickle: cucumber
broth, stock: water bone bouillon dashi
jam, jelly, compote, marmalade: pectin strawberry raspberry blueberry blackberry apricot plum orange fig rhubarb
toffee, fudge, candy, praline: sugar
truffle, ice cream, mousse, pudding, whipped cream: cream milk chocolate
granola, oatmeal, porridge: oat
polenta: cornmeal
buttermilk: vinegar lemon
cream, milk: half buttermilk creamer
cream: mascarpone
butter: margarine ghee
chocolate: cocoa cacao morsel
coffee: espresso
bacon: pancetta guanciale lardon
bean, pea: chickpea edamame lentil
onion, green: scallion shallot leek
clove: garlic
chili, chilli: mince beef turkey bean
red pepper: chili chilli cayenne
sweetener: syrup honey stevia sugar
rice: cauliflower
shortcrust, shortcrust pastry, pie crust, pie dough, pizza dough: flour
bechamel, bechamel sauce, white sauce: milk
lemon curd: lemon
barbecue sauce, bbq sauce: ketchup
giblet, carcass: whole
`);

const ALWAYS_BOUGHT =
  /\b(?:rice|pasta|spaghetti|penne|noodle|oat|quinoa|couscous|\w*flour|\w*starch|sugar|honey|oil|vinegar|miso|chocolate|cocoa|peanut butter|coconut milk|(?:soy|fish|oyster|worcestershire|hoisin|hot) sauce|mustard|powder|soda|yeast|vanilla|extract|olive|caper)$/;
const MADE_FRESH = /^(?:chill?i|dal|lemonade|coffee|tea|yogurt|crema|(?:\w+ )?(?:stock|broth))$/;
/** "Make the pesto: …" heads a part of the dish from inside a step. */
const ANNOUNCED = /(?:^for|\bmake) (?:the|a) ([a-zà-ž -]{1,30})(?:[:,.]|$)/i;
/** Clam juice comes with the clams, and egg wash is made from the eggs. */
const PART_OF = /^(\w+) (?:juice|liquid|water|cream|puree|pulp|brine|flour|sauce|syrup|wash|milk)$/;
const GIVEN_OFF = /\b(?:grease|fat|dripping)$/;

export const isAlwaysBought = ({ name }: Pick<Mention, "name">): boolean =>
  ALWAYS_BOUGHT.test(wordsOf(name).join(" "));

/** Whether a food is put together from others, as a sauce or a pastry is. */
export const canBeMade = ({ name, shelf }: Pick<Mention, "name" | "shelf">): boolean => {
  return shelf === "grain" || shelf === "pantry"
    ? !isAlwaysBought({ name })
    : MADE_FRESH.test(wordsOf(name).join(" "));
};

/** Whether a food that a step names can be the dish, a part of it, or a listed food in another form. */
export const createMadeTest = (body: RecipeBody): ((food: Mention) => boolean) => {
  const { title, ingredients, steps } = body;
  const groups = [...ingredients, ...steps].map(({ group = "" }) => group);
  const announced = steps.flatMap(({ text }) => ANNOUNCED.exec(text)?.[1] ?? []);
  const inHeadings = new Set([title, ...groups, ...announced].flatMap(wordsOf));
  const listed = new Set(ingredients.flatMap(({ name }) => wordsOf(name)));
  const linker = createLinker(ingredients);
  const isListed = (food: Mention): boolean => linker.meaning(food).length > 0;
  const makesItself = sourcesOf(title).some(isListed);

  return ({ name, shelf }) => {
    const words = wordsOf(name);
    const food = words.join(" ");
    if (MADE_FROM.get(food)?.some((word) => listed.has(word)) || GIVEN_OFF.test(food)) return true;
    if (shapedFrom({ name, shelf }).some(isListed)) return true;
    const source = PART_OF.exec(food)?.[1] ?? "";
    const isBought = /(?:sauce|milk)$/.test(food) && isAlwaysBought({ name });
    const hasSource = listed.has(source) || findFoods(source).some(isListed);
    if (hasSource && !isBought && (shelf !== "dairy" || /(?:milk|wash)$/.test(food))) return true;
    // Flapjacks make their flapjacks, but pork dumplings do not make their pork.
    const isMakeable = (makesItself && sourcesOf(name).length > 0) || canBeMade({ name, shelf });
    return isMakeable && words.every((word) => inHeadings.has(word));
  };
};
