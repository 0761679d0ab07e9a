import type { Food } from "../vocabulary";
import { wordTable } from "../word-set";
import { wordsOf } from "../words";
import { foodGroup } from "./parts";
import { phraseFinder, rowFinder } from "./phrases";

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

/** The words of listed foods from which a step can make the one of this name. */
export const makingsOf = (name: string): string[] => MADE_FROM.get(wordsOf(name).join(" ")) ?? [];

const findForms =
  phraseFinder(`juice, liquid, water, paste, puree, pulp, brine, flour, sauce, syrup, wash, milk, ball, cake,
  finger, nugget, burger, patty, loaf, goujon, kiev, schnitzel, meatball`);

/** The food that a name is a form of: the clams of "clam juice", the chicken of "chicken nuggets". */
export const formedFrom = (name: string): string =>
  name.slice(0, findForms(name).at(-1)?.start ?? 0).trim();

const EVERY_SHELF = `@herb, @spice, @leaf, @vegetable, @fruit, @nut, @pulse, @meat, @seafood, @dairy, @grain, @pantry,
  @drink`;

/** On the left, what a step may say in place of names. On the right, the foods that it may take in. */
const GESTURES: [said: string, foods: string][] = [
  [
    `remaining/other ingredient, rest of the ingredient, first/next two/three/four/five/six/seven/2/3/4/5/6/7/8 ingredient,
    add/put/place/arrange/blend/mix/combine/toss everything, everything else/but/except,
    add/with/all the/your topping/fixing/condiment/garnish/filling`,
    EVERY_SHELF,
  ],
  ["juice, zest, the peel/rind", "citrus"],
  ["crumb", "breadcrumb"],
  ["the cutlet/chop/steak/joint/roast/patty", "meat, mince"],
  ["the greens, herb, garnish, the leaf", "@herb, @leaf"],
  ["add/in/with/and/over the sauce", "marinara, passata, tomato sauce"],
  ["egg", "egg"],
  [
    "dry ingredient/mix/mixture/good",
    "@grain, @spice, @nut, sugar, icing sugar, baking soda, baking powder, cocoa, yeast, xanthan gum, espresso powder",
  ],
  [
    "wet/liquid ingredient/mix/mixture, the liquid",
    "@dairy, @drink, oil, honey, maple syrup, golden syrup, vanilla, vinegar, citrus, soy sauce, stock, apple sauce",
  ],
  ["aromatic, sofrito, soffritto, mirepoix, trinity", "@vegetable, @herb, @spice"],
  [
    "the/all/and/add/chopped/remaining vegetable/veg/veggie/root, spear, floret",
    "@vegetable, @leaf",
  ],
  [
    "spice, masala, seasoning, the rub/seed",
    "@spice, oregano, thyme, mixed herb, italian seasoning",
  ],
  ["add/with/the seasoning", "@pantry, @drink"],
  ["the fish/seafood/shellfish/fillet", "@seafood"],
  ["fruit, citrus, berry", "@fruit"],
  ["nut, seed", "@nut"],
  [
    "sweeten, sweetener, the syrup",
    "sugar, honey, maple syrup, golden syrup, agave syrup, molasses, sweetener",
  ],
  ["season, seasoned, salted, taste", "salt, pepper, white pepper"],
  ["fry, saute, sear, brown, roast, grease, greased, oiled", "oil, cooking spray"],
];

const findGestures = rowFinder(GESTURES.map(([said, foods]) => [said, foodGroup(foods)]));

/** Whether a text may take a food in without naming it. */
export const gesturesAt = (text: string, food: Food | undefined): boolean =>
  findGestures(text).some(({ value: takesIn }) => takesIn(food));
